import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  // A case groups the reports on one target. It stays in the queue when its reporters delete their
  // accounts, so content cannot remain hidden with nothing left to review.
  await db.schema.createTable('report_cases', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.enum('targetType', ['post', 'comment', 'user', 'listing', 'message']).notNullable();
    table.uuid('targetId').notNullable().index();
    addOwnerReference(table, 'authorId', 'users').index();
    table.enum('state', ['open', 'actioned', 'dismissed']).notNullable().defaultTo('open');
    table.jsonb('snapshots').notNullable().defaultTo('[]');
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['createdAt', 'id'], 'report_cases_queue_index', {
      predicate: db.whereRaw("state = 'open'"),
    });
  });

  await db.schema.createTable('reports', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'caseId', 'report_cases');
    addOwnerReference(table, 'reporterId', 'users').index();
    table.text('reason').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.unique(['caseId', 'reporterId']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table reports, report_cases');
}
