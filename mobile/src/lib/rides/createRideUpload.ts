import {
  calculateRideStats,
  createRideTrack,
  type Recording,
  type RideFields,
  type RideUpload,
} from '@kelok/core';

import type { RecordedRide } from '@/lib/recorder/replayJournal';

export function getEndTimeMs({ startedAtMs, pausedAtMs, lastEventAtMs }: Recording): number {
  // The phone's clock can be set back during a ride.
  return Math.max(startedAtMs, pausedAtMs ?? lastEventAtMs);
}

export function createRideUpload(
  { rideId, groupRideId, recording, points }: RecordedRide,
  fields: RideFields,
): RideUpload {
  return {
    id: rideId,
    groupRideId,
    startedAt: new Date(recording.startedAtMs).toISOString(),
    endedAt: new Date(getEndTimeMs(recording)).toISOString(),
    ...fields,
    ...calculateRideStats(points),
    ...createRideTrack(points),
  };
}
