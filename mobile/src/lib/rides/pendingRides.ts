import { createFullView, type Ride, type RiderSummary, type RideSummary } from '@kelok/core';

import { indexById } from '@/lib/indexById';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import { createRideOperation, deleteRideOperation, updateRideOperation } from './rideOperations';

/** Decoding a long track is too slow to repeat whenever any outbox entry changes. */
const rideByEntry = new WeakMap<OutboxEntry, Ride>();

/** Returns the rides that are waiting to upload, which have no shared view until the server trims them. */
export function listPendingRides(entries: readonly OutboxEntry[], rider: RiderSummary): Ride[] {
  return selectEntries(entries, createRideOperation).map((entry) => {
    const ride = rideByEntry.get(entry) ?? {
      ...createFullView(entry.payload),
      userId: rider.id,
      rider,
      sharedView: null,
    };
    rideByEntry.set(entry, ride);
    return ride;
  });
}

/** Applies unsent edits and deletions to `rides`, removes repeated ids and sorts newest first. */
export function applyPendingRideChanges<Item extends RideSummary>(
  rides: readonly Item[],
  entries: readonly OutboxEntry[],
): Item[] {
  const rideById = indexById(rides);
  for (const { payload } of selectEntries(entries, updateRideOperation)) {
    const ride = rideById.get(payload.rideId);
    if (ride) rideById.set(ride.id, { ...ride, ...payload.fields });
  }
  for (const { payload } of selectEntries(entries, deleteRideOperation)) {
    rideById.delete(payload.rideId);
  }
  return [...rideById.values()].sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}
