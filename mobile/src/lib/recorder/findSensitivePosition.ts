import {
  calculateDistanceM,
  MAX_HIDDEN_RADIUS_M,
  MIN_HIDDEN_RADIUS_M,
  type LatLng,
  type Recording,
} from '@kelok/core';

import type { Outbox } from '@/lib/outbox/Outbox';
import { selectEntries } from '@/lib/outbox/outboxEntry';
import { createZoneOperation } from '@/lib/rides/privacyZoneOperations';

/**
 * Returns the place that needs a privacy zone before the last fix is shown to others: the nearest of
 * the recording's start and the zones that have not been uploaded, if its zone can reach that fix.
 */
export function findSensitivePosition(
  { startFix, lastFix, filter, stats }: Recording,
  outbox: Outbox,
): LatLng | undefined {
  if (!startFix || !lastFix) return undefined;
  // After a stray first fix, the true start counts as an outlier until further fixes confirm it.
  const possibleStarts = stats.distanceM < MIN_HIDDEN_RADIUS_M ? filter.outliers : [];
  const unsentZones = selectEntries(outbox.store.getState().entries, createZoneOperation);
  return [startFix, ...possibleStarts, ...unsentZones.map(({ payload }) => payload)]
    .map(({ lat, lng }) => ({ lat, lng }))
    .sort((a, b) => calculateDistanceM(a, lastFix) - calculateDistanceM(b, lastFix))
    .find((position) => calculateDistanceM(position, lastFix) <= MAX_HIDDEN_RADIUS_M);
}
