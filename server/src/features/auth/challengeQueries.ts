import type { Knex } from 'knex';

import type { Config } from '../../config';
import { createSignature } from '../../cryptography';
import type { NewUser } from '../account/userQueries';
import { MAX_CODE_ATTEMPT_COUNT } from './authLimits';

export interface ChallengeRow {
  id: string;
  purpose: 'sign_up' | 'password_reset';
  email: string;
  /** The account to create. No user exists before verification, so none can squat on an address. */
  signUp: NewUser | null;
  /** Null until the code is sent. */
  codeHash: Buffer | null;
  attemptCount: number;
  expiresAt: Date;
}

export type NewChallenge = Pick<ChallengeRow, 'purpose' | 'email' | 'signUp'>;

/** Keyed, because an unkeyed hash of six digits is reversed at once. */
export function hashCode(config: Config, challengeId: string, code: string): Buffer {
  return createSignature(config, `email-code:${challengeId}:${code}`);
}

export async function insertChallenge(
  db: Knex,
  challenge: NewChallenge & Pick<ChallengeRow, 'id' | 'expiresAt'>,
): Promise<void> {
  await db('email_challenges').insert(challenge);
}

export async function findChallenge(db: Knex, id: string): Promise<ChallengeRow | undefined> {
  return db<ChallengeRow>('email_challenges').where({ id }).first();
}

export async function replaceChallengeCode(
  db: Knex,
  id: string,
  code: Pick<ChallengeRow, 'codeHash' | 'expiresAt'>,
): Promise<void> {
  await db('email_challenges')
    .where({ id })
    .update({ ...code, attemptCount: 0 });
}

/** Counts an attempt atomically. Returns undefined if the challenge is expired or exhausted. */
export async function claimChallengeAttempt(
  db: Knex,
  filter: Pick<ChallengeRow, 'id' | 'purpose'>,
  now: Date,
): Promise<ChallengeRow | undefined> {
  const [challenge] = await db('email_challenges')
    .where(filter)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_CODE_ATTEMPT_COUNT)
    .increment('attemptCount')
    .returning<ChallengeRow[]>('*');
  return challenge;
}

/** Returns the ids of the deleted challenges. */
export async function deleteChallengesForEmail(db: Knex, email: string): Promise<string[]> {
  const rows = await db<ChallengeRow>('email_challenges').where({ email }).delete().returning('id');
  return rows.map(({ id }) => id);
}

export async function deleteChallengesExpiredBefore(db: Knex, time: Date): Promise<void> {
  await db('email_challenges').where('expiresAt', '<', time).delete();
}
