import {
  calculateLengthM,
  encodeRideTrack,
  offsetPosition,
  type LatLng,
  type RideMeasurements,
} from '@kelok/core';

import { FIX_ORIGIN, FIX_START_TIME_MS } from './locationFixes';

const SPEED_MS = 10;

type Corner = [eastM: number, northM: number];

/** Returns a ride at 36 km/h whose only vertices are `corners`, given in metres from `origin`. */
export function createRideThrough(
  corners: readonly Corner[],
  origin: LatLng = FIX_ORIGIN,
): RideMeasurements {
  const line = corners.map(([eastM, northM]) => offsetPosition(origin, eastM, northM));
  const vertices = line.map((position, index) => ({
    ...position,
    elevationM: 10,
    timeOffsetS: calculateLengthM(line.slice(0, index + 1)) / SPEED_MS,
  }));
  const distanceM = calculateLengthM(line);
  const movingTimeS = Math.round(distanceM / SPEED_MS);
  return {
    startedAt: new Date(FIX_START_TIME_MS).toISOString(),
    endedAt: new Date(FIX_START_TIME_MS + movingTimeS * 1000).toISOString(),
    distanceM,
    movingTimeS,
    maxSpeedKmh: 36,
    avgSpeedKmh: 36,
    elevGainM: 0,
    ...encodeRideTrack([vertices]),
  };
}
