import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';
import { addPhotoListColumn } from './photoColumns';

function addAuthoredTextColumns(table: Knex.TableBuilder): void {
  table.uuid('id').primary();
  addOwnerReference(table, 'authorId', 'users');
  table.text('text').notNullable();
  table.boolean('hidden').notNullable().defaultTo(false);
  table.boolean('isEdited').notNullable().defaultTo(false);
  addTimestamp(table, 'createdAt').notNullable();
}

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('posts', (table) => {
    addAuthoredTextColumns(table);
    // No foreign key: a phone that regains signal can send a post before the ride that it shows.
    table.uuid('rideId');
    table.integer('likeCount').notNullable().defaultTo(0);
  });
  await addPhotoListColumn(db, 'posts', 'photos');

  await db.schema.createTable('comments', (table) => {
    addAuthoredTextColumns(table);
    addOwnerReference(table, 'postId', 'posts');
    table.index('authorId');
  });

  await db.schema.createTable('likes', (table) => {
    addOwnerReference(table, 'postId', 'posts');
    addOwnerReference(table, 'userId', 'users').index();
    table.primary(['postId', 'userId']);
  });

  await db.schema.createTable('post_tags', (table) => {
    addOwnerReference(table, 'postId', 'posts');
    table.text('tag').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.primary(['postId', 'tag']);
    table.index(['tag', 'createdAt', 'postId']);
  });

  await db.schema.createTable('mentions', (table) => {
    table.uuid('id').primary().defaultTo(db.fn.uuid());
    addOwnerReference(table, 'mentionedUserId', 'users');
    addOwnerReference(table, 'postId', 'posts');
    addOwnerReference(table, 'commentId', 'comments').nullable().index();
    // As it appears in the stored text, which a rename does not change.
    table.text('writtenUsername').notNullable();
    addTimestamp(table, 'createdAt').notNullable();
    table.index(['mentionedUserId', 'createdAt', 'id']);
    table.index(['postId', 'mentionedUserId']);
  });

  await db.raw(`
    create index posts_author_index on posts ("authorId", "createdAt", id) include (hidden);
    create index posts_time_index on posts ("createdAt", id) include ("authorId");
    create index comments_post_index on comments ("postId", "createdAt", id) include ("authorId", hidden);

    alter table mentions add "sourceId" uuid generated always as (coalesce("commentId", "postId")) stored;
    alter table mentions add unique ("sourceId", "mentionedUserId");

    alter table post_tags add "searchKey" text collate "C"
      generated always as (normalize_search_text(tag) || ' ' || tag) stored;
    create index post_tags_search_index on post_tags ("searchKey");
  `);

  // A trigger also sees the likes that the deletion of an account removes by cascade.
  await db.raw(`
    create function count_likes() returns trigger language plpgsql as $$
    begin
      update posts set "likeCount" = "likeCount" + case tg_op when 'INSERT' then 1 else -1 end
      where id = coalesce(new."postId", old."postId");
      return null;
    end $$;

    create trigger count_likes after insert or delete on likes
    for each row execute function count_likes();
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop table mentions, post_tags, likes, comments, posts; drop function count_likes');
}
