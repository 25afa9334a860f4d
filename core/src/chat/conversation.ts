import type { Page } from '../contract';
import type { ConversationEvent } from './chatEvents';
import type { Message, ReadReceipt, ThreadSync } from './chatSchemas';

/** A client's copy of a thread. It has every change up to `revision`, and possibly later ones. */
export interface Conversation extends Omit<ThreadSync, 'scope' | 'messages' | 'removedMessageIds'> {
  /** Newest first. A fetched `readBy` goes out of date, so a client uses `getReadBy`. */
  messages: Message[];
}

/** Keeps the later revision of each message, and the stored object when they are equal. */
function mergeMessages(stored: readonly Message[], received: readonly Message[]): Message[] {
  const messagesById = new Map(stored.map((message) => [message.id, message]));
  for (const message of received) {
    const storedRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision > storedRevision) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}

/** Leaves out a change to a message on a page that is not loaded, which would hide the gap. */
function applyChanges(
  { messages, nextCursor }: Conversation,
  changedMessages: readonly Message[],
  removedIds: readonly string[],
): Message[] {
  const oldestSequence = nextCursor === null ? 0 : (messages.at(-1)?.sequence ?? 0);
  const loadedChanges = changedMessages.filter(({ sequence }) => sequence >= oldestSequence);
  return mergeMessages(messages, loadedChanges).filter(({ id }) => !removedIds.includes(id));
}

export function applyThreadSync(
  stored: Conversation | undefined,
  { scope, removedMessageIds, ...received }: ThreadSync,
): Conversation {
  if (!stored || scope === 'latest') return received;
  const messages = applyChanges(stored, received.messages, removedMessageIds);
  return { ...received, messages, nextCursor: stored.nextCursor };
}

export function appendOlderMessages(conversation: Conversation, page: Page<Message>): Conversation {
  const messages = mergeMessages(conversation.messages, page.items);
  return { ...conversation, messages, nextCursor: page.nextCursor };
}

export function getReadSequence(readReceipts: readonly ReadReceipt[], userId: string): number {
  return readReceipts.find((receipt) => receipt.userId === userId)?.sequence ?? 0;
}

/** Returns the ids of the members other than its sender who have read `message`. */
export function getReadBy(message: Message, readReceipts: readonly ReadReceipt[]): string[] {
  return readReceipts
    .filter(({ userId, sequence }) => userId !== message.senderId && sequence >= message.sequence)
    .map(({ userId }) => userId);
}

function getEventRevision(event: ConversationEvent): number {
  if (event.type === 'read') return 0;
  return event.type === 'message_removed' ? event.revision : event.message.revision;
}

/** True when changes lie between the conversation's revision and that of `event`. */
export function hasRevisionGap(conversation: Conversation, event: ConversationEvent): boolean {
  return getEventRevision(event) > conversation.revision + 1;
}

/** Accepts events in any order, and repeated. The revision does not advance across a gap. */
export function applyConversationEvent(
  conversation: Conversation,
  event: ConversationEvent,
): Conversation {
  if (event.type === 'read') {
    const { userId, sequence } = event;
    if (sequence <= getReadSequence(conversation.readReceipts, userId)) return conversation;
    const otherReceipts = conversation.readReceipts.filter((other) => other.userId !== userId);
    return { ...conversation, readReceipts: [...otherReceipts, { userId, sequence }] };
  }

  const revision = getEventRevision(event);
  if (revision <= conversation.revision) return conversation;
  return {
    ...conversation,
    revision: hasRevisionGap(conversation, event) ? conversation.revision : revision,
    messages:
      event.type === 'message_removed'
        ? applyChanges(conversation, [], [event.messageId])
        : applyChanges(conversation, [event.message], []),
  };
}
