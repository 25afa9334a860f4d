import {
  snapPosition,
  type Listing,
  type ListingFields,
  type ListingInput,
  type SettableListingState,
} from '@kelok/core';
import { subDays } from 'date-fns';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertNotSuspended } from '../account/accountStatus';
import type { Viewer } from '../auth/sessionQueries';
import { endOffers, transitionOffers } from '../chat/offerStates';
import { claimPhotos } from '../media/claimPhotos';
import { findVisibleListing } from './listingQueries';
import { lockOwnListing } from './lockedListing';
import { publishListingChange } from './publishListingChange';
import { serializeListing } from './serializeListing';

const CREATION_LIMIT: RateLimit = { name: 'listing-create', maxCount: 30, windowS: 3600 };
const CHANGE_LIMIT: RateLimit = { name: 'listing-change', maxCount: 120, windowS: 3600 };
const SAVE_LIMIT: RateLimit = { name: 'listing-save', maxCount: 600, windowS: 3600 };
/** Relisting a younger listing keeps its date, so that it cannot be held at the top of "newest". */
const MIN_RENEWAL_AGE_DAYS = 7;

/** The exact position goes no further than this function. */
async function convertToColumns(
  context: ServerContext,
  sellerId: string,
  { photoIds, ...fields }: ListingInput,
): Promise<ListingFields & { photos: string }> {
  const photos = await claimPhotos(context, sellerId, photoIds);
  return { ...fields, ...snapPosition(fields), photos: JSON.stringify(photos) };
}

export async function getListing(
  context: ServerContext,
  viewerId: string,
  listingId: string,
): Promise<Listing> {
  const listing = await findVisibleListing(context.db, viewerId, listingId);
  if (!listing) throw createNotFoundError('listing', listingId);
  return serializeListing(context, listing);
}

export async function createListing(
  context: ServerContext,
  sellerId: string,
  { id, ...input }: ListingInput & { id: string },
): Promise<Listing> {
  await context.rateLimiter.consume(CREATION_LIMIT, sellerId);
  const columns = await convertToColumns(context, sellerId, input);
  const row = { ...columns, id, sellerId, createdAt: context.clock.now() };
  await insertOnce(context.db, 'listings', row, 'sellerId');
  return getListing(context, sellerId, id);
}

export async function updateListing(
  context: ServerContext,
  sellerId: string,
  id: string,
  input: ListingInput,
): Promise<Listing> {
  await context.rateLimiter.consume(CHANGE_LIMIT, sellerId);
  await context.db.transaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, sellerId, id);
    const columns = await convertToColumns({ ...context, db: transaction }, sellerId, input);
    await transaction('listings').where({ id }).update(columns);
    if (input.currency !== listing.currency) {
      await transitionOffers({ context, transaction, listing }, 'pending', 'closed');
    }
    await publishListingChange(context, transaction, id);
  });
  return getListing(context, sellerId, id);
}

export async function setListingState(
  context: ServerContext,
  seller: Viewer,
  id: string,
  state: SettableListingState,
): Promise<Listing> {
  const now = context.clock.now();
  const isRelisting = state === 'active';
  if (isRelisting) assertNotSuspended(seller, now);
  await context.rateLimiter.consume(CHANGE_LIMIT, seller.id);

  await context.db.transaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, seller.id, id);
    // A repeated request to relist can arrive after an offer has been accepted.
    if (listing.state === state || (isRelisting && listing.state === 'reserved')) return;
    const isRenewed = isRelisting && listing.createdAt <= subDays(now, MIN_RENEWAL_AGE_DAYS);
    await transaction('listings')
      .where({ id })
      .update({ state, createdAt: isRenewed ? now : listing.createdAt });
    await endOffers({ context, transaction, listing }, state);
    await publishListingChange(context, transaction, id);
  });
  return getListing(context, seller.id, id);
}

export async function saveListing(
  context: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await context.rateLimiter.consume(SAVE_LIMIT, userId);
  const listing = await findVisibleListing(context.db, userId, listingId);
  if (!listing) throw createNotFoundError('listing', listingId);
  await context
    .db('saved_listings')
    .insert({ userId, listingId, savedAt: context.clock.now() })
    .onConflict()
    .ignore();
}

export async function unsaveListing(
  { db }: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await db('saved_listings').where({ userId, listingId }).delete();
}
