import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('apple_nonces', (table) => {
    table.text('nonceHash').primary();
    addTimestamp(table, 'expiresAt').notNullable().index();
  });

  await db.schema.createTable('apple_tokens', (table) => {
    addOwnerReference(table, 'userId', 'users');
    table.text('clientId').notNullable();
    table.text('encryptedToken').notNullable();
    table.primary(['userId', 'clientId']);
  });

  await db.raw('create index users_email_index on users (email)');
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop index users_email_index');
  await db.raw('drop table apple_tokens, apple_nonces');
}
