import {
  calculateDistanceM,
  createReplayTimeline,
  interpolateReplayFrame,
  KMH_PER_MS,
  offsetPosition,
  type LocationFix,
} from '@kelok/core';

import { createFix } from '../../test/fakes/locationFixes';
import type { Road } from './roads';

const STEP_M = 2;

/** A smooth pseudo-random value in about -1 to 1. */
function sampleWave(distanceM: number, phase: number): number {
  const envelope = 0.65 + 0.35 * Math.sin(distanceM / 830 + phase * 2);
  return (
    envelope *
    (0.9 * Math.sin(distanceM / 410 + phase) +
      0.55 * Math.sin(distanceM / 143 + phase * 3) +
      0.2 * Math.sin(distanceM / 61 + phase * 5))
  );
}

/** Returns the fixes, about one a second, of a ride along `road`. */
export function createRoadFixes(road: Road, startTimeMs = 0): LocationFix[] {
  const centerLine = createReplayTimeline([
    road.controlPoints.map(([lat, lng, elevationM]) => ({ lat, lng, elevationM, timeOffsetS: 0 })),
  ]);
  const lengthM = centerLine.at(-1)?.distanceM ?? 0;
  const fixes: LocationFix[] = [];
  for (let distanceM = 0; distanceM <= lengthM; distanceM += STEP_M) {
    const center = interpolateReplayFrame(centerLine, 'distanceM', distanceM);
    if (!center) break;
    const position = offsetPosition(
      center,
      road.bendAmplitudeM * sampleWave(distanceM, 0.4),
      road.bendAmplitudeM * sampleWave(distanceM * 0.83, 2.1),
    );
    const speedMs = (road.cruiseSpeedKmh / KMH_PER_MS) * (1 + 0.3 * sampleWave(distanceM, 4));
    const previous = fixes.at(-1);
    const durationS = previous ? calculateDistanceM(previous, position) / speedMs : 0;
    if (previous && durationS < 1) continue;
    const t = Math.round((previous?.t ?? startTimeMs) + durationS * 1000);
    const altM = (center.elevationM ?? 0) * (1 + 0.03 * sampleWave(distanceM / 2, 1));
    fixes.push(createFix({ ...position, t, speedMs, altM }));
  }
  return fixes;
}
