import {
  MAX_UNREAD_NOTIFICATION_COUNT,
  type NotificationPreference,
  type NotificationType,
} from '@kelok/core';
import type { Knex } from 'knex';

import { isActiveRider, isVisibleRider, type Condition } from '../visibility/visibilityConditions';

/** A recipient gets one notification for each key. */
export interface NotificationKey {
  type: NotificationType;
  /** The rider who caused it, or null when none did, as for an achievement. */
  actorId: string | null;
  /** The id in the path that the type opens: a post's, a rider's or a thread's. */
  refId: string;
  /** Separates events that agree in the rest: a comment or message id, an achievement code. */
  sourceId: string;
}

/** The row of `users` may hear from `actorId`, and has `preference` on unless that is null. */
export function isRecipient(
  actorId: string | null,
  preference: NotificationPreference | null,
): Condition {
  return (query) => {
    if (actorId) query.whereNot('users.id', actorId).where(isVisibleRider(actorId, 'users.id'));
    else query.where(isActiveRider('users.id'));
    if (preference) query.whereRaw('(users."notifPrefs" -> ?)::boolean', [preference]);
  };
}

/** Returns the ids of the recipients who had no notification of `event` yet. */
export async function insertNotifications(
  db: Knex,
  event: NotificationKey & { detail: string; createdAt: Date },
  userIds: string[],
): Promise<string[]> {
  // One array parameter, because a large group would exceed the limit on bound values.
  const { rows } = await db.raw<{ rows: { userId: string }[] }>(
    `insert into notifications ("userId", type, "actorId", "refId", "sourceId", detail, "createdAt")
     select id, :type, :actorId, :refId, :sourceId, :detail, :createdAt
     from unnest(cast(:userIds as uuid[])) as id
     on conflict do nothing
     returning "userId"`,
    { ...event, userIds },
  );
  return rows.map(({ userId }) => userId);
}

/** Returns those of `userIds` whose notification had been withdrawn. */
export async function restoreNotifications(
  db: Knex,
  key: NotificationKey,
  detail: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await db('notifications')
    .where({ ...key, withdrawn: true })
    .whereRaw('"userId" = any(?)', [userIds])
    .update({ withdrawn: false, detail })
    .returning<{ userId: string }[]>('userId');
  return rows.map(({ userId }) => userId);
}

export function buildVisibleNotificationsQuery(db: Knex, userId: string): Knex.QueryBuilder {
  return db('notifications')
    .where({ userId, withdrawn: false })
    .where(isVisibleRider(userId, 'notifications.actorId'));
}

export async function countUnreadNotifications(
  db: Knex,
  userId: string,
): Promise<{ unreadCount: number }> {
  const unread = buildVisibleNotificationsQuery(db, userId)
    .whereRaw('not read')
    .limit(MAX_UNREAD_NOTIFICATION_COUNT)
    .select('id');
  return db(unread.as('unread')).first<{ unreadCount: number }>(
    db.raw('count(*)::int as "unreadCount"'),
  );
}

export async function markNotificationsRead(
  db: Knex,
  userId: string,
  until: string,
): Promise<void> {
  await db('notifications')
    .where({ userId })
    .whereRaw('not read')
    .where('createdAt', '<=', until)
    .update({ read: true });
}
