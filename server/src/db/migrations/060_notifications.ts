import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

const DEFAULT_PREFERENCES = {
  likes: true,
  comments: true,
  mentions: true,
  offers: true,
  groupInvites: true,
  messages: true,
  emergency: true,
};

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('users', (table) => {
    table.jsonb('notifPrefs').notNullable().defaultTo(JSON.stringify(DEFAULT_PREFERENCES));
  });

  await db.schema.createTable('notifications', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'userId', 'users');
    addOwnerReference(table, 'actorId', 'users').nullable().index();
    table.text('type').notNullable();
    table.uuid('refId').notNullable();
    table.text('sourceId').notNullable();
    table.text('detail').notNullable();
    table.boolean('read').notNullable().defaultTo(false);
    table.boolean('withdrawn').notNullable().defaultTo(false);
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['userId', 'createdAt', 'id']);
    table.index(['userId', 'createdAt'], 'notifications_unread_index', {
      predicate: db.whereRaw('not read'),
    });
    table.index(['withdrawn', 'createdAt']);
  });
  await db.raw(`
    create unique index notifications_event_unique
    on notifications ("refId", "sourceId", "actorId", type, "userId") nulls not distinct
  `);

  // A token belongs to a session, so every way of revoking a session also ends its pushes.
  await db.schema.createTable('push_tokens', (table) => {
    table.text('token').primary();
    addOwnerReference(table, 'sessionId', 'sessions').index();
    table.enum('platform', ['ios', 'android']).notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table push_tokens, notifications');
  await db.schema.alterTable('users', (table) => table.dropColumn('notifPrefs'));
}
