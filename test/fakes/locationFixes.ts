import { offsetPosition, type LocationFix } from '@kelok/core';

export const FIX_ORIGIN = { lat: 13.7, lng: 100.5 };
export const FIX_START_TIME_MS = Date.parse('2026-06-14T01:00:00Z');

export function createFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...FIX_ORIGIN,
    t: FIX_START_TIME_MS,
    altM: 100,
    speedMs: null,
    accuracyM: 5,
    altAccuracyM: 4,
    ...overrides,
  };
}

interface StraightRideOptions {
  count: number;
  speedKmh?: number;
  startTimeMs?: number;
}

/** Returns 1 Hz fixes that head north from `FIX_ORIGIN` at a steady speed. */
export function createStraightFixes({
  count,
  speedKmh = 60,
  startTimeMs = FIX_START_TIME_MS,
}: StraightRideOptions): LocationFix[] {
  const speedMs = speedKmh / 3.6;
  return Array.from({ length: count }, (_, index) =>
    createFix({
      ...offsetPosition(FIX_ORIGIN, 0, index * speedMs),
      t: startTimeMs + index * 1000,
      speedMs,
    }),
  );
}

/** Returns 1 Hz fixes on an endless mountain road whose bends, speed and gradient keep changing. */
export function createWindingFixes(count: number, startTimeMs = FIX_START_TIME_MS): LocationFix[] {
  let position = FIX_ORIGIN;
  return Array.from({ length: count }, (_, index) => {
    const speedMs = 16 + 5 * Math.sin(index / 47);
    const heading = 1.1 * Math.sin(index / 9) + 0.8 * Math.sin(index / 31) + Math.sin(index / 700);
    position = offsetPosition(position, speedMs * Math.sin(heading), speedMs * Math.cos(heading));
    const altM = 900 + 600 * Math.sin(index / 900) + 40 * Math.sin(index / 70);
    return createFix({ ...position, t: startTimeMs + index * 1000, speedMs, altM });
  });
}
