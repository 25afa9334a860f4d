import {
  rideSummarySchema,
  rideTrackSchema,
  type Page,
  type PageQuery,
  type Ride,
  type RideFields,
  type RideSummary,
  type RideTotals,
} from '@kelok/core';
import type { Knex } from 'knex';

import { insertOnce } from '../../db/insertOnce';
import { fetchPage, type SortOrder } from '../../db/pagination';

export interface RideTimes {
  startedAt: Date;
  endedAt: Date;
}
export type RideSummaryRow = Omit<RideSummary, keyof RideTimes> & RideTimes;
export type RideRow = Omit<Ride, keyof RideTimes> & RideTimes;

/** Identifies a ride together with its owner, so that a query cannot reach another rider's. */
export interface OwnRideKey {
  id: string;
  userId: string;
}

const SUMMARY_COLUMNS = Object.keys(rideSummarySchema.shape);
const TRACK_COLUMNS = Object.keys(rideTrackSchema.shape);

const NEWEST_FIRST: SortOrder<RideSummaryRow> = {
  columns: ['startedAt', 'id'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (ride) => [ride.startedAt, ride.id],
};

/** Returns false when the ride is already stored. */
export async function insertRide(transaction: Knex.Transaction, ride: Ride): Promise<boolean> {
  const { polyline, segmentStartIndexes, elevationsM, timeOffsetsS, ...columns } = ride;
  const isNew = await insertOnce(transaction, 'rides', columns, 'userId');
  if (isNew) {
    const track = { polyline, segmentStartIndexes, elevationsM, timeOffsetsS };
    await transaction('ride_tracks').insert({ rideId: ride.id, ...track });
  }
  return isNew;
}

export async function findOwnRide(db: Knex, key: OwnRideKey): Promise<RideRow | undefined> {
  return db('rides')
    .join('ride_tracks', 'ride_tracks.rideId', 'rides.id')
    .where(key)
    .first<RideRow | undefined>(...SUMMARY_COLUMNS, ...TRACK_COLUMNS, 'startLat', 'startLng');
}

export function fetchOwnRidePage(
  db: Knex,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<RideSummaryRow>> {
  return fetchPage(db('rides').where({ userId }).select(SUMMARY_COLUMNS), NEWEST_FIRST, pageQuery);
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
