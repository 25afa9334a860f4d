import { securitySummarySchema, type PasswordChange, type SecuritySummary } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getUser, updateUser } from '../account/userQueries';
import { PASSWORD_CHANGE_LIMIT, PASSWORD_LIMIT } from './authLimits';
import { deleteChallengesForEmail } from './challengeQueries';
import { hashPassword, verifyPassword } from './passwords';
import { buildOtherSessionsQuery, type Viewer } from './sessionQueries';

export async function getSecuritySummary(db: Knex, viewer: Viewer): Promise<SecuritySummary> {
  const { authId } = await getUser(db, viewer.id);
  const sessionIds = await buildOtherSessionsQuery(db, viewer).pluck<string[]>('id');
  const [signInMethod] = authId.split(':');
  return securitySummarySchema.parse({ signInMethod, otherSessionCount: sessionIds.length });
}

export async function revokeOtherSessions(
  { realtime }: ServerContext,
  db: Knex,
  viewer: Viewer,
): Promise<void> {
  const sessions = await buildOtherSessionsQuery(db, viewer)
    .delete()
    .returning<{ id: string }[]>('id');
  for (const { id } of sessions) realtime.disconnectSession(db, viewer.id, id);
}

export async function changePassword(
  context: ServerContext,
  viewer: Viewer,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { db, rateLimiter } = context;
  await rateLimiter.consume(PASSWORD_CHANGE_LIMIT, viewer.id);
  await rateLimiter.consume(PASSWORD_LIMIT, viewer.sessionId);
  const user = await getUser(db, viewer.id);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new ApiError('password_incorrect', 'currentPassword does not match the account');
  }
  await rateLimiter.reset(PASSWORD_LIMIT, viewer.sessionId);

  const passwordHash = await hashPassword(newPassword);
  await db.transaction(async (transaction) => {
    await updateUser(transaction, user.id, { passwordHash });
    await deleteChallengesForEmail(transaction, user.email);
    await revokeOtherSessions(context, transaction, viewer);
  });
}
