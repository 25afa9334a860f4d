import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('events', (table) => {
    const isOpen = db.whereRaw("state in ('planned', 'live')");
    table.uuid('id').primary();
    addOwnerReference(table, 'groupId', 'groups');
    table.text('title').notNullable();
    addTimestamp(table, 'startsAt').notNullable();
    table.double('meetLat').notNullable();
    table.double('meetLng').notNullable();
    table.text('meetText').notNullable();
    table.boolean('isGroupRide').notNullable();
    table.enum('state', ['planned', 'live', 'ended', 'cancelled']).notNullable();
    addTimestamp(table, 'remindAt');
    addTimestamp(table, 'startedAt');
    addTimestamp(table, 'endsAt').notNullable();
    table.index(['groupId', 'startsAt', 'id']);
    table.index(['groupId', 'startsAt', 'id'], 'events_upcoming_index', { predicate: isOpen });
    table.index('endsAt', undefined, { predicate: isOpen });
    table.index('remindAt', undefined, { predicate: db.whereNotNull('remindAt') });
  });

  await db.schema.createTable('participants', (table) => {
    addOwnerReference(table, 'eventId', 'events');
    addOwnerReference(table, 'userId', 'users').index();
    addTimestamp(table, 'joinedAt').notNullable();
    table.boolean('isSharing').notNullable().defaultTo(false);
    table.enum('precision', ['exact', 'meeting_point', 'hidden']).notNullable().defaultTo('exact');
    table.double('lastLat');
    table.double('lastLng');
    addTimestamp(table, 'lastSeenAt');
    // The `create_earth_point` of the last position, even inside a zone. It is sent to nobody.
    table.specificType('reportedPoint', 'cube');
    // Where and since when the rider has stayed.
    table.double('stopLat');
    table.double('stopLng');
    addTimestamp(table, 'stoppedAt');
    table.enum('signal', ['fuel', 'break', 'breakdown']);
    addTimestamp(table, 'signalledAt');
    table.primary(['eventId', 'userId']);
  });
  // Free space in each page lets a position be updated without touching an index.
  await db.raw('alter table participants set (fillfactor = 70)');

  await db.schema.alterTable('rides', (table) => {
    table.uuid('groupRideId').references('id').inTable('events').onDelete('set null');
    table.index('groupRideId', undefined, { predicate: db.whereNotNull('groupRideId') });
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('alter table rides drop "groupRideId"; drop table participants, events');
}
