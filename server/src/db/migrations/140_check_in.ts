import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('check_ins', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.enum('state', ['armed', 'arrived', 'cancelled']).notNullable();
    table.integer('revision').notNullable();
    addTimestamp(table, 'arriveBy').notNullable();
    table.integer('utcOffsetMinutes').notNullable();
    addTimestamp(table, 'dueAt').notNullable().index();
    table.uuid('alertId').index().references('id').inTable('safety_alerts').onDelete('set null');
  });

  await db.schema.createTable('tracking_links', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.binary('tokenHash').notNullable().unique();
    table.text('country');
    addTimestamp(table, 'createdAt').notNullable();
    addTimestamp(table, 'expiresAt').notNullable();
    addTimestamp(table, 'arrivedAt');
  });

  await db.schema.createTable('tracked_rides', (table) => {
    addOwnerReference(table, 'userId', 'users').primary();
    table.enum('rideState', ['riding', 'stopped', 'ended']).notNullable();
    table.integer('batteryPercent');
    table.jsonb('trail').notNullable();
    addTimestamp(table, 'reportedAt').notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table tracked_rides, tracking_links, check_ins');
}
