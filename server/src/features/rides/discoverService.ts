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
  createNearestPageTemplate,
  createSearchArea,
  filterWithinRadius,
  type SearchArea,
  type SearchPlaceholders,
} from '../../db/nearestSearch';
import { mapPage } from '../../db/pagination';
import type { Viewer } from '../auth/sessionQueries';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { isVisibleRide } from '../visibility/visibilityConditions';
import { selectSharedFields, START_FIELDS, SUMMARY_FIELDS, type RowOf } from './rideColumns';

type DiscoveredRideRow = RowOf<Omit<DiscoveredRide, 'rider' | 'startDistanceM'>> & {
  rider: RiderSummaryRow;
  sortDistance: number;
};

interface DiscoverValues extends SearchArea, Pick<DiscoverFilters, 'difficulty' | 'terrain'> {
  viewerId: string;
}

type RangeFilters = Pick<DiscoverFilters, 'distanceBand' | 'twistiness'>;

function filterByRanges(
  query: Knex.QueryBuilder,
  { distanceBand, twistiness }: RangeFilters,
): void {
  function filterByRange(column: string, min: number, max: number): void {
    query.where(column, '>=', min);
    if (max < Infinity) query.where(column, '<', max);
  }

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
function buildDiscoverQuery(
  db: Knex,
  { viewerId, difficulty, terrain, ...area }: SearchPlaceholders<DiscoverValues>,
  rangeFilters: RangeFilters,
): Knex.QueryBuilder {
  // One opaque condition. Separate ones multiply to an estimate of a single row, for which the
  // planner sorts every ride in the radius and does not read the index in order of distance.
  const isVisible = db
    .select(db.raw('true'))
    .whereNot('rides.userId', viewerId)
    .where(isVisibleRide(viewerId));
  const query = db('rides').where('rides.visibility', 'public').whereRaw('?', [isVisible]);
  if (difficulty) query.where('rides.difficulty', difficulty);
  if (terrain) query.where('rides.terrain', terrain);
  filterByRanges(query, rangeFilters);
  const startPoint = db.raw('create_earth_point(rides."sharedStartLat", rides."sharedStartLng")');
  const sortDistance = filterWithinRadius(db, query, startPoint, area);
  return query.select(
    ...selectSharedFields([...SUMMARY_FIELDS, ...START_FIELDS]),
    selectRiderSummary(db, 'rides.userId', 'rider'),
    { sortDistance },
  );
}

const fetchDiscoverPage = createNearestPageTemplate<
  DiscoverValues,
  DiscoveredRideRow,
  RangeFilters
>(buildDiscoverQuery);

/** Naming each field takes half the time of a rest and a spread. */
function serializeDiscoveredRide(context: ServerContext, row: DiscoveredRideRow): DiscoveredRide {
  return {
    id: row.id,
    userId: row.userId,
    title: row.title,
    difficulty: row.difficulty,
    terrain: row.terrain,
    visibility: row.visibility,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    distanceM: row.distanceM,
    movingTimeS: row.movingTimeS,
    maxSpeedKmh: row.maxSpeedKmh,
    avgSpeedKmh: row.avgSpeedKmh,
    elevGainM: row.elevGainM,
    curvatureScore: row.curvatureScore,
    bendCount: row.bendCount,
    outline: row.outline,
    startLat: row.startLat,
    startLng: row.startLng,
    rider: serializeRiderSummary(context, row.rider),
    startDistanceM: Math.round(row.sortDistance),
  };
}

export async function discoverRides(
  context: ServerContext,
  viewer: Viewer,
  query: DiscoverSearch & PageQuery,
): Promise<Page<DiscoveredRide>> {
  const { difficulty, terrain, distanceBand, twistiness } = query;
  const values = { viewerId: viewer.id, difficulty, terrain, ...createSearchArea(query) };
  const page = await fetchDiscoverPage(context.db, values, query, { distanceBand, twistiness });
  return mapPage(page, (row) => serializeDiscoveredRide(context, row));
}
