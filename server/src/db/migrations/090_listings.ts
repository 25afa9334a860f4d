import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoListColumn } from './photoColumns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('listings', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'sellerId', 'users');
    table.text('title').notNullable();
    table.text('description').notNullable().defaultTo('');
    table.enum('category', ['gear', 'parts', 'motorcycles']).notNullable();
    table.bigint('priceMinor').notNullable();
    table.enum('currency', ['IDR', 'VND', 'THB', 'PHP', 'MYR', 'SGD']).notNullable();
    table.enum('condition', ['new', 'used']).notNullable();
    table.double('lat').notNullable();
    table.double('lng').notNullable();
    table.text('placeName').notNullable();
    table
      .enum('state', ['active', 'reserved', 'sold', 'removed'])
      .notNullable()
      .defaultTo('active');
    table.boolean('hidden').notNullable().defaultTo(false);
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['sellerId', 'createdAt', 'id']);
  });
  await addPhotoListColumn(db, 'listings', 'photos');

  await db.schema.createTable('saved_listings', (table) => {
    addOwnerReference(table, 'listingId', 'listings');
    addOwnerReference(table, 'userId', 'users');
    addTimestamp(table, 'savedAt').notNullable();
    table.primary(['listingId', 'userId']);
    table.index(['userId', 'savedAt', 'listingId']);
  });
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table saved_listings, listings');
}
