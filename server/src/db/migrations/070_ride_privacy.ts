import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

const ADDED_RIDE_COLUMNS = [
  'curvatureScore',
  'bendCount',
  'sharedStartedAt',
  'sharedEndedAt',
  'sharedDistanceM',
  'sharedMovingTimeS',
  'sharedAvgSpeedKmh',
  'sharedElevGainM',
  'sharedCurvatureScore',
  'sharedBendCount',
  'sharedOutline',
  'sharedStartLat',
  'sharedStartLng',
];
const BOUNDS_COLUMNS = ['south', 'west', 'north', 'east'];

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('privacy_zones', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'userId', 'users');
    table.text('name');
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.double('centerLat').notNullable();
    table.double('centerLng').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['userId', 'centerLat']);
  });

  // The shared columns sit beside `visibility`, so that Discover's index can leave out the rest.
  await db.schema.alterTable('rides', (table) => {
    table.integer('curvatureScore').notNullable();
    table.integer('bendCount').notNullable();
    addTimestamp(table, 'sharedStartedAt').notNullable();
    addTimestamp(table, 'sharedEndedAt').notNullable();
    table.double('sharedDistanceM').notNullable();
    table.integer('sharedMovingTimeS').notNullable();
    table.double('sharedAvgSpeedKmh').notNullable();
    table.double('sharedElevGainM');
    table.integer('sharedCurvatureScore').notNullable();
    table.integer('sharedBendCount').notNullable();
    table.specificType('sharedOutline', 'text[]').notNullable();
    table.double('sharedStartLat');
    table.double('sharedStartLng');
    table.index(['userId', 'sharedStartedAt', 'id']);
  });
  // With the filters' columns in the index, a search reads the rows of only the rides that match.
  await db.raw(`
    create index rides_discover_index on rides using gist (
      create_earth_point("sharedStartLat", "sharedStartLng"),
      difficulty, terrain, "sharedDistanceM", "sharedCurvatureScore"
    ) where visibility = 'public'
  `);

  await db.schema.createTableLike('shared_ride_tracks', 'ride_tracks', (table) => {
    table.foreign('rideId').references('id').inTable('rides').onDelete('cascade');
  });
  await db.schema.alterTable('ride_tracks', (table) => {
    for (const column of BOUNDS_COLUMNS) table.double(column);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table shared_ride_tracks, privacy_zones');
  await db.schema.alterTable('ride_tracks', (table) => table.dropColumns(...BOUNDS_COLUMNS));
  await db.schema.alterTable('rides', (table) => table.dropColumns(...ADDED_RIDE_COLUMNS));
}
