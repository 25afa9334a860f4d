import { randomUUID } from 'node:crypto';

import type { CheckInRequest, TrackingReport } from '@kelok/core';

/** A check-in for an hour from now, as the phone posts it. */
export function createCheckInRequest({
  remainingMs = 3_600_000,
  ...overrides
}: Partial<CheckInRequest> = {}): CheckInRequest {
  return {
    id: randomUUID(),
    state: 'armed',
    revision: 1,
    arriveBy: new Date(Date.now() + remainingMs).toISOString(),
    remainingMs,
    utcOffsetMinutes: 420,
    ...overrides,
  };
}

/** A report from the Hai Van Pass. */
export function createTrackingReport(overrides: Partial<TrackingReport> = {}): TrackingReport {
  return {
    rideState: 'riding',
    position: { lat: 16.1875, lng: 108.1311, ageMs: 0 },
    batteryPercent: 64,
    country: 'VN',
    ...overrides,
  };
}
