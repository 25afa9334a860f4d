import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoListColumn } from './photoColumns';

export async function up(db: Knex): Promise<void> {
  // A case groups the reports on one target. It stays in the queue when its reporters delete their
  // accounts, so content cannot remain hidden with nothing left to review.
  await db.schema.createTable('report_cases', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table
      .enum('targetType', ['post', 'comment', 'user', 'listing', 'message', 'group'])
      .notNullable();
    table.uuid('targetId').notNullable().index();
    addOwnerReference(table, 'authorId', 'users').index();
    table.enum('state', ['open', 'actioned', 'dismissed']).notNullable().defaultTo('open');
    table.jsonb('snapshots').notNullable().defaultTo('[]');
    table.boolean('isAutoHidden').notNullable().defaultTo(false);
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['createdAt', 'id'], 'report_cases_queue_index', {
      predicate: db.whereRaw("state = 'open'"),
    });
  });
  // Keeps the photos of the snapshots from being purged after their author deletes the content.
  await addPhotoListColumn(db, 'report_cases', 'photos');

  await db.schema.createTable('reports', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'caseId', 'report_cases');
    addOwnerReference(table, 'reporterId', 'users').index();
    table.text('reason').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.unique(['caseId', 'reporterId']);
  });

  await db.schema.createTable('moderation_actions', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'caseId', 'report_cases').index();
    addOwnerReference(table, 'userId', 'users').index();
    table.enum('type', ['dismiss', 'warn', 'suspend', 'ban']).notNullable();
    table.text('reason');
    addTimestamp(table, 'expiresAt');
    table.boolean('isAcknowledged').notNullable().defaultTo(false);
    addTimestamp(table, 'createdAt').notNullable();
    addTimestamp(table, 'liftedAt');
    // A sanction outlives the account of its moderator.
    for (const name of ['moderatorId', 'liftedById']) {
      table.uuid(name).index().references('id').inTable('users').onDelete('set null');
    }
    table.index(['createdAt', 'id']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table moderation_actions, reports, report_cases');
}
