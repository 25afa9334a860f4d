import { idSchema, timestampSchema, type Page, type PageQuery } from '@kelok/core';
import type { Knex } from 'knex';
import { z } from 'zod';

import { ApiError } from '../http/ApiError';

/** A total order for keyset pagination. Time columns are `timestamptz(3)`, a Date's precision. */
export interface SortOrder<Row> {
  /** The sort column and its unique tie-breaker. */
  columns: [value: string | Knex.Raw, id: string];
  direction: 'asc' | 'desc';
  valueType: 'timestamp' | 'number' | 'int32';
  getCursorValues(row: Row): [value: Date | number, id: string];
}

export function createChronologicalOrder<Row extends { id: string; createdAt: Date }>(
  tableName: string,
  direction: 'asc' | 'desc',
): SortOrder<Row> {
  return {
    columns: [`${tableName}.createdAt`, `${tableName}.id`],
    direction,
    valueType: 'timestamp',
    getCursorValues: (row) => [row.createdAt, row.id],
  };
}

const CURSOR_SCHEMAS = {
  timestamp: z.tuple([timestampSchema, idSchema]),
  number: z.tuple([z.number(), idSchema]),
  int32: z.tuple([z.int32(), idSchema]),
};

function decodeCursor<Row>(cursor: string, order: SortOrder<Row>): [string | number, string] {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return CURSOR_SCHEMAS[order.valueType].parse(JSON.parse(json));
  } catch {
    throw new ApiError('invalid_request', 'cursor is not a nextCursor of this list', {
      fields: ['cursor'],
    });
  }
}

export function filterAfterCursor<Row>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  cursor: string | undefined,
): void {
  if (!cursor) return;
  const operator = order.direction === 'desc' ? '<' : '>';
  query.whereRaw(`(??, ??) ${operator} (?, ?)`, [...order.columns, ...decodeCursor(cursor, order)]);
}

export async function fetchPage<Row>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const { columns, direction } = order;
  filterAfterCursor(query, order, cursor);
  const rows: Row[] = await query
    .orderByRaw(`?? ${direction}, ?? ${direction}`, columns)
    .limit(limit + 1);

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(order.getCursorValues(lastRow))).toString('base64url')
      : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
