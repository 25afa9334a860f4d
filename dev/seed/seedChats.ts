import type { NewMessage } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { setThreadMuted } from '@kelok/server/features/chat/memberQueries';
import { answerOffer } from '@kelok/server/features/chat/offerService';
import { markThreadRead } from '@kelok/server/features/chat/threadService';

import { createPastContext } from './createPastContext';
import type { TestListing } from './factories/listings';
import { createSeedPhoto } from './factories/photos';
import { createDirectThread, createListingThread, createMessage } from './factories/threads';
import type { TestUser } from './factories/users';
import { SAMPLE_CHATS, type SampleChat, type SampleContent } from './sampleChats';
import type { SeededRiders } from './seedRiders';

async function createContent(
  context: ServerContext,
  sender: TestUser,
  content: SampleContent,
): Promise<Partial<NewMessage>> {
  if (typeof content === 'string') return { body: content };
  if ('amountMinor' in content)
    return { offer: { amountMinor: content.amountMinor, currency: 'VND' } };
  return { photoId: (await createSeedPhoto(context, sender, content.picture)).id };
}

async function createThread(
  context: ServerContext,
  self: TestUser,
  peer: TestUser,
  title: string | undefined,
): Promise<string> {
  if (!title) return createDirectThread(context, self, peer);
  const listing = await context
    .db('listings')
    .where({ title })
    .whereIn('sellerId', [self.id, peer.id])
    .first<TestListing>();
  return createListingThread(context, listing.sellerId === self.id ? peer : self, listing);
}

async function seedChat(
  context: ServerContext,
  self: TestUser,
  peer: TestUser,
  chat: SampleChat,
): Promise<void> {
  const { messages, unreadCount = 0, isMuted = false } = chat;
  const threadId = await createThread(context, self, peer, chat.listingTitle);
  await setThreadMuted(context.db, { threadId, userId: self.id }, isMuted);

  for (const [index, [ageMinutes, senderRole, content]] of messages.entries()) {
    const [sender, recipient] = senderRole === 'self' ? [self, peer] : [peer, self];
    const pastContext = createPastContext(context, ageMinutes / 60);
    const message = await createMessage(
      pastContext,
      sender,
      threadId,
      await createContent(context, sender, content),
    );
    if (index < messages.length - unreadCount) {
      await markThreadRead(context, { threadId, userId: recipient.id }, message.sequence);
    }
    if (typeof content === 'object' && 'answer' in content && content.answer) {
      await answerOffer(pastContext, recipient.id, message.id, content.answer);
    }
  }
}

export async function seedChats(context: ServerContext, riders: SeededRiders): Promise<void> {
  for (const chat of SAMPLE_CHATS)
    await seedChat(context, riders.an_tren_deo, riders[chat.peer], chat);
}
