import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoColumn } from './photoColumns';

const DEFAULT_PRIVACY = {
  ridesVisibility: 'public',
  messagesFrom: 'everyone',
  approveFollowers: false,
};

export async function up(db: Knex): Promise<void> {
  await db.schema.alterTable('users', (table) => {
    table.jsonb('privacy').notNullable().defaultTo(JSON.stringify(DEFAULT_PRIVACY));
    addTimestamp(table, 'deletedAt');
    table.index('createdAt');
  });
  await addPhotoColumn(db, 'users', 'avatar');
  await db.raw(`
    create extension if not exists pg_trgm;
    create index users_username_prefix_index on users (username collate "C");
    create index users_username_trigram_index on users using gin (username gin_trgm_ops);
    create index users_inactive_index on users (id)
      where status = 'banned' or "deletedAt" is not null or username is null;
  `);

  // Requests have their own table, so that no query can mistake one for a follow.
  for (const tableName of ['follows', 'follow_requests']) {
    await db.schema.createTable(tableName, (table) => {
      addOwnerReference(table, 'followerId', 'users');
      addOwnerReference(table, 'followeeId', 'users');
      addTimestamp(table, 'createdAt').notNullable();
      table.primary(['followerId', 'followeeId']);
      table.index(['followeeId', 'createdAt', 'followerId']);
      table.check('"followerId" <> "followeeId"');
    });
  }
  await db.schema.alterTable('follows', (table) => {
    table.index(['followerId', 'createdAt', 'followeeId']);
    table.index('createdAt');
  });

  await db.schema.createTable('blocks', (table) => {
    addOwnerReference(table, 'blockerId', 'users');
    addOwnerReference(table, 'blockedId', 'users');
    addTimestamp(table, 'createdAt').notNullable();
    table.primary(['blockerId', 'blockedId']);
    table.index(['blockedId', 'blockerId']);
    table.check('"blockerId" <> "blockedId"');
  });

  await db.schema.createTable('achievements', (table) => {
    addOwnerReference(table, 'userId', 'users');
    table.text('code').notNullable();
    addTimestamp(table, 'earnedAt').notNullable();
    table.primary(['userId', 'code']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    drop table achievements, blocks, follow_requests, follows;
    drop index users_username_prefix_index, users_username_trigram_index, users_inactive_index;
    alter table users drop avatar cascade, drop privacy, drop "deletedAt";
  `);
}
