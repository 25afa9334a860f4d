import type { Page, PageQuery, Ride, RideSummary, RideView } from '@kelok/core';
import type { Knex } from 'knex';

import { createQueryTemplate } from '../../db/createQueryTemplate';
import { fetchPage, type SortOrder } from '../../db/pagination';
import { selectRiderSummary, type RiderSummaryRow } from '../riders/riderSummaries';
import { isVisibleRide } from '../visibility/visibilityConditions';
import {
  selectFieldsForViewer,
  selectSharedFields,
  selectTrackForViewer,
  serializeRideTimes,
  SHARED_FIELDS,
  START_FIELDS,
  SUMMARY_FIELDS,
  TRACK_FIELDS,
  type RowOf,
} from './rideColumns';

type RideRow = RowOf<Omit<Ride, 'rider' | 'sharedView'>> & { rider: RiderSummaryRow };

const fetchVisibleSummaries = createQueryTemplate<
  { viewerId: string; rideIds: readonly string[] },
  RowOf<RideSummary>
>((db, { viewerId, rideIds }) =>
  db('rides')
    .whereRaw('rides.id = any(?)', [rideIds])
    .where(isVisibleRide(viewerId))
    .select(selectFieldsForViewer(db, viewerId, SUMMARY_FIELDS)),
);

/** Returns, by id and in one query, those of `rideIds` that the viewer may see. */
export async function findVisibleRideSummaries(
  db: Knex,
  viewerId: string,
  rideIds: readonly string[],
): Promise<Map<string, RideSummary>> {
  if (rideIds.length === 0) return new Map();
  const rows = await fetchVisibleSummaries(db, { viewerId, rideIds });
  return new Map(rows.map((row) => [row.id, serializeRideTimes(row)]));
}

export function fetchRiderRidePage(
  db: Knex,
  viewerId: string,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<RowOf<RideSummary>>> {
  // The cursor holds the sort value, and the true start time is not for other riders.
  const newestFirst: SortOrder<RowOf<RideSummary>> = {
    columns: [viewerId === userId ? 'rides.startedAt' : 'rides.sharedStartedAt', 'rides.id'],
    direction: 'desc',
    valueType: 'timestamp',
    getCursorValues: (ride) => [ride.startedAt, ride.id],
  };
  const query = db('rides')
    .where('rides.userId', userId)
    .where(isVisibleRide(viewerId))
    .select(selectFieldsForViewer(db, viewerId, SUMMARY_FIELDS));
  return fetchPage(query, newestFirst, pageQuery);
}

export async function findVisibleRide(
  db: Knex,
  viewerId: string,
  rideId: string,
): Promise<RideRow | undefined> {
  return db('rides')
    .join('ride_tracks', 'ride_tracks.rideId', 'rides.id')
    .join('shared_ride_tracks', 'shared_ride_tracks.rideId', 'rides.id')
    .where('rides.id', rideId)
    .where(isVisibleRide(viewerId))
    .first<RideRow | undefined>(
      ...selectFieldsForViewer(db, viewerId, [...SUMMARY_FIELDS, ...START_FIELDS]),
      ...selectTrackForViewer(db, viewerId),
      db.raw('case when rides."userId" = ? then "groupRideId" end as "groupRideId"', [viewerId]),
      selectRiderSummary(db, 'rides.userId', 'rider'),
    );
}

export async function findSharedView(db: Knex, rideId: string): Promise<RideView | null> {
  const row = await db('rides')
    .join('shared_ride_tracks', 'shared_ride_tracks.rideId', 'rides.id')
    .where('rides.id', rideId)
    .first<RowOf<RideView> | undefined>(
      ...selectSharedFields([...SHARED_FIELDS, 'maxSpeedKmh']),
      ...TRACK_FIELDS,
    );
  return row ? serializeRideTimes(row) : null;
}
