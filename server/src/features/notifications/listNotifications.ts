import type { Page, PageQuery, RiderNotification } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, type SortOrder } from '../../db/pagination';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { buildVisibleNotificationsQuery } from './notificationQueries';

type ListedRow = Omit<RiderNotification, 'actor' | 'createdAt'> & {
  actor: RiderSummaryRow | null;
  createdAt: Date;
};

const NEWEST_FIRST: SortOrder<ListedRow> = {
  columns: ['createdAt', 'id'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (row) => [row.createdAt, row.id],
};

export function buildNotificationListQuery(db: Knex, userId: string): Knex.QueryBuilder {
  return buildVisibleNotificationsQuery(db, userId)
    .select('id', 'type', 'refId', 'sourceId', 'detail', 'read', 'createdAt')
    .select(selectRiderSummary(db, 'notifications.actorId', 'actor'));
}

export async function listNotifications(
  context: ServerContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<RiderNotification>> {
  const query = buildNotificationListQuery(context.db, userId);
  const page = await fetchPage(query, NEWEST_FIRST, pageQuery);
  const items = page.items.map((row) => ({
    ...row,
    actor: row.actor && serializeRiderSummary(context, row.actor),
    createdAt: row.createdAt.toISOString(),
  }));
  return { ...page, items };
}
