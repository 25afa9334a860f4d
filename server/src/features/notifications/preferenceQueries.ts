import type { NotificationPreferences } from '@kelok/core';
import type { Knex } from 'knex';

export async function getPreferences(db: Knex, userId: string): Promise<NotificationPreferences> {
  const { notifPrefs } = await db('users')
    .where({ id: userId })
    .first<{ notifPrefs: NotificationPreferences }>('notifPrefs');
  return notifPrefs;
}

export async function updatePreferences(
  db: Knex,
  userId: string,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  await db('users')
    .where({ id: userId })
    .update({ notifPrefs: db.raw('"notifPrefs" || ?::jsonb', [JSON.stringify(changes)]) });
  return getPreferences(db, userId);
}
