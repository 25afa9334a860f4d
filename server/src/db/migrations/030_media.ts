import type { Knex } from 'knex';

import { addOwnerReference, addTimestamp } from './columns';

export async function up(db: Knex): Promise<void> {
  await db.schema.createTable('media', (table) => {
    table.uuid('id').primary();
    addOwnerReference(table, 'userId', 'users').index();
    table.integer('width').notNullable();
    table.integer('height').notNullable();
    table.text('blurhash').notNullable();
    // The row comes before its files, so that an interrupted upload leaves none without a row.
    table.boolean('isStored').notNullable().defaultTo(false);
    table.integer('referenceCount').notNullable().defaultTo(0);
    addTimestamp(table, 'usedAt').notNullable();
    table.index('usedAt', 'media_unreferenced', { predicate: db.whereRaw('"referenceCount" = 0') });
  });

  // Media whose row is gone and whose files are still to be deleted.
  await db.schema.createTable('deleted_media', (table) => {
    table.uuid('id').primary();
  });

  // Triggers also see the rows that a cascade deletes, which application code does not.
  await db.raw(`
    create function record_deleted_media() returns trigger language plpgsql as $$
    begin
      insert into deleted_media values (old.id) on conflict do nothing;
      return null;
    end $$;

    create trigger record_deleted_media after delete on media
    for each row execute function record_deleted_media();

    create function add_media_references(photos jsonb, change integer) returns void
    language plpgsql strict as $$
    begin
      update media set "referenceCount" = "referenceCount" + change
      where id = any(array(select (jsonb_path_query(photos, 'lax $[*].id') #>> '{}')::uuid));
    end $$;

    create function count_media_references() returns trigger language plpgsql as $$
    begin
      perform add_media_references(to_jsonb(new) -> tg_argv[0], 1);
      perform add_media_references(to_jsonb(old) -> tg_argv[0], -1);
      return null;
    end $$;
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    drop table deleted_media, media;
    drop function record_deleted_media, count_media_references, add_media_references cascade;
  `);
}
