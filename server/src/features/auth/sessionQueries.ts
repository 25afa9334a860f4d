import type { Knex } from 'knex';

import { calculateSha256, generateToken } from '../../cryptography';
import { createQueryTemplate } from '../../db/createQueryTemplate';
import { hasRows } from '../../db/hasRows';
import type { UserRow } from '../account/userQueries';

const VIEWER_COLUMNS = ['id', 'username', 'language', 'role', 'status', 'suspendedUntil'] as const;

/** The account that makes a request. */
export type Viewer = Pick<UserRow, (typeof VIEWER_COLUMNS)[number]> & { sessionId: string };

/** Returns the token; only its hash is stored. */
export async function insertSession(db: Knex, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db('sessions').insert({ userId, tokenHash: calculateSha256(token), createdAt: now });
  return token;
}

const fetchViewers = createQueryTemplate<{ tokenHash: Buffer }, Viewer>((db, { tokenHash }) =>
  db('sessions')
    .join('users', 'users.id', 'sessions.userId')
    .where('sessions.tokenHash', tokenHash)
    .select('sessions.id as sessionId', ...VIEWER_COLUMNS.map((column) => `users.${column}`)),
);

export async function findViewerByToken(db: Knex, token: string): Promise<Viewer | undefined> {
  const [viewer] = await fetchViewers(db, { tokenHash: calculateSha256(token) });
  return viewer;
}

export function buildOtherSessionsQuery(db: Knex, viewer: Viewer): Knex.QueryBuilder {
  return db('sessions').where({ userId: viewer.id }).whereNot({ id: viewer.sessionId });
}

export async function deleteSession(db: Knex, sessionId: string): Promise<void> {
  await db('sessions').where({ id: sessionId }).delete();
}

/** Keeps the token hashes, by which `isDeletedAccountToken` recognizes the account's phones. */
export async function revokeDeletedAccountSessions(
  db: Knex,
  userId: string,
  deletedAt: Date,
): Promise<void> {
  await db.raw(
    `with revoked as (delete from sessions where "userId" = :userId returning "tokenHash")
     insert into deleted_account_tokens select "tokenHash", :deletedAt from revoked`,
    { userId, deletedAt },
  );
}

export function isDeletedAccountToken(db: Knex, token: string): Promise<boolean> {
  return hasRows(db('deleted_account_tokens').where({ tokenHash: calculateSha256(token) }));
}

export async function deleteUserSessions(db: Knex, userId: string): Promise<void> {
  await db('sessions').where({ userId }).delete();
}
