import { getReadBy, type Conversation, type Message } from '@kelok/core';
import { isSameDay } from 'date-fns/isSameDay';

import type { OutboxEntry } from '@/lib/outbox/outboxEntry';

import type { OutgoingMessage } from './chatOperations';

/** A longer pause between two messages of one sender starts a new run, with a time of its own. */
const MAX_RUN_GAP_MS = 5 * 60_000;

/** The time and ticks are a row of their own, so a new message or a receipt re-renders no bubble. */
export type TimelineRow = { key: string } & (
  | { type: 'day'; timestamp: string }
  | { type: 'message'; message: Message; showsSender: boolean }
  | { type: 'time'; timestamp: string; isOwn: boolean; isRead: boolean }
  | { type: 'unsent'; entry: OutboxEntry<OutgoingMessage> }
);

/** Returns the rows newest first. `unsentEntries` are the thread's, oldest first. */
export function buildTimeline(
  { thread, messages, readReceipts }: Conversation,
  unsentEntries: readonly OutboxEntry<OutgoingMessage>[],
  accountId: string,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousTimestamp: string | undefined;

  function addDayRow(messageId: string, timestamp: string): void {
    if (!previousTimestamp || !isSameDay(previousTimestamp, timestamp)) {
      rows.push({ type: 'day', key: `day-${messageId}`, timestamp });
    }
    previousTimestamp = timestamp;
  }

  function isReadByOthers(message: Message): boolean {
    return message.senderId === accountId && getReadBy(message, readReceipts).length > 0;
  }

  function isSameRun(older: Message | undefined, newer: Message | undefined): boolean {
    if (!older || !newer) return false;
    return (
      older.senderId === newer.senderId &&
      isReadByOthers(older) === isReadByOthers(newer) &&
      isSameDay(older.sentAt, newer.sentAt) &&
      Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= MAX_RUN_GAP_MS
    );
  }

  const oldestFirst = [...messages].reverse();
  for (const [index, message] of oldestFirst.entries()) {
    const { id, sentAt: timestamp } = message;
    const isOwn = message.senderId === accountId;
    const showsSender =
      thread.kind === 'group' && !isOwn && !isSameRun(oldestFirst[index - 1], message);
    addDayRow(id, timestamp);
    rows.push({ type: 'message', key: id, message, showsSender });
    if (!isSameRun(message, oldestFirst[index + 1])) {
      rows.push({
        type: 'time',
        key: `time-${id}`,
        timestamp,
        isOwn,
        isRead: isReadByOthers(message),
      });
    }
  }
  for (const entry of unsentEntries) {
    const { id, writtenAt } = entry.payload;
    // The socket can deliver a message before the reply to its request does.
    if (messages.some((message) => message.id === id)) continue;
    if (!previousTimestamp || writtenAt > previousTimestamp) addDayRow(id, writtenAt);
    rows.push({ type: 'unsent', key: id, entry });
  }
  return rows.reverse();
}
