import type { Account, Language, Privacy, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import { createNotFoundError } from '../../http/ApiError';

export interface UserRow {
  id: string;
  authId: string;
  email: string;
  passwordHash: string | null;
  username: string | null;
  usernameChangedAt: Date | null;
  avatar: StoredPhoto | null;
  bio: string;
  locationText: string;
  language: Language;
  privacy: Privacy;
  role: Account['role'];
  status: Account['status'];
  suspendedUntil: Date | null;
  createdAt: Date;
  /** Set from the deletion of the account until its rows are purged. */
  deletedAt: Date | null;
}

export type NewUser = Pick<UserRow, 'authId' | 'email' | 'passwordHash' | 'language'> & {
  birthDate: string;
};

export function createEmailAuthId(email: string): string {
  return `email:${email}`;
}

export async function findUserByAuthId(db: Knex, authId: string): Promise<UserRow | undefined> {
  return db<UserRow>('users').where({ authId }).first();
}

export async function getUser(db: Knex, userId: string): Promise<UserRow> {
  const user = await db<UserRow>('users').where({ id: userId }).first();
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

/** Returns the user's row, and keeps other writers out of it until `transaction` ends. */
export async function lockUser(transaction: Knex.Transaction, userId: string): Promise<UserRow> {
  await transaction('users').where({ id: userId }).forNoKeyUpdate().select('id');
  return getUser(transaction, userId);
}

/** Throws `not_found` for an account that was deleted after its request was authorized. */
export function runWithUserLock<Result>(
  db: Knex,
  userId: string,
  callback: (transaction: Knex.Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.deletedAt) throw createNotFoundError('user', userId);
    return callback(transaction, user);
  });
}

/** Returns undefined when `user.authId` already has an account. */
export async function insertUser(db: Knex, user: NewUser, now: Date): Promise<UserRow | undefined> {
  const [row] = await db('users')
    .insert({ ...user, legalAcceptedAt: now, createdAt: now })
    .onConflict('authId')
    .ignore()
    .returning<UserRow[]>('*');
  return row;
}

export async function updateUser(
  db: Knex,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  if (Object.keys(changes).length > 0) await db('users').where({ id: userId }).update(changes);
}
