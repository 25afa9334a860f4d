import { idSchema, timestampSchema, type Page, type PageQuery } from '@kelok/core';
import type { Knex } from 'knex';
import { z } from 'zod';

import { ApiError } from '../http/ApiError';
import { createQueryTemplate, type Placeholders } from './createQueryTemplate';

/** A total order for keyset pagination. Time columns are `timestamptz(3)`, a Date's precision. */
export interface SortOrder<Row> {
  /** The sort column and its unique tie-breaker. */
  columns: [value: string | Knex.Raw, id: string];
  direction: 'asc' | 'desc';
  valueType: 'timestamp' | 'number' | 'int32';
  getCursorValues(row: Row): [value: Date | number, id: string];
}

/** The rows that a page's query reads. */
export interface PageBounds {
  /** The sort values of the previous page's last row. */
  after: [value: string | number, id: string] | undefined;
  /** One more than the page's limit, which shows whether another page follows. */
  rowCount: number;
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

export function parsePageBounds<Row>(
  order: SortOrder<Row>,
  { cursor, limit }: PageQuery,
): PageBounds {
  return { after: cursor ? decodeCursor(cursor, order) : undefined, rowCount: limit + 1 };
}

export function filterAfterCursor<Row>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  after: PageBounds['after'],
): void {
  if (!after) return;
  const operator = order.direction === 'desc' ? '<' : '>';
  query.whereRaw(`(??, ??) ${operator} (?, ?)`, [...order.columns, ...after]);
}

export function applyPageBounds<Row>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  { after, rowCount }: PageBounds,
): Knex.QueryBuilder {
  const { columns, direction } = order;
  filterAfterCursor(query, order, after);
  return query.orderByRaw(`?? ${direction}, ?? ${direction}`, columns).limit(rowCount);
}

export function createPage<Row>(rows: Row[], order: SortOrder<Row>, limit: number): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(order.getCursorValues(lastRow))).toString('base64url')
      : null,
  };
}

export async function fetchPage<Row>(
  query: Knex.QueryBuilder,
  order: SortOrder<Row>,
  pageQuery: PageQuery,
): Promise<Page<Row>> {
  const rows: Row[] = await applyPageBounds(query, order, parsePageBounds(order, pageQuery));
  return createPage(rows, order, pageQuery.limit);
}

/** Like `fetchPage`, through a `createQueryTemplate`. */
export function createPageTemplate<Values extends object, Row>(
  order: SortOrder<Row>,
  buildQuery: (
    db: Knex,
    placeholders: Placeholders<Values>,
    bounds: PageBounds,
  ) => Knex.QueryBuilder,
): (db: Knex, values: Values, pageQuery: PageQuery) => Promise<Page<Row>> {
  type PageValues = Values & Record<'afterValue' | 'afterId', unknown>;
  const fetchRows = createQueryTemplate<PageValues, Row, { hasCursor: boolean; rowCount: number }>(
    (db, placeholders, { hasCursor, rowCount }) => {
      const { afterValue, afterId } = placeholders;
      const bounds: PageBounds = { after: hasCursor ? [afterValue, afterId] : undefined, rowCount };
      return applyPageBounds(buildQuery(db, placeholders, bounds), order, bounds);
    },
  );
  return async (db, values, pageQuery) => {
    const { after, rowCount } = parsePageBounds(order, pageQuery);
    const [afterValue, afterId] = after ?? [];
    const variant = { hasCursor: after !== undefined, rowCount };
    const rows = await fetchRows(db, { ...values, afterValue, afterId }, variant);
    return createPage(rows, order, pageQuery.limit);
  };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
