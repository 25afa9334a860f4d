import type { Knex } from 'knex';

/**
 * Unlike a `pg_trgm` index, this one also finds one or two characters, and has separate keys for
 * each cell of a grid, so that a search reads nothing of distant towns.
 */
async function createTextIndex(db: Knex): Promise<void> {
  // The substrings of `size` characters in each word. A shorter word, even an empty one, stays whole.
  await db.raw(`
    create function list_ngrams(value text, size int) returns text[] immutable parallel safe
    return array(
      select substr(word, generate_series(1, greatest(length(word) - size + 1, 1)), size)
      from regexp_split_to_table(value, ' ') word
    )
  `);
  // A cell is a cube of 250 km. Bounds 1 and 2 of a box are those of x, 3 and 4 of y, 5 and 6 of z.
  // The high cost keeps the planner from computing the keys of rows in place of reading the index.
  await db.raw(`
    create function get_grid_index(box cube, bound int) returns int immutable parallel safe
    return floor((box ~> bound) / 250000);

    create function create_cell_keys(terms text[], x int, y int, z int) returns bigint[]
    immutable parallel safe cost 10000
    return array(select hashtextextended(unnest(terms), 10000 * x + 100 * y + z));
  `);
  // The empty term is that of a search word which normalizes to nothing, such as a lone accent.
  await db.raw(`
    create function create_listing_keys(value text, category text, condition text, point cube)
    returns bigint[] immutable parallel safe
    return create_cell_keys(
      string_to_array(value, null) || list_ngrams(value, 2) || list_ngrams(value, 3) ||
        array['', category, condition],
      get_grid_index(point, 1), get_grid_index(point, 3), get_grid_index(point, 5)
    );

    create index listings_search_keys on listings
      using gin (create_listing_keys("searchText", category, condition, "searchPoint"))
      where state in ('active', 'reserved');
  `);
  // The listings that have all of `terms`, in the cells that `box` touches. A bitmap that outgrows
  // work_mem makes PostgreSQL compute each row's keys again; 64 MB holds about a million matches.
  await db.raw(`
    create function find_listings_by_terms(terms text[], box cube) returns setof listings
    language sql stable set work_mem = '64MB' set jit = off as $$
      select matches.*
      from generate_series(get_grid_index(box, 1), get_grid_index(box, 2)) x,
        generate_series(get_grid_index(box, 3), get_grid_index(box, 4)) y,
        generate_series(get_grid_index(box, 5), get_grid_index(box, 6)) z,
        lateral (
          select * from listings
          where state in ('active', 'reserved') and
            create_listing_keys("searchText", category, condition, "searchPoint") @> create_cell_keys(terms, x, y, z)
          offset 0
        ) matches
    $$
  `);
}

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
  `);
  await createTextIndex(db);
}

export async function down(db: Knex): Promise<void> {
  await db.raw(`
    alter table listings drop "searchPoint", drop "searchText";
    drop function find_listings_by_terms, create_listing_keys, create_cell_keys, get_grid_index,
      list_ngrams, create_price_coordinate, hash_to_fraction;
  `);
}
