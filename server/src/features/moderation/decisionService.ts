import {
  applySanction,
  calculateStanding,
  SANCTION_TYPES,
  SUSPENSION_DAYS,
  type ModerationDecision,
  type SanctionType,
  type Standing,
} from '@kelok/core';
import { addHours } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { lockUser, updateUser, type UserRow } from '../account/userQueries';
import { deleteUserSessions } from '../auth/sessionQueries';
import { appointSuccessors } from '../groups/adminSuccession';
import { getCase, runWithTargetLock, saveCase, type CaseRow } from './reportQueries';
import { canHideTarget, setTargetHidden } from './reportTargets';

interface ActionRow {
  caseId: string;
  type: ModerationDecision['type'];
}

/** Runs `callback` with the current state of the case, which no report or decision can change. */
async function runWithCase(
  db: Knex,
  moderatorId: string,
  caseId: string,
  callback: (transaction: Knex.Transaction, reportCase: CaseRow) => Promise<void>,
): Promise<void> {
  const { targetId, authorId } = await getCase(db, caseId);
  if (authorId === moderatorId) {
    throw new ApiError('forbidden', `case ${caseId} is about the moderator's own account`);
  }
  await runWithTargetLock(db, targetId, async (transaction) =>
    callback(transaction, await getCase(transaction, caseId)),
  );
}

async function updateStanding(
  context: ServerContext,
  transaction: Knex.Transaction,
  user: UserRow,
  standing: Standing,
): Promise<void> {
  const { realtime } = context;
  await updateUser(transaction, user.id, standing);
  // During a ban its sessions remain only to be answered with account_banned; none may outlast it.
  if (user.status === 'banned' && standing.status !== 'banned') {
    await deleteUserSessions(transaction, user.id);
  }
  if (standing.status === 'banned') await appointSuccessors(context, transaction, user.id);
  realtime.publish(transaction, [user.id], { type: 'account_status' });
  realtime.disconnectUser(transaction, user.id);
}

export function decideCase(
  context: ServerContext,
  moderatorId: string,
  caseId: string,
  decision: ModerationDecision,
): Promise<void> {
  const { type } = decision;
  const now = context.clock.now();
  // In hours, because addDays follows the daylight saving time of the server's zone.
  const expiresAt = type === 'suspend' ? addHours(now, SUSPENSION_DAYS * 24) : null;

  return runWithCase(context.db, moderatorId, caseId, async (transaction, reportCase) => {
    const action = { ...decision, caseId, moderatorId, userId: reportCase.authorId };
    if (reportCase.state !== 'open') {
      const isRepeated = await hasRows(
        transaction('moderation_actions').where({ ...action, liftedAt: null }),
      );
      if (isRepeated) return;
      throw new ApiError('case_closed', `the state of case ${caseId} is ${reportCase.state}`);
    }

    await transaction('moderation_actions').insert({ ...action, expiresAt, createdAt: now });
    await saveCase(transaction, {
      ...reportCase,
      state: type === 'dismiss' ? 'dismissed' : 'actioned',
    });
    await setTargetHidden(context, transaction, reportCase, type !== 'dismiss');
    if (type === 'dismiss') return;

    const user = await lockUser(transaction, reportCase.authorId);
    await updateStanding(context, transaction, user, applySanction(user, { type, expiresAt }, now));
  });
}

async function reopenCase(
  context: ServerContext,
  transaction: Knex.Transaction,
  reportCase: CaseRow,
): Promise<void> {
  const isSuperseded = await hasRows(
    transaction('report_cases')
      .where({ targetType: reportCase.targetType, targetId: reportCase.targetId })
      // Removed content has nothing left to review, but a sanctioned rider can have.
      .whereIn('state', canHideTarget(reportCase) ? ['open', 'actioned'] : ['open']),
  );
  if (isSuperseded) return;
  await saveCase(transaction, { ...reportCase, state: 'open' });
  await setTargetHidden(context, transaction, reportCase, reportCase.isAutoHidden);
}

async function revokeSanction(
  context: ServerContext,
  transaction: Knex.Transaction,
  reportCase: CaseRow,
): Promise<void> {
  await saveCase(transaction, { ...reportCase, state: 'dismissed' });
  await setTargetHidden(context, transaction, reportCase, false);

  const user = await lockUser(transaction, reportCase.authorId);
  const sanctions = await transaction('moderation_actions')
    .where({ userId: user.id, liftedAt: null })
    .whereIn('type', SANCTION_TYPES)
    .select<{ type: SanctionType; expiresAt: Date | null }[]>('type', 'expiresAt');
  await updateStanding(
    context,
    transaction,
    user,
    calculateStanding(sanctions, context.clock.now()),
  );
}

export async function liftAction(
  context: ServerContext,
  moderatorId: string,
  actionId: string,
): Promise<void> {
  const { db, clock } = context;
  const action = await db('moderation_actions')
    .where({ id: actionId })
    .first<ActionRow | undefined>();
  if (!action) throw createNotFoundError('action', actionId);

  await runWithCase(db, moderatorId, action.caseId, async (transaction, reportCase) => {
    const liftedCount = await transaction('moderation_actions')
      .where({ id: actionId, liftedAt: null })
      .update({ liftedAt: clock.now(), liftedById: moderatorId });
    if (liftedCount === 0) return;
    if (action.type === 'dismiss') await reopenCase(context, transaction, reportCase);
    else await revokeSanction(context, transaction, reportCase);
  });
}
