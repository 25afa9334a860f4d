import {
  listingSummarySchema,
  type ListingSummary,
  type Page,
  type PageQuery,
  type StoredPhoto,
} from '@kelok/core';
import type { Knex } from 'knex';

import { createChronologicalOrder, fetchPage, type SortOrder } from '../../db/pagination';
import { selectRiderSummary, type RiderSummaryRow } from '../riders/riderSummaries';
import { isVisibleContent } from '../visibility/visibilityConditions';

export type ListingSummaryRow = Omit<ListingSummary, 'priceMinor' | 'createdAt' | 'photoUrls'> & {
  /** The driver returns a `bigint` as a string. */
  priceMinor: string;
  createdAt: Date;
  photos: StoredPhoto[];
};

export interface ListingRow extends ListingSummaryRow {
  description: string;
  seller: RiderSummaryRow;
  sellerJoinedAt: Date;
  isSaved: boolean;
}

type SavedListingRow = ListingSummaryRow & { savedAt: Date };

const SUMMARY_COLUMNS = Object.keys(listingSummarySchema.omit({ photoUrls: true }).shape)
  .concat('photos')
  .map((name) => `listings.${name}`);

const NEWEST_FIRST = createChronologicalOrder<ListingSummaryRow>('listings', 'desc');

const LAST_SAVED_FIRST: SortOrder<SavedListingRow> = {
  columns: ['saved.savedAt', 'saved.listingId'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (listing) => [listing.savedAt, listing.id],
};

export function buildVisibleListingsQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('listings')
    .whereNot('listings.state', 'removed')
    .where(isVisibleContent(viewerId, 'listings.sellerId', 'listings.hidden'));
}

/** Selects a `ListingSummaryRow` of each listing, in any state, whose content the viewer may see. */
export function selectListingSummaries(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('listings')
    .select(SUMMARY_COLUMNS)
    .where(isVisibleContent(viewerId, 'listings.sellerId', 'listings.hidden'));
}

export async function findVisibleListing(
  db: Knex,
  viewerId: string,
  listingId: string,
): Promise<ListingRow | undefined> {
  const savedRow = db('saved_listings').where({ listingId, userId: viewerId });
  const [listing]: ListingRow[] = await selectListingSummaries(db, viewerId)
    .join('users', 'users.id', 'listings.sellerId')
    .where('listings.id', listingId)
    .where((query) =>
      query.whereNot('listings.state', 'removed').orWhere('listings.sellerId', viewerId),
    )
    .select(
      'listings.description',
      'users.createdAt as sellerJoinedAt',
      selectRiderSummary(db, 'listings.sellerId', 'seller'),
      db.raw('exists ? as "isSaved"', [savedRow]),
    );
  return listing;
}

export function fetchOwnListingPage(
  db: Knex,
  sellerId: string,
  pageQuery: PageQuery,
): Promise<Page<ListingSummaryRow>> {
  return fetchPage(
    db('listings').select(SUMMARY_COLUMNS).where({ sellerId }),
    NEWEST_FIRST,
    pageQuery,
  );
}

export function fetchSavedListingPage(
  db: Knex,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<ListingSummaryRow>> {
  const query = selectListingSummaries(db, userId)
    .join('saved_listings as saved', 'saved.listingId', 'listings.id')
    .where('saved.userId', userId)
    .whereNot('listings.state', 'removed')
    .select('saved.savedAt');
  return fetchPage(query, LAST_SAVED_FIRST, pageQuery);
}
