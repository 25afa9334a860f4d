import {
  getReadBy,
  type ListedMessage,
  type Message,
  type Page,
  type PageQuery,
  type ReadReceipt,
  type ThreadSync,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import type { Viewer } from '../auth/sessionQueries';
import {
  advanceReadSequence,
  assertCanSend,
  getMembership,
  getReadReceipts,
  getThreadRevision,
  getUserIds,
  listRecipients,
  type MemberKey,
} from './memberQueries';
import { fetchMessagePage, listChangedMessages, listRemovedMessageIds } from './messageQueries';
import { getThread } from './threadQueries';

const LATEST_MESSAGE_COUNT = 30;
/** A client that has missed more changes gets the newest page, and pages back from there. */
const MAX_CHANGE_COUNT = 100;

function addReadBy(messages: Message[], readReceipts: ReadReceipt[]): ListedMessage[] {
  return messages.map((message) => ({ readBy: getReadBy(message, readReceipts), ...message }));
}

export async function syncThread(
  context: ServerContext,
  viewer: MemberKey,
  afterRevision: number | undefined,
): Promise<ThreadSync> {
  const { db } = context;
  // The revision is read first, so the messages include at least every change up to it.
  const { revision, sendRestriction } = await getMembership(db, viewer);
  const thread = await getThread(context, viewer);
  const readReceipts = await getReadReceipts(db, viewer);
  const state = { thread, revision, sendRestriction, readReceipts };

  const canCatchUp =
    afterRevision !== undefined &&
    afterRevision <= revision &&
    revision - afterRevision <= MAX_CHANGE_COUNT;
  if (canCatchUp) {
    const changedMessages = await listChangedMessages(context, viewer, afterRevision);
    const messages = addReadBy(changedMessages, readReceipts);
    const removedMessageIds = await listRemovedMessageIds(db, viewer, afterRevision);
    return { ...state, scope: 'changes', messages, removedMessageIds, nextCursor: null };
  }
  const { items, nextCursor } = await fetchMessagePage(context, viewer, {
    limit: LATEST_MESSAGE_COUNT,
  });
  const messages = addReadBy(items, readReceipts);
  return { ...state, scope: 'latest', messages, removedMessageIds: [], nextCursor };
}

export async function listMessages(
  context: ServerContext,
  viewer: MemberKey,
  pageQuery: PageQuery,
): Promise<Page<ListedMessage>> {
  // This is also the membership check.
  const readReceipts = await getReadReceipts(context.db, viewer);
  const { items, nextCursor } = await fetchMessagePage(context, viewer, pageQuery);
  return { items: addReadBy(items, readReceipts), nextCursor };
}

export async function markThreadRead(
  { db, realtime }: ServerContext,
  reader: MemberKey,
  requestedSequence: number,
): Promise<void> {
  const revision = await getThreadRevision(db, reader);
  const sequence = Math.min(requestedSequence, revision);
  if (!(await advanceReadSequence(db, reader, sequence))) return;
  const userIds = getUserIds(await listRecipients(db, reader));
  realtime.publish(db, userIds, { type: 'read', ...reader, sequence });
}

export async function publishTyping(
  { db, realtime }: ServerContext,
  viewer: Viewer,
  threadId: string,
): Promise<void> {
  const member = { threadId, userId: viewer.id };
  assertCanSend(await getMembership(db, member));
  const userIds = getUserIds(await listRecipients(db, member)).filter((id) => id !== viewer.id);
  realtime.publish(db, userIds, { type: 'typing', ...member, username: viewer.username ?? '' });
}
