import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { calculateRideStats, convertGpxToFixes, filterSegments, parseGpx } from '@kelok/core';

import { runCommand } from './runCommand';

function roundFigure(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

runCommand(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('usage: npm run -s replay:ride -- FILE.gpx');

  const xml = readFileSync(resolve(process.env.INIT_CWD ?? '.', path), 'utf8');
  const { segments, hasTimes } = convertGpxToFixes(parseGpx(xml));
  const stats = calculateRideStats(filterSegments(segments));
  console.log(
    JSON.stringify({
      distanceM: roundFigure(stats.distanceM),
      movingTimeS: hasTimes ? stats.movingTimeS : null,
      maxSpeedKmh: hasTimes ? roundFigure(stats.maxSpeedKmh) : null,
      avgSpeedKmh: hasTimes ? roundFigure(stats.avgSpeedKmh) : null,
      elevGainM: roundFigure(stats.elevGainM),
    }),
  );
});
