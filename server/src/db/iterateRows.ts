import type { Knex } from 'knex';

const FETCH_ROW_COUNT = 100;

/** Yields the rows of `query` through a cursor, holding one connection until the iteration ends. */
export async function* iterateRows<Row>(db: Knex, query: Knex.QueryBuilder): AsyncGenerator<Row> {
  const transaction = await db.transaction();
  try {
    await transaction.raw('declare row_cursor no scroll cursor for ?', [query]);
    let rows: Row[];
    do {
      ({ rows } = await transaction.raw<{ rows: Row[] }>(`fetch ${FETCH_ROW_COUNT} row_cursor`));
      yield* rows;
    } while (rows.length === FETCH_ROW_COUNT);
  } finally {
    await transaction.rollback();
  }
}
