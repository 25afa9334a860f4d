import type { Currency, ListingState, OfferTerms } from '@kelok/core';
import type { Knex } from 'knex';

import { ApiError, createNotFoundError } from '../../http/ApiError';

export interface LockedListing {
  id: string;
  sellerId: string;
  title: string;
  currency: Currency;
  state: ListingState;
  hidden: boolean;
  createdAt: Date;
}

/** Every change to a listing or its offers takes this lock, and takes it before any thread's. */
export async function lockListing(
  transaction: Knex,
  listingId: string | null,
): Promise<LockedListing> {
  const listing = await transaction('listings')
    .where({ id: listingId })
    .forNoKeyUpdate()
    .first<LockedListing | undefined>(
      'id',
      'sellerId',
      'title',
      'currency',
      'state',
      'hidden',
      'createdAt',
    );
  if (!listing) throw createNotFoundError('listing', listingId);
  return listing;
}

export function assertListingActive({ state, hidden }: LockedListing): void {
  if (state !== 'active' || hidden) {
    throw new ApiError('listing_not_active', 'the listing is reserved, sold or not available');
  }
}

export function assertSameCurrency({ currency }: LockedListing, offer: OfferTerms): void {
  if (offer.currency !== currency) {
    throw new ApiError(
      'listing_currency_changed',
      `offer.currency is ${offer.currency}; the listing's currency is ${currency}`,
    );
  }
}

export async function lockOwnListing(
  transaction: Knex,
  sellerId: string,
  id: string,
): Promise<LockedListing> {
  const listing = await lockListing(transaction, id);
  if (listing.sellerId !== sellerId) throw createNotFoundError('listing', id);
  return listing;
}
