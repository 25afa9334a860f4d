import { usernameSchema, type Account } from '@kelok/core';
import type { Knex } from 'knex';

export async function setRole(db: Knex, username: string, role: Account['role']): Promise<void> {
  const updatedCount = await db('users')
    .where({ username: usernameSchema.safeParse(username).data ?? username, deletedAt: null })
    .update({ role });
  if (updatedCount === 0) throw new Error(`No account has the username ${username}`);
}
