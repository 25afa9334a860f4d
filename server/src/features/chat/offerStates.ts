import type { ListingState, Message, Offer, OfferState } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { LockedListing } from '../market/lockedListing';
import { notifyRiders } from '../notifications/notificationService';
import { getUnmutedUserIds, getUserIds, listRecipients } from './memberQueries';
import {
  listMessageColumns,
  serializeMessage,
  updateMessage,
  type MessageRow,
} from './messageQueries';

export type OfferRow = MessageRow & { offer: Offer };
type ResolvedOfferState = Exclude<OfferState, 'pending'>;

/** A transaction that holds the lock of `listing`, which has its values from before the change. */
export interface ListingChange {
  context: ServerContext;
  transaction: Knex;
  listing: LockedListing;
}

export function listOffers(
  { transaction, listing }: ListingChange,
  state: OfferState,
): Promise<OfferRow[]> {
  return transaction('messages')
    .join('threads', 'threads.id', 'messages.threadId')
    .where('threads.listingId', listing.id)
    .whereRaw(`messages.offer is not null and messages.offer ->> 'state' = ?`, [state])
    .select<OfferRow[]>(listMessageColumns(transaction));
}

/** Notifies the member other than `actorId`, except of `closed`, which is nobody's decision. */
export async function setOfferState(
  { context, transaction, listing }: ListingChange,
  row: OfferRow,
  state: ResolvedOfferState,
  actorId = listing.sellerId,
): Promise<Message> {
  const { id, threadId, senderId, offer } = row;
  const updatedRow = await updateMessage(transaction, row, { offer: { ...offer, state } });
  const message = serializeMessage(context, updatedRow);
  const recipients = await listRecipients(transaction, { threadId, userId: senderId });
  const userIds = message.hidden ? [senderId] : getUserIds(recipients);
  context.realtime.publish(transaction, userIds, { type: 'offer_state', threadId, message });
  if (state === 'closed') return message;

  await notifyRiders(context, transaction, {
    type: `offer_${state}`,
    actorId,
    refId: threadId,
    sourceId: id,
    recipientIds: getUnmutedUserIds(recipients),
    detail: listing.title,
  });
  return message;
}

export async function transitionOffers(
  change: ListingChange,
  state: OfferState,
  nextState: ResolvedOfferState,
): Promise<void> {
  for (const row of await listOffers(change, state)) await setOfferState(change, row, nextState);
}

/** For a seller who sells, removes or reopens the listing. Only a sale keeps the accepted offer. */
export async function endOffers(change: ListingChange, nextState: ListingState): Promise<void> {
  await transitionOffers(change, 'pending', 'closed');
  if (nextState === 'sold') return;
  if (change.listing.state === 'reserved') await transitionOffers(change, 'accepted', 'released');
  else if (nextState === 'active') await transitionOffers(change, 'accepted', 'closed');
}
