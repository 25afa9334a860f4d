import type { LoggedModerationAction, Page, PageQuery, ReportCase } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createChronologicalOrder, fetchPage, mapPage } from '../../db/pagination';
import {
  selectReportedContent,
  serializeReportedContent,
  type RowWithContent,
} from './reportedContent';

const HISTORY_LENGTH = 5;

type ListedRow<Item> = RowWithContent<Omit<Item, 'createdAt'>> & { createdAt: Date };

function selectActionSummaries(db: Knex): Knex.QueryBuilder {
  return db('moderation_actions as action')
    .select('action.id', 'action.type', 'action.reason', 'action.createdAt')
    .select(db.raw('action."liftedAt" is not null as "isLifted"'));
}

/** A moderator sees nothing about their own account, and nobody sees a deleted one's content. */
function filterReviewableCases(query: Knex.QueryBuilder, moderatorId: string): void {
  query
    .whereNot('report_cases.authorId', moderatorId)
    .whereRaw('(select "deletedAt" from users where id = report_cases."authorId") is null');
}

export async function listQueue(
  context: ServerContext,
  moderatorId: string,
  pageQuery: PageQuery,
): Promise<Page<ReportCase>> {
  const { db } = context;
  const reasons = db('reports')
    .where('caseId', db.ref('report_cases.id'))
    .groupBy('reason')
    .orderByRaw('count(*) desc, reason')
    .select('reason', db.raw('count(*) as "reportCount"'));
  // Sanctions come first, so that a run of dismissed reports cannot push one out of view.
  const history = selectActionSummaries(db)
    .where('action.userId', db.ref('report_cases.authorId'))
    .orderByRaw(`action.type = 'dismiss', action."createdAt" desc`)
    .limit(HISTORY_LENGTH);
  const query = db('report_cases')
    .whereRaw(`state = 'open'`)
    .modify(filterReviewableCases, moderatorId)
    .select('id', 'createdAt', 'isAutoHidden', ...selectReportedContent(db))
    .select(db.raw('to_json(array(select item from ? item)) as reasons', [reasons]))
    .select(db.raw('to_json(array(select item from ? item)) as "authorHistory"', [history]));

  const order = createChronologicalOrder<ListedRow<ReportCase>>('report_cases', 'asc');
  const page = await fetchPage(query, order, pageQuery);
  return mapPage(page, (row) => ({
    ...row,
    ...serializeReportedContent(context, row),
    createdAt: row.createdAt.toISOString(),
    authorHistory: row.authorHistory.map((action) => ({
      ...action,
      createdAt: new Date(action.createdAt).toISOString(),
    })),
  }));
}

export async function listActions(
  context: ServerContext,
  moderatorId: string,
  pageQuery: PageQuery,
): Promise<Page<LoggedModerationAction>> {
  const query = selectActionSummaries(context.db)
    .join('report_cases', 'report_cases.id', 'action.caseId')
    .leftJoin('users as moderator', 'moderator.id', 'action.moderatorId')
    .leftJoin('users as lifter', 'lifter.id', 'action.liftedById')
    .modify(filterReviewableCases, moderatorId)
    .select(selectReportedContent(context.db))
    .select('moderator.username as moderatorUsername', 'lifter.username as liftedByUsername');

  const order = createChronologicalOrder<ListedRow<LoggedModerationAction>>('action', 'desc');
  const page = await fetchPage(query, order, pageQuery);
  return mapPage(page, (row) => ({
    ...row,
    ...serializeReportedContent(context, row),
    createdAt: row.createdAt.toISOString(),
  }));
}
