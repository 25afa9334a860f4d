import { EARTH_RADIUS_M, type LatLng, type Page, type PageQuery } from '@kelok/core';
import type { Knex } from 'knex';

import { fetchPage, filterAfterCursor, parsePageBounds, type SortOrder } from './pagination';

export interface SearchArea extends LatLng {
  radiusM: number;
}

/** Converts a distance along the surface to the straight line between its ends. */
export function calculateChordM(distanceM: number): number {
  return 2 * EARTH_RADIUS_M * Math.sin(distanceM / (2 * EARTH_RADIUS_M));
}

/**
 * Returns the straight-line distance in metres from `center`. `earthPoint` is a column or an
 * expression `create_earth_point(lat, lng)`, with a GiST index.
 */
export function createDistanceExpression(
  db: Knex,
  earthPoint: string | Knex.Raw,
  { lat, lng }: LatLng,
): Knex.Raw {
  return db.raw('(?? <-> create_earth_point(?, ?))', [earthPoint, lat, lng]);
}

/** A query modifier. The index finds the bounding box, and the distance cuts off its corners. */
export function filterWithinRadius(
  query: Knex.QueryBuilder,
  earthPoint: string | Knex.Raw,
  { lat, lng, radiusM }: SearchArea,
): void {
  const bindings = [earthPoint, lat, lng, calculateChordM(radiusM)];
  query
    .whereRaw('?? && cube_enlarge(create_earth_point(?, ?), ?, 3)', bindings)
    .whereRaw('?? <-> create_earth_point(?, ?) <= ?', bindings);
}

/**
 * Pages `query`, which selects an `id`, in ascending order of `distance`: an expression that a GiST
 * index can order by. Before PostgreSQL 17 a second sort key disables that ordering, so the inner
 * query takes a page with its ties and the outer one breaks them.
 */
export async function fetchNearestPage<Row extends { id: string }>(
  db: Knex,
  query: Knex.QueryBuilder,
  { distance, idColumn }: { distance: Knex.Raw; idColumn: string },
  { cursor, limit }: PageQuery,
): Promise<Page<Row & { sortDistance: number }>> {
  const order: SortOrder<Row & { sortDistance: number }> = {
    columns: ['sortDistance', 'id'],
    direction: 'asc',
    valueType: 'number',
    getCursorValues: (row) => [row.sortDistance, row.id],
  };
  const { after, rowCount } = parsePageBounds(order, { cursor, limit });
  filterAfterCursor(query, { ...order, columns: [distance, idColumn] }, after);
  // `cube` has no statistics, so the planner expects a city to hold about one page of rows and would
  // sort them all. With the count in a subquery, it chooses the plan that starts fastest.
  const candidates = db.raw('(? fetch first (select ?::int) rows with ties) as candidates', [
    query.select({ sortDistance: distance }).orderBy('sortDistance'),
    rowCount,
  ]);
  return fetchPage(db.from(candidates), order, { limit });
}
