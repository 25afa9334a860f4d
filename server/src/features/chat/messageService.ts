import type { Message, NewMessage } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../db/isUniqueViolation';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import {
  assertListingActive,
  assertSameCurrency,
  lockListing,
  type LockedListing,
} from '../market/lockedListing';
import { claimPhoto } from '../media/claimPhotos';
import { notifyRiders, pushToRiders } from '../notifications/notificationService';
import {
  assertCanSend,
  getMembership,
  getUnmutedUserIds,
  getUserIds,
  listRecipients,
  recordDelivery,
  type MemberKey,
  type Recipient,
} from './memberQueries';
import { findMessage, insertMessage, serializeMessage } from './messageQueries';

const MESSAGE_LIMIT: RateLimit = { name: 'message', maxCount: 120, windowS: 60 };

interface Delivery {
  message: Message;
  recipients: Recipient[];
}

function createIdTakenError(messageId: string): ApiError {
  return new ApiError('forbidden', `id ${messageId} belongs to another sender or thread`);
}

/** Waits for a concurrent request with the same id, by taking the thread's lock. */
async function findEarlierDelivery(
  context: ServerContext,
  transaction: Knex,
  sender: MemberKey,
  messageId: string,
): Promise<Delivery | undefined> {
  await transaction('threads').where({ id: sender.threadId }).forNoKeyUpdate().select('id');
  const row = await findMessage(transaction, messageId);
  if (!row) return undefined;
  if (row.senderId !== sender.userId || row.threadId !== sender.threadId) {
    throw createIdTakenError(messageId);
  }
  return {
    message: serializeMessage(context, row),
    recipients: await listRecipients(transaction, sender),
  };
}

function notifyRecipients(
  context: ServerContext,
  transaction: Knex,
  { message, recipients }: Delivery,
  offerListing: LockedListing | undefined,
  groupName: string | undefined,
): Promise<void> {
  const event = {
    actorId: message.senderId,
    refId: message.threadId,
    sourceId: message.id,
    recipientIds: getUnmutedUserIds(recipients),
  };
  if (offerListing) {
    return notifyRiders(context, transaction, {
      ...event,
      type: 'offer',
      detail: offerListing.title,
    });
  }
  const type = message.photoUrl ? 'photo_message' : 'message';
  const detail = [groupName, message.body].filter(Boolean).join(' · ');
  return pushToRiders(context, transaction, { ...event, type, detail });
}

async function storeMessage(
  context: ServerContext,
  transaction: Knex,
  sender: MemberKey,
  { id, body, photoId, offer }: NewMessage,
): Promise<Delivery> {
  const membership = await getMembership(transaction, sender);
  const listing = offer && (await lockListing(transaction, membership.listingId));
  // Before the rules, because a repeated request succeeds even if they have changed since.
  const earlierDelivery = await findEarlierDelivery(context, transaction, sender, id);
  if (earlierDelivery) return earlierDelivery;

  assertCanSend(membership);
  if (offer && listing) {
    assertListingActive(listing);
    assertSameCurrency(listing, offer);
  }
  const sentAt = context.clock.now();
  const row = await insertMessage(transaction, {
    id,
    threadId: sender.threadId,
    senderId: sender.userId,
    body,
    photo: await claimPhoto({ ...context, db: transaction }, sender.userId, photoId),
    offer: offer ? { ...offer, state: 'pending' } : null,
    sentAt,
  });
  const recipients = await recordDelivery(transaction, sender, { sequence: row.sequence, sentAt });
  const delivery = { message: serializeMessage(context, row), recipients };
  await notifyRecipients(context, transaction, delivery, listing, membership.group?.name);
  return delivery;
}

export async function sendMessage(
  context: ServerContext,
  sender: MemberKey,
  newMessage: NewMessage,
): Promise<Message> {
  const { db, rateLimiter, realtime } = context;
  await rateLimiter.consume(MESSAGE_LIMIT, sender.userId);
  const { message, recipients } = await db
    .transaction((transaction) => storeMessage(context, transaction, sender, newMessage))
    .catch((error: unknown) => {
      throw isUniqueViolation(error, 'messages_pkey') ? createIdTakenError(newMessage.id) : error;
    });
  // Also for a repeated request: the first one's process may have died just after its commit.
  if (!message.hidden) {
    const type = message.offer ? 'offer' : 'message';
    realtime.publish(db, getUserIds(recipients), { type, threadId: message.threadId, message });
  }
  return message;
}
