import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('users', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    // `<provider>:<subject>`, for example `email:sari@example.com`.
    table.text('authId').notNullable().unique();
    table.text('email').notNullable();
    table.text('passwordHash');
    table.text('username').unique({ indexName: 'users_username_unique' });
    addTimestamp(table, 'usernameChangedAt');
    table.date('birthDate').notNullable();
    table.text('bio').notNullable().defaultTo('');
    table.text('locationText').notNullable().defaultTo('');
    table.text('language').notNullable();
    table.enum('role', ['rider', 'moderator']).notNullable().defaultTo('rider');
    table
      .enum('status', ['active', 'warned', 'suspended', 'banned'])
      .notNullable()
      .defaultTo('active');
    addTimestamp(table, 'suspendedUntil');
    addTimestamp(table, 'legalAcceptedAt').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
  });

  await db.schema.createTable('sessions', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'userId', 'users').index();
    table.binary('tokenHash').notNullable().unique();
    addTimestamp(table, 'createdAt').notNullable();
  });

  await db.schema.createTable('email_challenges', (table) => {
    table.uuid('id').primary();
    table.enum('purpose', ['sign_up', 'password_reset']).notNullable();
    table.text('email').notNullable().index();
    table.jsonb('signUp');
    table.binary('codeHash');
    table.integer('attemptCount').notNullable().defaultTo(0);
    addTimestamp(table, 'expiresAt').notNullable().index();
  });

  // rate-limiter-flexible inserts by position, so the column order is fixed.
  await db.schema.createTable('rate_limits', (table) => {
    table.string('key', 255).primary();
    table.integer('points').notNullable().defaultTo(0);
    table.bigint('expire');
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table rate_limits, email_challenges, sessions, users');
}
