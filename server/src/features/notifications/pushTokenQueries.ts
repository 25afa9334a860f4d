import { getNotificationDefinition, type PushDevice } from '@kelok/core';
import type { Knex } from 'knex';

import { isRecipient, type NotificationKey } from './notificationQueries';

/** Joins `push_tokens`, `sessions` and `users` for the riders who accept a push of the event. */
export function buildPushDevicesQuery(
  db: Knex,
  { type, actorId }: NotificationKey,
): Knex.QueryBuilder {
  return db('push_tokens')
    .join('sessions', 'sessions.id', 'push_tokens.sessionId')
    .join('users', 'users.id', 'sessions.userId')
    .where(isRecipient(actorId, getNotificationDefinition(type).preference));
}

/** A token moves to the session that registered it last, so a phone serves one account. */
export async function replacePushToken(
  db: Knex,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  await db('push_tokens')
    .insert({ ...device, sessionId })
    .onConflict('token')
    .merge();
  await db('push_tokens').where({ sessionId }).whereNot({ token: device.token }).delete();
}

export async function deletePushTokens(db: Knex, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await db('push_tokens').whereIn('token', tokens).delete();
}
