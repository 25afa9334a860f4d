import type { NotificationType } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { notifyRiders, withdrawNotificationsWhere } from '../notifications/notificationService';
import { isReadableGroup } from '../visibility/groupVisibility';

interface GroupNotification {
  type: NotificationType;
  groupId: string;
  actorId: string | null;
  recipientIds: string[];
}

/** Notifies with the group's name as the detail. */
export async function notifyAboutGroup(
  context: ServerContext,
  transaction: Knex,
  { groupId, ...event }: GroupNotification,
): Promise<void> {
  const [detail] = await transaction('groups').where({ id: groupId }).pluck<string[]>('name');
  await notifyRiders(context, transaction, { ...event, refId: groupId, detail });
}

/** Withdraws a rider's invitation, and their request to join from the admins' lists. */
export function withdrawPendingNotifications(
  context: ServerContext,
  transaction: Knex,
  { groupId, userId }: { groupId: string; userId: string },
): Promise<void> {
  return withdrawNotificationsWhere(context, transaction, (query) =>
    query
      .where({ refId: groupId, type: 'group_invite', userId })
      .orWhere({ refId: groupId, type: 'group_request', actorId: userId }),
  );
}

/** Withdraws the notifications that quote the group's posts from riders who can no longer read them. */
export function withdrawUnreadableNotifications(
  context: ServerContext,
  transaction: Knex,
  { groupId, ...recipient }: { groupId: string; userId?: string },
): Promise<void> {
  const readableGroup = transaction('groups')
    .where('groups.id', groupId)
    .where(isReadableGroup(transaction.ref('notifications.userId'), 'groups.id'));
  return withdrawNotificationsWhere(context, transaction, (query) =>
    query
      .where(recipient)
      .whereIn('refId', transaction('posts').where({ groupId }).select('id'))
      .whereNotExists(readableGroup),
  );
}

export function withdrawAllGroupNotifications(
  context: ServerContext,
  transaction: Knex,
  groupId: string,
): Promise<void> {
  const refIds = transaction.unionAll([
    transaction('groups').where({ id: groupId }).select('id'),
    transaction('posts').where({ groupId }).select('id'),
    transaction('events').where({ groupId }).select('id'),
  ]);
  return withdrawNotificationsWhere(context, transaction, (query) =>
    query.whereIn('refId', refIds),
  );
}
