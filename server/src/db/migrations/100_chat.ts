import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoColumn } from './photoColumns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('threads', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    table.enum('kind', ['direct', 'group', 'listing']).notNullable();
    // The two riders of a direct or listing thread, the lower id first. Null in a group thread.
    addOwnerReference(table, 'firstUserId', 'users').nullable();
    addOwnerReference(table, 'secondUserId', 'users').nullable().index();
    addOwnerReference(table, 'listingId', 'listings').nullable().index();
    table.integer('revision').notNullable().defaultTo(0);
  });
  await db.raw(`
    create unique index threads_pair_unique on threads ("firstUserId", "secondUserId", "listingId")
      nulls not distinct where "firstUserId" is not null
  `);

  await db.schema.createTable('thread_members', (table) => {
    addOwnerReference(table, 'threadId', 'threads');
    addOwnerReference(table, 'userId', 'users');
    table.integer('readSequence').notNullable().defaultTo(0);
    // Of the newest message from another member.
    table.integer('receivedSequence').notNullable().defaultTo(0);
    // Kept per member, so that one index gives a rider's threads in order.
    addTimestamp(table, 'lastMessageAt');
    table.boolean('isMuted').notNullable().defaultTo(false);
    table.primary(['threadId', 'userId']);
    table.index(['userId', 'lastMessageAt', 'threadId']);
    table.index('userId', 'thread_members_unread_index', {
      predicate: db.whereRaw('"receivedSequence" > "readSequence"'),
    });
  });

  await db.schema.createTable('messages', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'threadId', 'threads');
    addOwnerReference(table, 'senderId', 'users').index();
    table.integer('sequence').notNullable();
    table.integer('revision').notNullable();
    table.text('body').notNullable();
    table.jsonb('offer');
    table.boolean('hidden').notNullable().defaultTo(false);
    addTimestamp(table, 'sentAt').notNullable();
    table.unique(['threadId', 'sequence']);
    table.unique(['threadId', 'revision']);
    table.index('threadId', 'messages_offer_index', { predicate: db.whereNotNull('offer') });
  });
  await addPhotoColumn(db, 'messages', 'photo');
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table messages, thread_members, threads');
}
