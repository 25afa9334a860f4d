import { randomUUID } from 'node:crypto';

import { EMAIL_CODE_TTL_MINUTES } from '@kelok/core';
import { addMinutes } from 'date-fns';

import type { ServerContext } from '../../context';
import { isSameSignature } from '../../cryptography';
import { ApiError } from '../../http/ApiError';
import { DAILY_CODE_LIMIT, HOURLY_CODE_LIMIT } from './authLimits';
import { sendCodeJob } from './challengeJobs';
import {
  claimChallengeAttempt,
  deleteChallengesForEmail,
  findChallenge,
  hashCode,
  insertChallenge,
  type ChallengeRow,
  type NewChallenge,
} from './challengeQueries';

export interface ChallengeAnswer {
  challengeId: string;
  code: string;
}

function createExpiredError(challengeId: string): ApiError {
  return new ApiError('code_expired', `challenge ${challengeId} is expired, used or exhausted`);
}

async function consumeCodeLimits({ rateLimiter }: ServerContext, email: string): Promise<void> {
  await rateLimiter.consume(HOURLY_CODE_LIMIT, email);
  await rateLimiter.consume(DAILY_CODE_LIMIT, email);
}

/** The result is the same whether or not the address has an account. */
export async function startChallenge(
  context: ServerContext,
  challenge: NewChallenge,
): Promise<{ challengeId: string }> {
  await consumeCodeLimits(context, challenge.email);
  const challengeId = randomUUID();
  const expiresAt = addMinutes(context.clock.now(), EMAIL_CODE_TTL_MINUTES);
  await context.db.transaction(async (transaction) => {
    await insertChallenge(transaction, { ...challenge, id: challengeId, expiresAt });
    await context.jobs.enqueue(transaction, sendCodeJob, { challengeId });
  });
  return { challengeId };
}

export async function resendCode(context: ServerContext, challengeId: string): Promise<void> {
  const challenge = await findChallenge(context.db, challengeId);
  if (!challenge) throw createExpiredError(challengeId);
  await consumeCodeLimits(context, challenge.email);
  await context.jobs.enqueue(context.db, sendCodeJob, { challengeId });
}

/** Checks the code and invalidates every code of the address. */
export async function completeChallenge(
  { db, clock, config }: ServerContext,
  purpose: ChallengeRow['purpose'],
  { challengeId, code }: ChallengeAnswer,
): Promise<ChallengeRow> {
  const challenge = await claimChallengeAttempt(db, { id: challengeId, purpose }, clock.now());
  if (!challenge) throw createExpiredError(challengeId);

  const actualHash = hashCode(config, challengeId, code);
  if (!challenge.codeHash || !isSameSignature(actualHash, challenge.codeHash)) {
    throw new ApiError('code_incorrect', `code does not match challenge ${challengeId}`);
  }
  // Of two concurrent requests with the correct code, only one deletes the row.
  const deletedIds = await deleteChallengesForEmail(db, challenge.email);
  if (!deletedIds.includes(challengeId)) throw createExpiredError(challengeId);
  return challenge;
}
