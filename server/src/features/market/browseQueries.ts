import { MAX_PRICE_MINOR, type ListingSearch, type Page } from '@kelok/core';
import type { Knex } from 'knex';

import {
  calculateChordM,
  createDistanceExpression,
  fetchNearestPage,
  filterWithinRadius,
} from '../../db/nearestSearch';
import { filterBySearchText } from '../../db/textSearch';
import { selectListingSummaries, type ListingSummaryRow } from './listingQueries';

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
  { currency, minPriceMinor = 0, maxPriceMinor = MAX_PRICE_MINOR }: ListingSearch,
): Knex.Raw {
  if (!currency) return db.raw(WHOLE_AXIS);
  // A stored coordinate lies between that of its price and that of the next minor unit.
  return db.raw('create_price_coordinate(?, ?), create_price_coordinate(?, ?)', [
    currency,
    minPriceMinor,
    currency,
    maxPriceMinor + 1,
  ]);
}

/** Limits `query` to the radius, and returns the distance from the centre. */
function filterByArea(
  db: Knex,
  query: Knex.QueryBuilder,
  { lat, lng, radiusKm }: ListingSearch,
): Knex.Raw {
  const earthPoint = db.raw(`cube_subset("searchPoint", '{1,2,3}')`);
  filterWithinRadius(query, earthPoint, { lat, lng, radiusM: radiusKm * 1000 });
  return createDistanceExpression(db, earthPoint, { lat, lng });
}

/** Like `filterByArea`, through the index that also holds time and price. */
function filterByAreaAndPrice(db: Knex, query: Knex.QueryBuilder, search: ListingSearch): Knex.Raw {
  const chordM = calculateChordM(search.radiusKm * 1000);
  const center = db.raw('create_earth_point(?, ?)', [search.lat, search.lng]);
  const distanceM = db.raw(`("searchPoint" <-> cube(cube(?, ${WHOLE_AXIS}), ${WHOLE_AXIS}))`, [
    center,
  ]);
  query
    .whereRaw(`"searchPoint" && cube(cube(cube_enlarge(?, ?, 3), ${WHOLE_AXIS}), ?)`, [
      center,
      chordM,
      createPriceBounds(db, search),
    ])
    .where(distanceM, '<=', chordM);
  return distanceM;
}

export function fetchBrowsePage(
  db: Knex,
  viewerId: string,
  search: ListingSearch,
): Promise<Page<ListingSummaryRow>> {
  const { text, category, condition, currency, sort } = search;
  const query = selectListingSummaries(db, viewerId)
    // Literals, because the partial indexes have this predicate.
    .whereRaw(`state in ('active', 'reserved')`)
    .modify(filterBySearchText, 'searchText', text);
  if (category) query.where({ category });
  if (condition) query.where({ condition });
  const applyBounds = sort === 'nearest' && !currency ? filterByArea : filterByAreaAndPrice;
  const distanceM = applyBounds(db, query, search);
  const distance = sort === 'nearest' ? distanceM : db.raw(AXIS_ORDERS[sort]);
  return fetchNearestPage(db, query, { distance, idColumn: 'listings.id' }, search);
}
