import { getNotificationDefinition } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { Condition } from '../visibility/visibilityConditions';
import {
  insertNotifications,
  isRecipient,
  restoreNotifications,
  type NotificationKey,
} from './notificationQueries';
import { selectPushJob, type PendingPush } from './pushJobs';
import { buildPushDevicesQuery } from './pushTokenQueries';

const MAX_DETAIL_LENGTH = 140;

export interface NotificationEvent extends Omit<NotificationKey, 'sourceId'> {
  /** A comment or message id, or an achievement code. Defaults to `refId`. */
  sourceId?: string;
  /**
   * Riders who may see the content. The actor, inactive riders, those with a block in either
   * direction and those who turned the type off are left out here.
   */
  recipientIds: readonly string[];
  /** A second line, such as a comment's text or an offer's amount. It is shortened here. */
  detail?: string;
}

function shortenDetail(detail: string): string {
  const characters = Array.from(detail.replace(/\s+/g, ' ').trim());
  if (characters.length <= MAX_DETAIL_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_DETAIL_LENGTH - 1).join('')}…`;
}

async function enqueuePushJob(
  { jobs }: ServerContext,
  transaction: Knex,
  push: Omit<PendingPush, 'sessionIds'>,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const sessionIds = await buildPushDevicesQuery(transaction, push.key)
    .whereRaw('users.id = any(?)', [[...userIds]])
    .pluck<string[]>('sessions.id');
  if (sessionIds.length > 0)
    await jobs.enqueue(transaction, selectPushJob(push.key), { ...push, sessionIds });
}

/** Stores a notification for each recipient and enqueues its push. A repeated event does nothing. */
export async function notifyRiders(
  context: ServerContext,
  transaction: Knex,
  { type, actorId, refId, sourceId = refId, recipientIds, detail: text = '' }: NotificationEvent,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const { preference, requiresAnswer } = getNotificationDefinition(type);
  const userIds = await transaction('users')
    .whereRaw('users.id = any(?)', [[...recipientIds]])
    .where(isRecipient(actorId, requiresAnswer ? null : preference))
    .orderBy('id')
    .pluck<string[]>('id');
  if (userIds.length === 0) return;

  const key = { type, actorId, refId, sourceId };
  const detail = shortenDetail(text);
  const createdAt = context.clock.now();
  const newUserIds = await insertNotifications(transaction, { ...key, detail, createdAt }, userIds);
  const restoredUserIds =
    newUserIds.length < userIds.length
      ? await restoreNotifications(transaction, key, detail, userIds)
      : [];
  await enqueuePushJob(context, transaction, { key, detail, isStored: true }, newUserIds);
  context.realtime.publish(transaction, [...newUserIds, ...restoredUserIds], {
    type: 'notification',
  });
}

/**
 * Enqueues a push and stores nothing, as for a chat message. The push of a repeated event replaces
 * the first one on the phone.
 */
export async function pushToRiders(
  context: ServerContext,
  transaction: Knex,
  { type, actorId, refId, sourceId = refId, recipientIds, detail = '' }: NotificationEvent,
): Promise<void> {
  const key = { type, actorId, refId, sourceId };
  const push = { key, detail: shortenDetail(detail), isStored: false };
  await enqueuePushJob(context, transaction, push, recipientIds);
}

/**
 * Removes the notifications that match `filter`, and their unsent pushes. Call it when an action is
 * undone, and when content is deleted or hidden: `{ refId: postId }` matches all of a post's.
 * The rows stay for a day, so that liking and unliking repeatedly pushes only once.
 */
export function withdrawNotifications(
  context: ServerContext,
  transaction: Knex,
  filter: Pick<NotificationKey, 'refId'> & Partial<NotificationKey & { userId: string }>,
): Promise<void> {
  return withdrawNotificationsWhere(context, transaction, (query) => query.where(filter));
}

export async function withdrawNotificationsWhere(
  { realtime }: ServerContext,
  transaction: Knex,
  condition: Condition,
): Promise<void> {
  const rows = await transaction('notifications')
    .where({ withdrawn: false })
    .where(condition)
    .update({ withdrawn: true, detail: '' })
    .returning<{ userId: string }[]>('userId');
  const userIds = new Set(rows.map(({ userId }) => userId));
  realtime.publish(transaction, [...userIds], { type: 'notification' });
}
