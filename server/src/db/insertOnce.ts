import type { Knex } from 'knex';

import { ApiError } from '../http/ApiError';
import { hasRows } from './hasRows';

/**
 * Inserts a row whose id the client generated. Returns false when the same owner already inserted
 * it, so that the caller skips its side effects and a retried request succeeds.
 */
export async function insertOnce<Row extends { id: string }>(
  db: Knex,
  tableName: string,
  row: Row,
  ownerColumn: keyof Row & string,
): Promise<boolean> {
  const inserted = await db(tableName).insert(row).onConflict('id').ignore().returning('id');
  if (inserted.length > 0) return true;

  const isOwnRow = await hasRows(
    db(tableName).where({ id: row.id, [ownerColumn]: row[ownerColumn] }),
  );
  if (!isOwnRow) throw new ApiError('forbidden', `id ${row.id} belongs to another account`);
  return false;
}
