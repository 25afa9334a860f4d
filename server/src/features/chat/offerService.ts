import type { ListingState, Message, Offer, OfferAnswer } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { notifyRiders } from '../notifications/notificationService';
import {
  assertListingActive,
  assertSameCurrency,
  lockListing,
  type LockedListing,
} from './listingQueries';
import { assertCanSend, getMembership, getUserIds, listRecipients } from './memberQueries';
import {
  findMessage,
  listMessageColumns,
  serializeMessage,
  updateMessage,
  type MessageRow,
} from './messageQueries';

type OfferRow = MessageRow & { offer: Offer };

/** A transaction that holds the lock of `listing`. */
interface ListingChange {
  context: ServerContext;
  transaction: Knex;
  listing: LockedListing;
}

async function getOffer(db: Knex, messageId: string): Promise<OfferRow> {
  const row = await findMessage(db, messageId);
  if (!row?.offer || row.hidden) {
    throw new ApiError('not_found', `message ${messageId} is not a visible offer`);
  }
  return { ...row, offer: row.offer };
}

async function setOfferState(
  { context, transaction, listing }: ListingChange,
  row: OfferRow,
  state: OfferAnswer,
  actorId: string,
): Promise<Message> {
  const { id, threadId, senderId, offer } = row;
  const updatedRow = await updateMessage(transaction, row, { offer: { ...offer, state } });
  const message = serializeMessage(context, updatedRow);
  const recipients = await listRecipients(transaction, { threadId, userId: senderId });
  const userIds = message.hidden ? [senderId] : getUserIds(recipients);
  context.realtime.publish(transaction, userIds, { type: 'offer_state', threadId, message });
  await notifyRiders(context, transaction, {
    type: `offer_${state}`,
    actorId,
    refId: threadId,
    sourceId: id,
    recipientIds: getUserIds(
      recipients.filter(({ userId, isMuted }) => userId === senderId && !isMuted),
    ),
    detail: listing.title,
  });
  return message;
}

async function declineOffers(change: ListingChange, state: Offer['state']): Promise<void> {
  const { transaction, listing } = change;
  const rows = await transaction('messages')
    .join('threads', 'threads.id', 'messages.threadId')
    .where('threads.listingId', listing.id)
    .whereRaw(`messages.offer is not null and messages.offer ->> 'state' = ?`, [state])
    .select<OfferRow[]>(listMessageColumns(transaction));
  for (const row of rows) await setOfferState(change, row, 'declined', listing.sellerId);
}

async function setListingState(
  { context, transaction, listing }: ListingChange,
  state: ListingState,
): Promise<void> {
  await transaction('listings').where({ id: listing.id }).update({ state });
  const threads = await transaction('threads')
    .where({ listingId: listing.id })
    .select<{ id: string; firstUserId: string; secondUserId: string }[]>(
      'id',
      'firstUserId',
      'secondUserId',
    );
  for (const { id, firstUserId, secondUserId } of threads) {
    context.realtime.publish(transaction, [firstUserId, secondUserId], {
      type: 'thread_changed',
      threadId: id,
    });
  }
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
    if (answer === 'declined') return setOfferState(change, row, answer, userId);
    assertSameCurrency(listing, row.offer);
    // An offer that was accepted before the listing was relisted no longer holds.
    await declineOffers(change, 'accepted');
    const message = await setOfferState(change, row, answer, userId);
    await declineOffers(change, 'pending');
    await setListingState(change, 'reserved');
    return message;
  });
}

/** Does nothing unless the listing is reserved, so that a repeated request succeeds. */
export function releaseReservation(
  context: ServerContext,
  userId: string,
  listingId: string,
): Promise<void> {
  return context.db.transaction(async (transaction) => {
    const listing = await lockListing(transaction, listingId);
    if (listing.sellerId !== userId) {
      throw new ApiError('forbidden', 'only the seller releases a reservation');
    }
    if (listing.state !== 'reserved') return;

    const change = { context, transaction, listing };
    await declineOffers(change, 'accepted');
    await setListingState(change, 'active');
  });
}
