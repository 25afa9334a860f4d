import { randomUUID } from 'node:crypto';

import type { Message, NewMessage } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { sendMessage } from '@kelok/server/features/chat/messageService';
import { createPairKey, createPairThread } from '@kelok/server/features/chat/openThread';

import { createGroup } from './groups';
import type { TestListing } from './listings';
import type { Rider } from './users';

/** Returns the thread's id, as the other thread factories do. */
export function createDirectThread(
  { db }: ServerContext,
  first: Rider,
  second: Rider,
): Promise<string> {
  return createPairThread(db, createPairKey(first.id, second.id, null));
}

export function createListingThread(
  { db }: ServerContext,
  buyer: Rider,
  listing: Pick<TestListing, 'id' | 'sellerId'>,
): Promise<string> {
  return createPairThread(db, createPairKey(buyer.id, listing.sellerId, listing.id));
}

export async function createGroupThread(
  context: ServerContext,
  [founder, ...members]: [Rider, ...Rider[]],
): Promise<string> {
  return (await createGroup(context, founder, { members })).threadId;
}

/** Sends through the service, so sockets and pushes receive the message too. */
export function createMessage(
  context: ServerContext,
  sender: Rider,
  threadId: string,
  content: Partial<NewMessage> = { body: 'Ride on Sunday?' },
): Promise<Message> {
  return sendMessage(
    context,
    { threadId, userId: sender.id },
    { id: randomUUID(), body: '', ...content },
  );
}
