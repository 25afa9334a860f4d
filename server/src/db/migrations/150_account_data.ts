import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('data_exports', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.enum('state', ['preparing', 'ready', 'failed']).notNullable();
    table.bigint('byteCount').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    addTimestamp(table, 'expiresAt').notNullable().index();
  });

  // Names no rider. It tells a phone that was offline during a deletion to erase its copy.
  await db.schema.createTable('deleted_account_tokens', (table) => {
    table.binary('tokenHash').primary();
    addTimestamp(table, 'deletedAt').notNullable().index();
  });

  // Keyed hashes of the address and the sign-in id of each banned account that was deleted.
  await db.schema.createTable('banned_identities', (table) => {
    table.binary('hash').primary();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table banned_identities, deleted_account_tokens, data_exports');
}
