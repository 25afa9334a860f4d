import { randomUUID } from 'node:crypto';

import type { ModerationDecision, Report, ReportReason, ReportTarget } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { decideCase } from '@kelok/server/features/moderation/decisionService';
import { findOpenCase } from '@kelok/server/features/moderation/reportQueries';
import { fileReport } from '@kelok/server/features/moderation/reportService';

import type { Rider } from './users';

export function createReport(
  context: ServerContext,
  reporter: Rider,
  target: ReportTarget,
  reason: ReportReason = 'spam',
): Promise<Report> {
  return fileReport(context, reporter.id, { ...target, id: randomUUID(), reason });
}

/** Decides the open case of `target`. */
export async function createDecision(
  context: ServerContext,
  moderator: Rider,
  target: ReportTarget,
  decision: ModerationDecision,
): Promise<void> {
  const reportCase = await findOpenCase(context.db, target);
  if (!reportCase) throw new Error(`targetId ${target.targetId} has no open case`);
  await decideCase(context, moderator.id, reportCase.id, decision);
}
