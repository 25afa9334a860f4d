import { randomBytes, randomUUID } from 'node:crypto';

import type { ServerContext } from '@kelok/server/context';
import {
  createEmailAuthId,
  getUser,
  type UserRow,
} from '@kelok/server/features/account/userQueries';
import { hashPassword } from '@kelok/server/features/auth/passwords';
import { insertSession, type Viewer } from '@kelok/server/features/auth/sessionQueries';

import { TEST_PASSWORD } from '../testLogins';

export type Rider = Pick<UserRow, 'id'>;
export type TestUser = UserRow & Viewer & { token: string };

const passwordHash = hashPassword(TEST_PASSWORD);

/** Inserts a verified, signed-in rider whose password is `TEST_PASSWORD`. */
export async function createUser(
  { db, clock }: Pick<ServerContext, 'db' | 'clock'>,
  overrides: Partial<UserRow> = {},
): Promise<TestUser> {
  const now = clock.now();
  const username = overrides.username ?? `rider_${randomBytes(5).toString('hex')}`;
  const email = overrides.email ?? `${username}@kelok.test`;
  const id = overrides.id ?? randomUUID();
  await db('users').insert({
    id,
    authId: createEmailAuthId(email),
    email,
    username,
    passwordHash: await passwordHash,
    birthDate: '1994-03-12',
    language: 'en',
    legalAcceptedAt: now,
    createdAt: now,
    ...overrides,
  });
  const token = await insertSession(db, id, now);
  const session = await db('sessions').where({ userId: id }).first<{ id: string }>('id');
  return { ...(await getUser(db, id)), token, sessionId: session.id };
}

export function createUsers(context: ServerContext, count: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: count }, () => createUser(context)));
}
