import type { Page, PageQuery, RiderNotification } from '@kelok/core';

import type { ServerContext } from '../../context';
import { createChronologicalOrder, fetchPage, mapPage } from '../../db/pagination';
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

const NEWEST_FIRST = createChronologicalOrder<ListedRow>('notifications', 'desc');

export async function listNotifications(
  context: ServerContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<RiderNotification>> {
  const query = buildVisibleNotificationsQuery(context.db, userId)
    .select('id', 'type', 'refId', 'sourceId', 'detail', 'read', 'createdAt')
    .select(selectRiderSummary(context.db, 'notifications.actorId', 'actor'));
  const page = await fetchPage(query, NEWEST_FIRST, pageQuery);
  return mapPage(page, (row) => ({
    ...row,
    actor: row.actor && serializeRiderSummary(context, row.actor),
    createdAt: row.createdAt.toISOString(),
  }));
}
