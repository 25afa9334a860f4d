import type { Knex } from 'knex';

export async function up(db: Knex): Promise<void> {
  // Each currency has its own interval of one axis: ln of the maximum price is below 32.
  await db.raw(`
    create function create_price_coordinate(currency text, price float8) returns float8
    immutable parallel safe
    return 32 * array_position('{IDR,VND,THB,PHP,MYR,SGD}'::text[], currency) + ln(price + 1)
  `);
  await db.raw(`
    create function hash_to_fraction(id uuid, seed bigint) returns float8 immutable parallel safe
    return 0.25 + (uuid_hash_extended(id, seed) & 1048575)::float8 / 2097152
  `);
  // Position, time and price are the five axes of one point, so that one index bounds a search by
  // area and price and returns it in any order. The fractions separate the thousands of listings
  // that share a snapped position or a round price, all of which a page would otherwise read.
  await db.raw(`
    alter table listings
      add "searchPoint" cube generated always as (cube(
        cube(
          create_earth_point(lat + hash_to_fraction(id, 1) / 1e5, lng + hash_to_fraction(id, 2) / 1e5),
          date_part('epoch', "createdAt" at time zone 'UTC')
        ),
        create_price_coordinate(currency, "priceMinor" + hash_to_fraction(id, 3))
      )) stored,
      add "searchText" text generated always as (
        normalize_search_text(title || ' ' || "placeName" || ' ' || description)
      ) stored;

    create index listings_search_point on listings using gist ("searchPoint")
      where state in ('active', 'reserved');
    create index listings_earth_point on listings using gist (cube_subset("searchPoint", '{1,2,3}'))
      where state in ('active', 'reserved');
    create index listings_search_text on listings using gin ("searchText" gin_trgm_ops)
      where state in ('active', 'reserved');
  `);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    alter table listings drop "searchPoint", drop "searchText";
    drop function create_price_coordinate, hash_to_fraction;
  `);
}
