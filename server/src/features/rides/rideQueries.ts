import {
  calculateBounds,
  decodePolyline,
  rideMeasurementsSchema,
  rideTrackSchema,
  type Bounds,
  type RideFields,
  type RideMeasurements,
  type RideTotals,
  type RideUpload,
  type RideView,
} from '@kelok/core';
import type { Knex } from 'knex';

import { insertOnce } from '../../db/insertOnce';
import { createSharedColumnValues, serializeRideTimes, type RowOf } from './rideColumns';

/** Identifies a ride together with its owner, so that a query cannot reach another rider's. */
export interface OwnRideKey {
  id: string;
  userId: string;
}

/** Returns false when the ride is already stored. */
export async function insertRide(
  transaction: Knex.Transaction,
  ride: RideUpload & RideView & OwnRideKey,
  sharedView: RideView,
): Promise<boolean> {
  const { polyline, segmentStartIndexes, elevationsM, timeOffsetsS, ...columns } = ride;
  const row = { ...createSharedColumnValues(sharedView), ...columns };
  if (!(await insertOnce(transaction, 'rides', row, 'userId'))) return false;

  const track = { polyline, segmentStartIndexes, elevationsM, timeOffsetsS };
  const bounds = calculateBounds(decodePolyline(polyline));
  await transaction('ride_tracks').insert({ rideId: ride.id, ...track, ...bounds });
  await transaction('shared_ride_tracks').insert({
    rideId: ride.id,
    ...rideTrackSchema.parse(sharedView),
  });
  return true;
}

export async function updateSharedView(
  transaction: Knex.Transaction,
  rideId: string,
  sharedView: RideView,
): Promise<void> {
  await transaction('rides').where({ id: rideId }).update(createSharedColumnValues(sharedView));
  await transaction('shared_ride_tracks')
    .where({ rideId })
    .update(rideTrackSchema.parse(sharedView));
}

/** Yields the untrimmed rides whose box overlaps `bounds`, one at a time to bound memory. */
export async function* iterateOwnRides(
  db: Knex,
  userId: string,
  bounds: Bounds,
): AsyncGenerator<RideMeasurements & { id: string }> {
  const selectRides = (): Knex.QueryBuilder =>
    db('rides').join('ride_tracks', 'ride_tracks.rideId', 'rides.id').where({ userId });
  const rideIds: string[] = await selectRides()
    .where('south', '<=', bounds.north)
    .where('north', '>=', bounds.south)
    .where('west', '<=', bounds.east)
    .where('east', '>=', bounds.west)
    .pluck('id');
  for (const id of rideIds) {
    const row: RowOf<RideMeasurements> | undefined = await selectRides()
      .where({ id })
      .first(Object.keys(rideMeasurementsSchema.shape));
    if (row) yield { id, ...serializeRideTimes(row) };
  }
}

export async function sumOwnRides(db: Knex, userId: string, since: string): Promise<RideTotals> {
  return db('rides')
    .where({ userId })
    .where('startedAt', '>=', since)
    .first<RideTotals>(
      db.raw('count(*)::int as "rideCount"'),
      db.raw('coalesce(sum("distanceM"), 0) as "distanceM"'),
      db.raw('coalesce(sum("movingTimeS"), 0)::float8 as "movingTimeS"'),
    );
}

export async function updateOwnRide(
  db: Knex,
  key: OwnRideKey,
  changes: Partial<RideFields>,
): Promise<void> {
  if (Object.keys(changes).length > 0) await db('rides').where(key).update(changes);
}

export async function deleteOwnRide(db: Knex, key: OwnRideKey): Promise<void> {
  await db('rides').where(key).delete();
}
