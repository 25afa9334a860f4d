import type { Knex } from 'knex';

export async function hasRows(query: Knex.QueryBuilder): Promise<boolean> {
  return (await query.first(1)) !== undefined;
}
