import {
  MAX_PRICE_MINOR,
  type ListingSearch,
  type ListingSort,
  type Page,
  type PageQuery,
} from '@kelok/core';
import type { Knex } from 'knex';

import {
  createNearestPageTemplate,
  createSearchArea,
  createSearchTemplate,
  type NearestPageTemplate,
} from '../../db/nearestSearch';
import { filterBySearchWords, splitSearchText } from '../../db/textSearch';
import {
  selectCandidateCount,
  selectCandidates,
  selectFirstCandidates,
  selectIndexedCandidates,
  type BrowsePlaceholders,
  type BrowseValues,
} from './browseCandidates';
import { selectListingSummaries, type ListingSummaryRow } from './listingQueries';

/**
 * A text is frequent if this many of the first `SAMPLE_ROW_COUNT` candidates match it. At that rate,
 * a scan and the text index read about as many rows in a city of 250,000 listings.
 */
const FREQUENT_MATCH_COUNT = 2;
const SAMPLE_ROW_COUNT = 250;
/** A frequent text is looked for in this many candidates, and then in the text index. */
export const SCAN_ROW_COUNT = 4000;

function filterCandidates(
  db: Knex,
  query: Knex.QueryBuilder,
  candidates: Knex.QueryBuilder | Knex.Raw,
  { category, condition, words }: BrowsePlaceholders,
): Knex.QueryBuilder {
  if (category) query.where({ category });
  if (condition) query.where({ condition });
  if (words) filterBySearchWords(query, 'searchText', words);
  return query.from(db.raw('? as listings', [candidates]));
}

function createBrowseTemplate(
  buildCandidates: (
    db: Knex,
    search: BrowsePlaceholders,
    sort: ListingSort,
  ) => Knex.QueryBuilder | Knex.Raw,
): NearestPageTemplate<BrowseValues, ListingSummaryRow, ListingSort> {
  return createNearestPageTemplate((db, search, sort) =>
    filterCandidates(
      db,
      selectListingSummaries(db, search.viewerId).select('sortDistance'),
      buildCandidates(db, search, sort),
      search,
    ),
  );
}

const scanAllCandidates = createBrowseTemplate(selectCandidates);
const scanFirstCandidates = createBrowseTemplate((db, search, sort) =>
  selectFirstCandidates(db, search, sort, SCAN_ROW_COUNT),
);
const searchTextIndex = createBrowseTemplate(selectIndexedCandidates);

const fetchSampleMatches = createSearchTemplate<BrowseValues, unknown, ListingSort>(
  (db, search, sort) =>
    filterCandidates(
      db,
      db.select('id').limit(FREQUENT_MATCH_COUNT),
      selectFirstCandidates(db, search, sort, SAMPLE_ROW_COUNT),
      search,
    ),
);

const countCandidates = createSearchTemplate<BrowseValues, { count: number }, number>(
  selectCandidateCount,
);

/**
 * A scan in sort order is fast for a frequent text or few candidates, and the text index for a rare
 * text. Both give the same page. The planner cannot choose, because it has no statistics by area.
 */
async function fetchTextSearchPage(
  db: Knex,
  values: BrowseValues,
  pageQuery: PageQuery,
  sort: ListingSort,
): Promise<Page<ListingSummaryRow>> {
  async function hasFewerCandidatesThan(rowCount: number): Promise<boolean> {
    const [candidates] = await countCandidates(db, values, rowCount);
    return candidates?.count !== rowCount;
  }

  const sampleMatches = await fetchSampleMatches(db, values, sort);
  if (sampleMatches.length === FREQUENT_MATCH_COUNT) {
    const page = await scanFirstCandidates(db, values, pageQuery, sort);
    // A last page is complete only if the scan reached the last candidate.
    if (page.nextCursor || (await hasFewerCandidatesThan(SCAN_ROW_COUNT))) return page;
  } else if (await hasFewerCandidatesThan(SAMPLE_ROW_COUNT)) {
    return scanAllCandidates(db, values, pageQuery, sort);
  }
  return searchTextIndex(db, values, pageQuery, sort);
}

export function fetchBrowsePage(
  db: Knex,
  viewerId: string,
  search: ListingSearch,
): Promise<Page<ListingSummaryRow>> {
  const words = splitSearchText(search.text);
  const values: BrowseValues = {
    viewerId,
    category: search.category,
    condition: search.condition,
    currency: search.currency,
    minPriceMinor: search.minPriceMinor ?? 0,
    maxPriceMinor: search.maxPriceMinor ?? MAX_PRICE_MINOR,
    ...createSearchArea(search),
  };
  return words.length === 0
    ? scanAllCandidates(db, values, search, search.sort)
    : fetchTextSearchPage(db, { ...values, words }, search, search.sort);
}
