import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@kelok/core';
import type { Knex } from 'knex';

/** Returns a random code that no group has. */
export async function generateInviteCode(db: Knex): Promise<string> {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const group: unknown = await db('groups').where({ inviteCode }).first('id');
  return group ? generateInviteCode(db) : inviteCode;
}
