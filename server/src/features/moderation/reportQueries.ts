import type { Report, ReportTarget } from '@kelok/core';
import type { Knex } from 'knex';

import { runWithAdvisoryLock } from '../../db/runWithAdvisoryLock';
import { createNotFoundError } from '../../http/ApiError';
import type { Snapshot } from './reportTargets';

export interface CaseRow extends ReportTarget {
  id: string;
  authorId: string;
  state: Report['state'];
  /** Each version of the target that was reported, oldest first. */
  snapshots: Snapshot[];
  isAutoHidden: boolean;
  createdAt: Date;
}

export type ReportRow = Omit<Report, 'createdAt'> & Pick<CaseRow, 'snapshots' | 'createdAt'>;

/** Every report and every decision on a target takes this lock, so a target has one open case. */
export function runWithTargetLock<Result>(
  db: Knex,
  targetId: string,
  callback: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  return runWithAdvisoryLock(db, `report:${targetId}`, callback);
}

export async function getCase(db: Knex, caseId: string): Promise<CaseRow> {
  const reportCase = await db<CaseRow>('report_cases').where({ id: caseId }).first();
  if (!reportCase) throw createNotFoundError('case', caseId);
  return reportCase;
}

export async function findOpenCase(db: Knex, target: ReportTarget): Promise<CaseRow | undefined> {
  return db<CaseRow>('report_cases')
    .where({ ...target, state: 'open' })
    .first();
}

export async function saveCase(db: Knex, reportCase: CaseRow): Promise<void> {
  const photos = JSON.stringify(reportCase.snapshots.flatMap((snapshot) => snapshot.photos));
  await db('report_cases')
    .insert({ ...reportCase, photos, snapshots: JSON.stringify(reportCase.snapshots) })
    .onConflict('id')
    .merge(['snapshots', 'photos', 'state', 'isAutoHidden']);
}

export async function findLatestReport(
  db: Knex,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportRow | undefined> {
  return db('reports')
    .join('report_cases', 'report_cases.id', 'reports.caseId')
    .where({ reporterId, ...target })
    .orderBy('reports.createdAt', 'desc')
    .orderByRaw(`state = 'open' desc`)
    .first<ReportRow | undefined>(
      'reports.id',
      'reports.createdAt',
      'reporterId',
      'reason',
      'targetType',
      'targetId',
      'state',
      'snapshots',
    );
}

export async function countCaseReports(db: Knex, caseId: string): Promise<number> {
  const { reportCount } = await db('reports')
    .where({ caseId })
    .first<{ reportCount: number }>(db.raw('count(*)::int as "reportCount"'));
  return reportCount;
}
