import { EARTH_RADIUS_M, type LatLng, type Page, type PageQuery } from '@kelok/core';
import type { Knex } from 'knex';

import { createQueryTemplate, type Placeholders } from './createQueryTemplate';
import { createPage, filterAfterCursor, parsePageBounds, type SortOrder } from './pagination';

export interface SearchArea extends LatLng {
  /** The radius as a straight line through the Earth, which is what a `cube` measures. */
  chordM: number;
}

/** An undefined value, such as a filter that is not set, has no placeholder. */
export type SearchPlaceholders<Values> = { [Name in keyof Values]: string };

type SearchBuilder<Values, Variant> = (
  db: Knex,
  placeholders: SearchPlaceholders<Values>,
  variant: Variant,
) => Knex.QueryBuilder;

interface NearestRow {
  id: string;
  sortDistance: number;
}

export type NearestPageTemplate<Values, Row, Variant> = (
  db: Knex,
  values: Values,
  pageQuery: PageQuery,
  variant: Variant,
) => Promise<Page<Row & NearestRow>>;

const NEAREST_FIRST: SortOrder<NearestRow> = {
  columns: ['sortDistance', 'id'],
  direction: 'asc',
  valueType: 'number',
  getCursorValues: (row) => [row.sortDistance, row.id],
};

export function createSearchArea({
  lat,
  lng,
  radiusKm,
}: LatLng & { radiusKm: number }): SearchArea {
  const diameterM = 2 * EARTH_RADIUS_M;
  return { lat, lng, chordM: diameterM * Math.sin((radiusKm * 1000) / diameterM) };
}

export function createBoundingBox(
  db: Knex,
  { lat, lng, chordM }: Placeholders<SearchArea>,
): Knex.Raw {
  return db.raw('cube_enlarge(create_earth_point(?, ?), ?, 3)', [lat, lng, chordM]);
}

/**
 * Limits `query` to `area`, and returns the straight-line distance in metres from its centre.
 * `earthPoint` is an expression like `create_earth_point(lat, lng)`, with a GiST index.
 */
export function filterWithinRadius(
  db: Knex,
  query: Knex.QueryBuilder,
  earthPoint: Knex.Raw,
  area: Placeholders<SearchArea>,
): Knex.Raw {
  const distanceM = db.raw('(? <-> create_earth_point(?, ?))', [earthPoint, area.lat, area.lng]);
  // The index finds the bounding box, and the distance cuts off its corners.
  query
    .whereRaw('? && ?', [earthPoint, createBoundingBox(db, area)])
    .where(distanceM, '<=', area.chordM);
  return distanceM;
}

/** Returns a subquery of the first `rowCount` rows of `query` by `sortDistance`, and their ties. */
export function takeNearestRows(
  db: Knex,
  query: Knex.QueryBuilder,
  rowCount: number | string,
): Knex.Raw {
  // `cube` has no statistics, so the planner expects a city to hold about one page of rows and would
  // sort them all. With the count in a subquery, it chooses the plan that starts fastest.
  return db.raw('(? fetch first (select ?::int) rows with ties)', [
    query.orderBy('sortDistance'),
    rowCount,
  ]);
}

/** A `createQueryTemplate` with a further variant for each combination of defined values. */
export function createSearchTemplate<Values extends object, Row, Variant = void>(
  buildQuery: SearchBuilder<Values, Variant>,
): (db: Knex, values: Values, variant: Variant) => Promise<Row[]> {
  const fetchRows = createQueryTemplate<Values, Row, [Variant, names: string[]]>(
    (db, placeholders, [variant]) => buildQuery(db, placeholders, variant),
  );
  return (db, values, variant) => {
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    const definedValues = Object.fromEntries(entries) as Values;
    return fetchRows(db, definedValues, [variant, Object.keys(definedValues)]);
  };
}

/**
 * Pages a `createSearchTemplate` whose query selects an `id` and a `sortDistance`: an expression
 * that a GiST index can order by. Before PostgreSQL 17 a second sort key disables that ordering, so
 * the inner query takes a page with its ties and the outer one breaks them.
 */
export function createNearestPageTemplate<Values extends object, Row, Variant = void>(
  buildQuery: SearchBuilder<Values, Variant>,
): NearestPageTemplate<Values, Row, Variant> {
  type PageValues = Values & Record<'afterDistance' | 'afterId' | 'rowCount', unknown>;
  const fetchRows = createSearchTemplate<PageValues, Row & NearestRow, Variant>(
    (db, placeholders, variant) => {
      const { afterDistance, afterId, rowCount } = placeholders;
      const matches = db.from(buildQuery(db, placeholders, variant).as('matches'));
      if (afterId) filterAfterCursor(matches, NEAREST_FIRST, [afterDistance, afterId]);
      return db
        .from(db.raw('? as nearest', [takeNearestRows(db, matches, rowCount)]))
        .orderByRaw('"sortDistance", id limit ?', [rowCount]);
    },
  );
  return async (db, values, pageQuery, variant) => {
    const { after, rowCount } = parsePageBounds(NEAREST_FIRST, pageQuery);
    const [afterDistance, afterId] = after ?? [];
    const rows = await fetchRows(db, { afterDistance, afterId, rowCount, ...values }, variant);
    return createPage<Row & NearestRow>(rows, NEAREST_FIRST, pageQuery.limit);
  };
}
