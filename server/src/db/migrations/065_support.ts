import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('support_requests', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.text('topic').notNullable();
    table.text('message').notNullable();
    table.text('clientDescription').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.dropTable('support_requests');
}
