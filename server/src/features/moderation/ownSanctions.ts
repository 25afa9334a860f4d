import type { OwnSanction } from '@kelok/core';

import type { ServerContext } from '../../context';
import {
  selectReportedContent,
  serializeReportedContent,
  type RowWithContent,
} from './reportedContent';

const MAX_LISTED_COUNT = 10;

type SanctionRow = RowWithContent<Omit<OwnSanction, 'expiresAt'>> & { expiresAt: Date | null };

export async function listOwnSanctions(
  context: ServerContext,
  userId: string,
): Promise<OwnSanction[]> {
  const { db, clock } = context;
  const rows: SanctionRow[] = await db('moderation_actions as action')
    .join('report_cases', 'report_cases.id', 'action.caseId')
    .where({ userId, liftedAt: null })
    .where((query) =>
      query.where('expiresAt', '>', clock.now()).orWhere({ type: 'warn', isAcknowledged: false }),
    )
    .orderBy('action.createdAt', 'desc')
    .limit(MAX_LISTED_COUNT)
    .select('action.id', 'type', 'reason', 'expiresAt', 'isAcknowledged')
    .select(selectReportedContent(db));
  return rows.map((row) => ({
    ...row,
    ...serializeReportedContent(context, row),
    expiresAt: row.expiresAt?.toISOString() ?? null,
  }));
}

export async function acknowledgeSanction(
  { db }: ServerContext,
  userId: string,
  actionId: string,
): Promise<void> {
  await db('moderation_actions').where({ id: actionId, userId }).update({ isAcknowledged: true });
}
