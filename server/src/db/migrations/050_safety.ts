import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('emergency_contacts', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users');
    table.text('name').notNullable();
    table.text('phoneE164').notNullable();
    table.text('language').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.unique(['userId', 'phoneE164']);
  });

  await db.schema.createTable('safety_alerts', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users');
    table.text('kind').notNullable();
    table.boolean('test').notNullable();
    table.double('lat');
    table.double('lng');
    addTimestamp(table, 'locatedAt');
    table.integer('utcOffsetMinutes').notNullable();
    table.enum('state', ['counting', 'cancelled', 'sending', 'sent', 'failed']).notNullable();
    table.enum('failureReason', ['no_contacts', 'daily_limit']);
    addTimestamp(table, 'createdAt').notNullable();
    addTimestamp(table, 'dueAt').notNullable();
    addTimestamp(table, 'dispatchedAt');
    addTimestamp(table, 'resolvedAt');
    table.index(['userId', 'createdAt', 'id']);
    table.index('dueAt', undefined, { predicate: db.whereRaw("state = 'counting'") });
  });

  // The recipient is copied, so that editing a contact changes neither a retry nor the history.
  await db.schema.createTable('alert_messages', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'alertId', 'safety_alerts');
    table.text('name').notNullable();
    table.text('phoneE164').notNullable();
    table.text('language').notNullable();
    table.enum('purpose', ['alert', 'link', 'position', 'resolution']).notNullable();
    table
      .enum('state', ['pending', 'queued', 'sent', 'delivered', 'failed'])
      .notNullable()
      .defaultTo('pending');
    table.integer('attemptCount').notNullable().defaultTo(0);
    addTimestamp(table, 'nextAttemptAt');
    addTimestamp(table, 'leasedUntil');
    table.unique(['alertId', 'phoneE164', 'purpose']);
    table.index('nextAttemptAt', undefined, { predicate: db.whereNotNull('nextAttemptAt') });
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table alert_messages, safety_alerts, emergency_contacts');
}
