import type { Knex } from 'knex';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { createSignature } from '../../cryptography';
import { hasRows } from '../../db/hasRows';
import { ApiError } from '../../http/ApiError';
import type { UserRow } from '../account/userQueries';

type Identity = Pick<UserRow, 'authId' | 'email'>;

/** Both count: an address can return through another provider, and a subject with another address. */
function hashIdentity(config: Config, { authId, email }: Identity): Buffer[] {
  return [authId, email].map((value) => createSignature(config, `banned-identity:${value}`));
}

/** Makes a ban outlast the deletion of its account. */
export async function recordBannedIdentity(
  { config }: ServerContext,
  transaction: Knex,
  identity: Identity,
): Promise<void> {
  await transaction('banned_identities')
    .insert(hashIdentity(config, identity).map((hash) => ({ hash })))
    .onConflict()
    .ignore();
}

/** Stops a banned rider from opening a new account, whether or not the banned one still exists. */
export async function assertIdentityNotBanned(
  { db, config }: ServerContext,
  identity: Identity,
): Promise<void> {
  const isBanned =
    (await hasRows(db('users').where({ email: identity.email, status: 'banned' }))) ||
    (await hasRows(db('banned_identities').whereIn('hash', hashIdentity(config, identity))));
  if (isBanned) throw new ApiError('account_banned', 'email or authId belongs to a banned account');
}
