import {
  formatCalendarDate,
  isAdult,
  MIN_AGE_YEARS,
  type Consent,
  type Session,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { getAccount } from '../account/accountService';
import { assertNotBanned } from '../account/accountStatus';
import {
  createEmailAuthId,
  findUserByAuthId,
  insertUser,
  lockUser,
  updateUser,
  type UserRow,
} from '../account/userQueries';
import { assertIdentityNotBanned } from '../deletion/bannedIdentities';
import { ACCOUNT_PASSWORD_LIMIT, PASSWORD_LIMIT } from './authLimits';
import { completeChallenge, startChallenge, type ChallengeAnswer } from './challengeService';
import { hashPassword, verifyPassword } from './passwords';
import { deleteUserSessions, insertSession } from './sessionQueries';

interface Credentials {
  email: string;
  password: string;
}

export function assertAdult({ birthDate, utcOffsetMinutes }: Consent, now: Date): void {
  const currentDate = formatCalendarDate(now.getTime(), utcOffsetMinutes);
  if (!isAdult(birthDate, currentDate)) {
    throw new ApiError(
      'underage',
      `birthDate is under ${MIN_AGE_YEARS} years before ${currentDate}`,
    );
  }
}

/**
 * `user` is the row that the credentials were checked against. It is read again under a lock, so
 * that a deletion, a ban or a new password during that check cannot miss this session.
 */
export async function startSession(context: ServerContext, user: UserRow): Promise<Session> {
  const token = await context.db.transaction(async (transaction) => {
    const currentUser = await lockUser(transaction, user.id);
    if (currentUser.deletedAt || currentUser.passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials', 'deletedAt or passwordHash changed during sign-in');
    }
    assertNotBanned(currentUser);
    return insertSession(transaction, user.id, context.clock.now());
  });
  return { token, account: await getAccount(context, user.id) };
}

export async function signUp(
  context: ServerContext,
  { email, password, ...consent }: Credentials & Consent,
): Promise<{ challengeId: string }> {
  assertAdult(consent, context.clock.now());
  return startChallenge(context, {
    purpose: 'sign_up',
    email,
    signUp: {
      authId: createEmailAuthId(email),
      email,
      passwordHash: await hashPassword(password),
      birthDate: consent.birthDate,
      language: consent.language,
    },
  });
}

export async function verifyEmail(
  context: ServerContext,
  answer: ChallengeAnswer,
): Promise<Session> {
  const { signUp: newUser } = await completeChallenge(context, 'sign_up', answer);
  if (newUser) await assertIdentityNotBanned(context, newUser);
  const user = newUser && (await insertUser(context.db, newUser, context.clock.now()));
  if (!user) throw new ApiError('email_taken', 'email already has an account');
  return startSession(context, user);
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
  ipAddress: string,
): Promise<Session> {
  const { db, rateLimiter } = context;
  const attemptKey = `${email} ${ipAddress}`;
  await rateLimiter.consume(PASSWORD_LIMIT, attemptKey);
  await rateLimiter.consume(ACCOUNT_PASSWORD_LIMIT, email);

  const user = await findUserByAuthId(db, createEmailAuthId(email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordCorrect) {
    throw new ApiError('invalid_credentials', 'email and password match no account');
  }
  await rateLimiter.reset(PASSWORD_LIMIT, attemptKey);
  await rateLimiter.reset(ACCOUNT_PASSWORD_LIMIT, email);
  return startSession(context, user);
}

export async function resetPassword(
  context: ServerContext,
  { password, ...answer }: ChallengeAnswer & { password: string },
): Promise<Session> {
  const { email } = await completeChallenge(context, 'password_reset', answer);
  const user = await findUserByAuthId(context.db, createEmailAuthId(email));
  if (!user) throw new ApiError('code_expired', 'the account of the challenge no longer exists');

  const passwordHash = await hashPassword(password);
  await context.db.transaction(async (transaction) => {
    await updateUser(transaction, user.id, { passwordHash });
    await deleteUserSessions(transaction, user.id);
    context.realtime.disconnectUser(transaction, user.id);
  });
  return startSession(context, { ...user, passwordHash });
}
