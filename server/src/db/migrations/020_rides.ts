import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('rides', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users');
    table.text('title').notNullable();
    addTimestamp(table, 'startedAt').notNullable();
    addTimestamp(table, 'endedAt').notNullable();
    table.double('distanceM').notNullable();
    table.integer('movingTimeS').notNullable();
    table.double('maxSpeedKmh').notNullable();
    table.double('avgSpeedKmh').notNullable();
    table.double('elevGainM');
    table.enum('difficulty', ['easy', 'moderate', 'hard']).notNullable();
    table.enum('terrain', ['paved', 'mixed', 'offroad']).notNullable();
    table.enum('visibility', ['private', 'followers', 'public']).notNullable();
    table.specificType('outline', 'text[]').notNullable();
    table.double('startLat');
    table.double('startLng');
    table.index(['userId', 'startedAt', 'id']);
  });

  // A table of its own keeps the rows that lists scan small.
  await db.schema.createTable('ride_tracks', (table) => {
    addOwnerReference(table, 'rideId', 'rides').primary();
    table.text('polyline').notNullable();
    table.specificType('segmentStartIndexes', 'integer[]').notNullable();
    table.specificType('elevationsM', 'integer[]').notNullable();
    table.specificType('timeOffsetsS', 'integer[]').notNullable();
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table ride_tracks, rides');
}
