import {
  snapPosition,
  type Listing,
  type ListingFields,
  type ListingInput,
  type ListingState,
  type SettableListingState,
} from '@kelok/core';
import { subDays } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertNotSuspended } from '../account/accountStatus';
import type { Viewer } from '../auth/sessionQueries';
import { claimPhotos } from '../media/claimPhotos';
import { findVisibleListing } from './listingQueries';
import { publishListingChange } from './publishListingChange';
import { serializeListing } from './serializeListing';

const CREATION_LIMIT: RateLimit = { name: 'listing-create', maxCount: 30, windowS: 3600 };
/** Relisting a younger listing keeps its date, so that it cannot be held at the top of "newest". */
const MIN_RENEWAL_AGE_DAYS = 7;

interface LockedListing {
  state: ListingState;
  createdAt: Date;
}

function createNotFoundError(listingId: string): ApiError {
  return new ApiError('not_found', `listing ${listingId} does not exist or is not visible`);
}

async function lockOwnListing(
  transaction: Knex.Transaction,
  sellerId: string,
  id: string,
): Promise<LockedListing> {
  const listing = await transaction('listings')
    .where({ id, sellerId })
    .forNoKeyUpdate()
    .first<LockedListing | undefined>('state', 'createdAt');
  if (!listing) throw createNotFoundError(id);
  return listing;
}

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
  if (!listing) throw createNotFoundError(listingId);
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
  await context.db.transaction(async (db) => {
    await lockOwnListing(db, sellerId, id);
    const columns = await convertToColumns({ ...context, db }, sellerId, input);
    await db('listings').where({ id }).update(columns);
    await publishListingChange(context, db, id);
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

  await context.db.transaction(async (db) => {
    const listing = await lockOwnListing(db, seller.id, id);
    // A repeated request to relist can arrive after an offer has been accepted.
    if (listing.state === state || (isRelisting && listing.state === 'reserved')) return;
    const isRenewed = isRelisting && listing.createdAt <= subDays(now, MIN_RENEWAL_AGE_DAYS);
    await db('listings')
      .where({ id })
      .update({ state, createdAt: isRenewed ? now : listing.createdAt });
    await publishListingChange(context, db, id);
  });
  return getListing(context, seller.id, id);
}

export async function saveListing(
  context: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  if (!(await findVisibleListing(context.db, userId, listingId)))
    throw createNotFoundError(listingId);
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
