import type { ListingState, Message, OfferAnswer } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import {
  assertListingActive,
  assertSameCurrency,
  lockListing,
  lockOwnListing,
} from '../market/lockedListing';
import { publishListingChange } from '../market/publishListingChange';
import { assertCanSend, getMembership } from './memberQueries';
import { findMessage, serializeMessage } from './messageQueries';
import {
  endOffers,
  listOffers,
  setOfferState,
  type ListingChange,
  type OfferRow,
} from './offerStates';

async function getOffer(db: Knex, messageId: string): Promise<OfferRow> {
  const row = await findMessage(db, messageId);
  if (!row?.offer || row.hidden) {
    throw createNotFoundError('offer', messageId);
  }
  return { ...row, offer: row.offer };
}

async function updateListingState(
  { context, transaction, listing }: ListingChange,
  state: ListingState,
): Promise<void> {
  await transaction('listings').where({ id: listing.id }).update({ state });
  await publishListingChange(context, transaction, listing.id);
}

async function acceptOffer(change: ListingChange, row: OfferRow, userId: string): Promise<Message> {
  assertSameCurrency(change.listing, row.offer);
  const message = await setOfferState(change, row, 'accepted', userId);
  for (const other of await listOffers(change, 'pending')) {
    const isRival = other.senderId !== row.senderId && other.senderId !== userId;
    await setOfferState(change, other, isRival ? 'declined' : 'closed');
  }
  await updateListingState(change, 'reserved');
  return message;
}

/** Repeating the stored answer succeeds and has no other effect. */
export function answerOffer(
  context: ServerContext,
  userId: string,
  messageId: string,
  answer: OfferAnswer,
): Promise<Message> {
  return context.db.transaction(async (transaction) => {
    const { threadId, senderId } = await getOffer(transaction, messageId);
    const membership = await getMembership(transaction, { threadId, userId });
    if (senderId === userId) throw new ApiError('forbidden', 'only the recipient answers an offer');
    assertCanSend(membership);

    const listing = await lockListing(transaction, membership.listingId);
    // Read again, because another answer may have held the lock.
    const row = await getOffer(transaction, messageId);
    if (row.offer.state === answer) return serializeMessage(context, row);
    if (row.offer.state !== 'pending') {
      throw new ApiError('offer_not_pending', `offer.state is ${row.offer.state}`);
    }
    assertListingActive(listing);

    const change = { context, transaction, listing };
    return answer === 'accepted'
      ? acceptOffer(change, row, userId)
      : setOfferState(change, row, 'declined', userId);
  });
}

/** Does nothing unless the listing is reserved, so that a repeated request succeeds. */
export function releaseReservation(
  context: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  return context.db.transaction(async (transaction) => {
    const listing = await lockOwnListing(transaction, userId, listingId);
    if (listing.state !== 'reserved') return;

    const change = { context, transaction, listing };
    await endOffers(change, 'active');
    await updateListingState(change, 'active');
  });
}
