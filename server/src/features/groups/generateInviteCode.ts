import { randomInt } from 'node:crypto';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@kelok/core';
import type { Knex } from 'knex';

import { hasRows } from '../../db/hasRows';

/** Returns a random code that no group has. */
export async function generateInviteCode(db: Knex): Promise<string> {
  const inviteCode = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const isTaken = await hasRows(db('groups').where({ inviteCode }));
  return isTaken ? generateInviteCode(db) : inviteCode;
}
