import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { AUTO_HIDE_REPORTER_COUNT, type NewReport, type Report } from '@kelok/core';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import {
  countCaseReports,
  findLatestReport,
  findOpenCase,
  runWithTargetLock,
  saveCase,
  type CaseRow,
  type ReportRow,
} from './reportQueries';
import {
  canHideTarget,
  findReportedContent,
  setTargetHidden,
  type Snapshot,
} from './reportTargets';

const REPORT_LIMIT: RateLimit = { name: 'report', maxCount: 60, windowS: 3600 };

function includesSnapshot(snapshots: readonly Snapshot[], snapshot: Snapshot): boolean {
  return snapshots.some((stored) => isDeepStrictEqual(stored, snapshot));
}

function serializeReport(row: ReportRow): Report {
  const { id, reporterId, targetType, targetId, reason, state } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, reporterId, targetType, targetId, reason, state, createdAt };
}

export async function fileReport(
  context: ServerContext,
  reporterId: string,
  { id, reason, ...target }: NewReport,
): Promise<Report> {
  await context.rateLimiter.consume(REPORT_LIMIT, reporterId);
  const createdAt = context.clock.now();

  return runWithTargetLock(context.db, target.targetId, async (transaction) => {
    const previous = await findLatestReport(transaction, reporterId, target);
    if (previous?.state === 'open' || previous?.id === id) return serializeReport(previous);

    const content = await findReportedContent(transaction, reporterId, target);
    if (!content) throw createNotFoundError(target.targetType, target.targetId);
    const { authorId, snapshot } = content;
    if (authorId === reporterId)
      throw new ApiError('forbidden', 'targetId belongs to the reporter');
    // Otherwise the same riders could hide unchanged content again after each dismissal.
    const wasDismissed =
      previous?.state === 'dismissed' && includesSnapshot(previous.snapshots, snapshot);
    if (wasDismissed && canHideTarget(target)) return serializeReport(previous);

    const reportCase: CaseRow = (await findOpenCase(transaction, target)) ?? {
      ...target,
      id: randomUUID(),
      authorId,
      state: 'open',
      snapshots: [],
      isAutoHidden: false,
      createdAt,
    };
    if (!includesSnapshot(reportCase.snapshots, snapshot)) reportCase.snapshots.push(snapshot);
    await saveCase(transaction, reportCase);
    const row = { id, caseId: reportCase.id, reporterId, reason, createdAt };
    await insertOnce(transaction, 'reports', row, 'reporterId');

    const reporterCount = await countCaseReports(transaction, reportCase.id);
    if (reporterCount >= AUTO_HIDE_REPORTER_COUNT && canHideTarget(target)) {
      await saveCase(transaction, { ...reportCase, isAutoHidden: true });
      await setTargetHidden(context, transaction, target, true);
    }
    return serializeReport({ ...reportCase, ...row });
  });
}
