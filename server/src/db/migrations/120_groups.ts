import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoColumn } from './photoColumns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('groups', (table) => {
    table.uuid('id').primary();
    // The founder. A group outlives that account, so this reference does not cascade.
    table.uuid('ownerId').index().references('id').inTable('users').onDelete('set null');
    // The admin who last changed the text or the cover, and who answers for a report of them.
    table.uuid('editorId').index().references('id').inTable('users').onDelete('set null');
    table.boolean('hidden').notNullable().defaultTo(false);
    table.text('name').notNullable();
    table.text('description').notNullable();
    table.text('locationText').notNullable();
    table.enum('visibility', ['public', 'private']).notNullable();
    table.text('inviteCode').notNullable().unique();
    table.integer('memberCount').notNullable().defaultTo(0);
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['memberCount', 'id']);
  });
  await addPhotoColumn(db, 'groups', 'cover');

  await db.schema.createTable('group_members', (table) => {
    addOwnerReference(table, 'groupId', 'groups');
    addOwnerReference(table, 'userId', 'users');
    table.enum('role', ['admin', 'member']).notNullable();
    table.enum('state', ['invited', 'requested', 'active', 'removed']).notNullable();
    addTimestamp(table, 'stateChangedAt').notNullable();
    table.primary(['groupId', 'userId']);
    table.index(['groupId', 'state', 'stateChangedAt', 'userId'], 'group_members_group_index');
    table.index(['userId', 'state', 'stateChangedAt', 'groupId'], 'group_members_user_index');
    table.index('groupId', 'group_members_admin_index', {
      predicate: db.whereRaw("role = 'admin'"),
    });
    table.check("role = 'member' or state = 'active'");
  });

  await db.schema.alterTable('threads', (table) => {
    addOwnerReference(table, 'groupId', 'groups').nullable().unique();
  });
  await db.schema.alterTable('posts', (table) => {
    addOwnerReference(table, 'groupId', 'groups').nullable();
  });

  await db.raw(`
    create index posts_group_index on posts ("groupId", "createdAt", id) include ("authorId", hidden)
      where "groupId" is not null;
    create index posts_group_photos_index on posts ("groupId", "createdAt", id)
      where "groupId" is not null and photos <> '[]';
    drop index posts_author_index, posts_time_index;
    create index posts_author_index on posts ("authorId", "createdAt", id) include (hidden, "groupId");
    create index posts_time_index on posts ("createdAt", id) include ("authorId", "groupId");

    alter table groups add "searchText" text
      generated always as (normalize_search_text(name || ' ' || "locationText")) stored;
    create index groups_cover_index on groups (((cover ->> 'id')::uuid));
    create index groups_search_index on groups using gin ("searchText" gin_trgm_ops);
  `);

  // A trigger also sees the members that the deletion of an account removes by cascade.
  await db.raw(`
    create function count_group_members() returns trigger language plpgsql as $$
    declare
      change int := (new.state = 'active' is true)::int - (old.state = 'active' is true)::int;
    begin
      update groups set "memberCount" = "memberCount" + change
      where id = coalesce(new."groupId", old."groupId") and change <> 0;
      return null;
    end $$;

    create trigger count_group_members after insert or delete or update of state on group_members
    for each row execute function count_group_members();
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    delete from groups;
    alter table posts drop "groupId";
    alter table threads drop "groupId";
    create index posts_author_index on posts ("authorId", "createdAt", id) include (hidden);
    create index posts_time_index on posts ("createdAt", id) include ("authorId");
    drop table group_members, groups;
    drop function count_group_members;
  `);
}
