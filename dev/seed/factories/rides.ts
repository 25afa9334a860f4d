import { randomUUID } from 'node:crypto';

import {
  calculateRideStats,
  createRideTrack,
  filterSegments,
  type LocationFix,
  type RideUpload,
} from '@kelok/core';

import { createWindingFixes } from '../../../test/fakes/locationFixes';

/** Returns what the phone would upload after recording `fixes`. */
export function createRideUpload(
  overrides: Partial<RideUpload> = {},
  fixes: readonly LocationFix[] = createWindingFixes(600),
): RideUpload {
  const points = filterSegments([fixes]);
  return {
    id: randomUUID(),
    title: 'Morning ride',
    difficulty: 'moderate',
    terrain: 'paved',
    visibility: 'private',
    startedAt: new Date(fixes[0]?.t ?? 0).toISOString(),
    endedAt: new Date(fixes.at(-1)?.t ?? 0).toISOString(),
    ...calculateRideStats(points),
    ...createRideTrack(points),
    ...overrides,
  };
}
