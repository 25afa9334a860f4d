import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  for (const extension of ['btree_gist', 'cube', 'pg_trgm', 'unaccent']) {
    await db.raw('create extension if not exists ??', [extension]);
  }
  // An index needs an immutable function, which `unaccent` itself is not declared to be. A `return`
  // body is resolved at creation, so it also works under the empty search_path of a restore.
  await db.raw(`
    create function normalize_search_text(value text) returns text immutable parallel safe
    return lower(unaccent('unaccent'::regdictionary, normalize(value, nfkc)))
  `);
  // Metres from the centre of the Earth, on three axes.
  await db.raw(`
    create function create_earth_point(lat float8, lng float8) returns cube immutable strict parallel safe
    return cube(array[
      6371000 * cosd(lat) * cosd(lng), 6371000 * cosd(lat) * sind(lng), 6371000 * sind(lat)
    ])
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw('drop function normalize_search_text, create_earth_point');
}
