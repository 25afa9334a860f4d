import { MAX_PRICE_MINOR, type ListingSearch, type Page } from '@kelok/core';
import type { Knex } from 'knex';

import { calculateChordM, fetchNearestPage } from '../../db/nearestSearch';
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

/** The arguments of `fetchNearestPage` for a search. */
export function buildBrowseQuery(
  db: Knex,
  viewerId: string,
  search: ListingSearch,
): { query: Knex.QueryBuilder; distance: Knex.Raw } {
  const { lat, lng, radiusKm, text, category, condition, sort } = search;
  const chordM = calculateChordM(radiusKm * 1000);
  const center = db.raw('create_earth_point(?, ?)', [lat, lng]);
  const distanceM = db.raw(`("searchPoint" <-> cube(cube(?, ${WHOLE_AXIS}), ${WHOLE_AXIS}))`, [
    center,
  ]);
  const query = selectListingSummaries(db, viewerId)
    // Literals, because the partial indexes have this predicate.
    .whereRaw(`state in ('active', 'reserved')`)
    .whereRaw(`"searchPoint" && cube(cube(cube_enlarge(?, ?, 3), ${WHOLE_AXIS}), ?)`, [
      center,
      chordM,
      createPriceBounds(db, search),
    ])
    .where(distanceM, '<=', chordM)
    .modify(filterBySearchText, 'searchText', text);
  if (category) query.where({ category });
  if (condition) query.where({ condition });
  return { query, distance: sort === 'nearest' ? distanceM : db.raw(AXIS_ORDERS[sort]) };
}

export function fetchBrowsePage(
  db: Knex,
  viewerId: string,
  search: ListingSearch,
): Promise<Page<ListingSummaryRow>> {
  const { query, distance } = buildBrowseQuery(db, viewerId, search);
  return fetchNearestPage<ListingSummaryRow>(
    db,
    query,
    { distance, idColumn: 'listings.id' },
    search,
  );
}
