import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { createFullView, importGpx, runSteps } from '@kelok/core';
import { runCommand } from '@kelok/server/runCommand';

import { createByteSource } from '../../test/fakes/createByteSource';

function roundFigure(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

runCommand(() => {
  const [path] = process.argv.slice(2);
  if (!path) throw new Error('usage: npm run -s replay:ride -- FILE.gpx');

  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
  const { hasTimes, measurements } = runSteps(importGpx(createByteSource(bytes)));
  const ride = createFullView(measurements);
  console.log(
    JSON.stringify({
      distanceM: roundFigure(ride.distanceM),
      movingTimeS: hasTimes ? ride.movingTimeS : null,
      maxSpeedKmh: hasTimes ? roundFigure(ride.maxSpeedKmh) : null,
      avgSpeedKmh: hasTimes ? roundFigure(ride.avgSpeedKmh) : null,
      elevGainM: roundFigure(ride.elevGainM),
    }),
  );
});
