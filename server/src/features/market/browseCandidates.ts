import type { ListingSearch, ListingSort } from '@kelok/core';
import type { Knex } from 'knex';

import {
  createBoundingBox,
  filterWithinRadius,
  takeNearestRows,
  type SearchArea,
  type SearchPlaceholders,
} from '../../db/nearestSearch';

export interface BrowseValues
  extends SearchArea, Pick<ListingSearch, 'category' | 'condition' | 'currency'> {
  viewerId: string;
  minPriceMinor: number;
  maxPriceMinor: number;
  words?: string[];
}

export type BrowsePlaceholders = SearchPlaceholders<BrowseValues>;

/** Bounds that include every value of the time axis or the price axis. */
const WHOLE_AXIS = '-1e12, 1e12';

/** `~> n` is the coordinate on axis (n + 1) / 2, negated for a negative n. */
const AXIS_ORDERS = {
  newest: '("searchPoint" ~> -7)',
  lowestPrice: '("searchPoint" ~> 9)',
  highestPrice: '("searchPoint" ~> -9)',
};

function createPriceBounds(
  db: Knex,
  { currency, minPriceMinor, maxPriceMinor }: BrowsePlaceholders,
): Knex.Raw {
  if (!currency) return db.raw(WHOLE_AXIS);
  // A stored coordinate lies between that of its price and that of the next minor unit.
  return db.raw('create_price_coordinate(?, ?), create_price_coordinate(?, ?::float8 + 1)', [
    currency,
    minPriceMinor,
    currency,
    maxPriceMinor,
  ]);
}

/** Limits `query` to the radius, and returns the distance from the centre. */
function filterByArea(db: Knex, query: Knex.QueryBuilder, search: BrowsePlaceholders): Knex.Raw {
  return filterWithinRadius(db, query, db.raw(`cube_subset("searchPoint", '{1,2,3}')`), search);
}

/** Like `filterByArea`, through the index that also holds time and price. */
function filterByAreaAndPrice(
  db: Knex,
  query: Knex.QueryBuilder,
  search: BrowsePlaceholders,
): Knex.Raw {
  const distanceM = db.raw(
    `("searchPoint" <-> cube(cube(create_earth_point(?, ?), ${WHOLE_AXIS}), ${WHOLE_AXIS}))`,
    [search.lat, search.lng],
  );
  query
    .whereRaw(`"searchPoint" && cube(cube(?, ${WHOLE_AXIS}), ?)`, [
      createBoundingBox(db, search),
      createPriceBounds(db, search),
    ])
    .where(distanceM, '<=', search.chordM);
  return distanceM;
}

function selectListingsOnSale(db: Knex, listings: string | Knex.Raw): Knex.QueryBuilder {
  // Literals, because the partial indexes have this predicate.
  return db.from(listings).whereRaw(`state in ('active', 'reserved')`);
}

/** A candidate is a listing on sale within the radius and the price range, with its `sortDistance`. */
export function selectCandidates(
  db: Knex,
  search: BrowsePlaceholders,
  sort: ListingSort,
  listings: string | Knex.Raw = 'listings',
): Knex.QueryBuilder {
  const query = selectListingsOnSale(db, listings);
  const applyBounds = sort === 'nearest' && !search.currency ? filterByArea : filterByAreaAndPrice;
  const distanceM = applyBounds(db, query, search);
  const sortDistance = sort === 'nearest' ? distanceM : db.raw(AXIS_ORDERS[sort]);
  return query.select('*', { sortDistance });
}

export function selectFirstCandidates(
  db: Knex,
  search: BrowsePlaceholders,
  sort: ListingSort,
  rowCount: number,
): Knex.Raw {
  return takeNearestRows(db, selectCandidates(db, search, sort), rowCount);
}

/** Counts the candidates up to `maxCount`, from an index alone. */
export function selectCandidateCount(
  db: Knex,
  search: BrowsePlaceholders,
  maxCount: number,
): Knex.QueryBuilder {
  const candidates = selectListingsOnSale(db, 'listings').select('searchPoint');
  filterByAreaAndPrice(db, candidates, search);
  // The limit is a subquery for the same reason as in `takeNearestRows`.
  return db
    .from(db.raw('(? limit (select ?::int)) as candidates', [candidates, maxCount]))
    .select(db.raw('count(*)::int'));
}

/** Selects, from the text index, the candidates that have every n-gram of the search's words. */
export function selectIndexedCandidates(
  db: Knex,
  search: BrowsePlaceholders,
  sort: ListingSort,
): Knex.QueryBuilder {
  const { words = [], category = null, condition = null } = search;
  const terms = db.raw(
    `list_ngrams(normalize_search_text(array_to_string(?::text[], ' ')), 3) ||
      array_remove(array[?, ?], null)`,
    [words, category, condition],
  );
  const listings = db.raw('find_listings_by_terms(?, ?)', [terms, createBoundingBox(db, search)]);
  // Sorted here, so that only the first ones are checked for visibility.
  return selectCandidates(db, search, sort, listings).orderBy('sortDistance');
}
