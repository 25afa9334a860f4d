import {
  CURVATURE_RANGES,
  DISTANCE_RANGES_KM,
  type DiscoveredRide,
  type DiscoverFilters,
  type DiscoverSearch,
  type Page,
  type PageQuery,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import {
  createDistanceExpression,
  fetchNearestPage,
  filterWithinRadius,
} from '../../db/nearestSearch';
import { mapPage } from '../../db/pagination';
import type { Viewer } from '../auth/sessionQueries';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { isVisibleRide } from '../visibility/visibilityConditions';
import {
  selectSharedFields,
  serializeRideTimes,
  START_FIELDS,
  SUMMARY_FIELDS,
  type RowOf,
} from './rideColumns';

type DiscoveredRideRow = RowOf<Omit<DiscoveredRide, 'rider' | 'startDistanceM'>> & {
  rider: RiderSummaryRow;
};

function createStartPoint(db: Knex): Knex.Raw {
  return db.raw('create_earth_point(rides."sharedStartLat", rides."sharedStartLng")');
}

function applyFilters(query: Knex.QueryBuilder, filters: DiscoverFilters): void {
  const { difficulty, terrain, distanceBand, twistiness } = filters;
  function filterByRange(column: string, min: number, max: number): void {
    query.where(column, '>=', min);
    if (max < Infinity) query.where(column, '<', max);
  }

  if (difficulty) query.where('rides.difficulty', difficulty);
  if (terrain) query.where('rides.terrain', terrain);
  if (distanceBand) {
    const { min, max } = DISTANCE_RANGES_KM[distanceBand];
    filterByRange('rides.sharedDistanceM', min * 1000, max * 1000);
  }
  if (twistiness) {
    const { min, max } = CURVATURE_RANGES[twistiness];
    filterByRange('rides.sharedCurvatureScore', min, max);
  }
}

/** It reads only shared columns, so no radius, order or filter can locate a hidden start. */
function buildDiscoverQuery(db: Knex, viewerId: string, search: DiscoverSearch): Knex.QueryBuilder {
  const area = { lat: search.lat, lng: search.lng, radiusM: search.radiusKm * 1000 };
  // One opaque condition. Separate ones multiply to an estimate of a single row, for which the
  // planner sorts every ride in the radius and does not read the index in order of distance.
  const isMatch = db
    .select(db.raw('true'))
    .modify(applyFilters, search)
    .whereNot('rides.userId', viewerId)
    .where(isVisibleRide(viewerId));
  return db('rides')
    .where('rides.visibility', 'public')
    .modify(filterWithinRadius, createStartPoint(db), area)
    .whereRaw('?', [isMatch])
    .select(
      ...selectSharedFields([...SUMMARY_FIELDS, ...START_FIELDS]),
      selectRiderSummary(db, 'rides.userId', 'rider'),
    );
}

export async function discoverRides(
  context: ServerContext,
  viewer: Viewer,
  query: DiscoverSearch & PageQuery,
): Promise<Page<DiscoveredRide>> {
  const { db } = context;
  const page = await fetchNearestPage<DiscoveredRideRow>(
    db,
    buildDiscoverQuery(db, viewer.id, query),
    { distance: createDistanceExpression(db, createStartPoint(db), query), idColumn: 'rides.id' },
    query,
  );
  return mapPage(page, ({ sortDistance, rider, ...ride }) => ({
    ...serializeRideTimes(ride),
    rider: serializeRiderSummary(context, rider),
    startDistanceM: Math.round(sortDistance),
  }));
}
