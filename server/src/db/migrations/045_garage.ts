import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoColumn } from './photoColumns';

function addServiceColumns(table: Knex.TableBuilder): void {
  addOwnerReference(table, 'motorcycleId', 'motorcycles');
  table.uuid('id').notNullable();
  table.enum('kind', ['oil', 'chain', 'tyres', 'road_tax', 'other']).notNullable();
  table.text('description').notNullable();
  table.date('date').notNullable();
  table.integer('odometerKm').notNullable();
  // With the motorcycle in the key, an upsert cannot reach another rider's row.
  table.primary(['motorcycleId', 'id']);
}

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('motorcycles', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.text('make').notNullable();
    table.text('model').notNullable();
    table.integer('year').notNullable();
    table.integer('odometerReadingKm').notNullable().defaultTo(0);
    addTimestamp(table, 'odometerReadAt').notNullable().defaultTo('-infinity');
    addTimestamp(table, 'createdAt').notNullable();
  });
  await addPhotoColumn(db, 'motorcycles', 'photo');

  await db.schema.createTable('service_entries', (table) => {
    addServiceColumns(table);
    table.bigint('costMinor');
    table.text('currency').notNullable();
    table.index(['motorcycleId', 'date', 'id']);
  });

  await db.schema.createTable('service_reminders', (table) => {
    addServiceColumns(table);
    table.integer('intervalKm');
    table.integer('intervalMonths');
  });

  // No foreign key, because a ride can upload before a motorcycle that was also added offline.
  await db.schema.alterTable('rides', (table) => {
    table.uuid('motorcycleId');
    table.index(['motorcycleId', 'endedAt'], 'rides_motorcycle_index', {
      predicate: db.whereNotNull('motorcycleId'),
    });
  });
}

export async function down(db: Knex): Promise<void> {
  await db.schema.alterTable('rides', (table) => table.dropColumn('motorcycleId'));
  await db.raw('drop table service_reminders, service_entries, motorcycles');
}
