import type { RideUpload } from '@kelok/core';

import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';
import { createRideOperation } from '@/lib/rides/rideOperations';

import {
  applyChangeToMotorcycle,
  replaceItem,
  type GarageChange,
  type GarageMotorcycle,
} from './garageChanges';
import { changeGarageOperation, setRideMotorcycleOperation } from './garageOperations';

export function listPendingChanges(
  entries: readonly OutboxEntry[],
  motorcycleId: string,
): GarageChange[] {
  return selectEntries(entries, changeGarageOperation)
    .filter(({ payload }) => payload.motorcycleId === motorcycleId)
    .map(({ payload }) => payload.change);
}

export function findPendingRideMotorcycle(
  entries: readonly OutboxEntry[],
  rideId: string,
): { motorcycleId: string | null } | undefined {
  return selectEntries(entries, setRideMotorcycleOperation)
    .filter(({ payload }) => payload.rideId === rideId)
    .at(-1)?.payload;
}

function listPendingRides(entries: readonly OutboxEntry[], motorcycleId: string): RideUpload[] {
  return selectEntries(entries, createRideOperation)
    .map(({ payload }) => payload)
    .filter((ride) => findPendingRideMotorcycle(entries, ride.id)?.motorcycleId === motorcycleId);
}

/** Like the server, it leaves out a ride that an odometer reading already includes. */
function sumPendingDistanceKm(entries: readonly OutboxEntry[], motorcycleId: string): number {
  const changes = listPendingChanges(entries, motorcycleId);
  const isInReading = ({ endedAt }: RideUpload): boolean =>
    changes.some((change) => change.type === 'setOdometer' && change.reading.readAt >= endedAt);
  return listPendingRides(entries, motorcycleId)
    .filter((ride) => !isInReading(ride))
    .reduce((totalKm, ride) => totalKm + ride.distanceM / 1000, 0);
}

/** Empty for a motorcycle with no unsent ride, which therefore sorts before every time. */
function findLastPendingRideEnd(entries: readonly OutboxEntry[], motorcycleId: string): string {
  return listPendingRides(entries, motorcycleId).at(-1)?.endedAt ?? '';
}

/** Returns the garage as it will be once the unsent changes and rides reach the server. */
export function applyPendingGarageChanges(
  storedMotorcycles: readonly GarageMotorcycle[],
  entries: readonly OutboxEntry[],
): GarageMotorcycle[] {
  let motorcycles = storedMotorcycles;
  for (const { payload } of selectEntries(entries, changeGarageOperation)) {
    const { motorcycleId, change } = payload;
    const motorcycle = motorcycles.find(({ id }) => id === motorcycleId);
    const changed = applyChangeToMotorcycle(motorcycleId, motorcycle, change);
    motorcycles = replaceItem(motorcycles, motorcycleId, changed);
  }
  return motorcycles
    .map((motorcycle) => ({
      ...motorcycle,
      odometerKm: motorcycle.odometerKm + sumPendingDistanceKm(entries, motorcycle.id),
    }))
    .sort((a, b) =>
      findLastPendingRideEnd(entries, b.id).localeCompare(findLastPendingRideEnd(entries, a.id)),
    );
}
