import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Knex } from 'knex';

import type { AppleTokenClient } from '../../adapters/AppleTokenClient';
import type { ServerContext } from '../../context';
import { createSignature } from '../../cryptography';
import { ApiError } from '../../http/ApiError';
import type { JobDefinition } from '../../jobs/JobQueue';
import { buildAppleCallbackUrl } from './appleChallenges';
import type { VerifiedIdentity } from './verifyIdentityToken';

/** A refresh token. It is kept only because Apple requires its revocation at account deletion. */
export interface AppleToken {
  clientId: string;
  encryptedToken: string;
}

function deriveEncryptionKey({ config }: ServerContext): Buffer {
  return createSignature(config, 'apple-token');
}

export function getAppleTokenClient({ identityProviders }: ServerContext): AppleTokenClient {
  if (!identityProviders.appleTokens) {
    throw new ApiError('provider_disabled', 'apple has no configured private key');
  }
  return identityProviders.appleTokens;
}

export async function exchangeAppleCode(
  context: ServerContext,
  { audience: clientId, subject }: VerifiedIdentity,
  code: string,
): Promise<AppleToken> {
  const { config } = context;
  const redirectUri = clientId === config.APPLE_SERVICES_ID ? buildAppleCallbackUrl(config) : null;
  const grant = await getAppleTokenClient(context).exchangeCode({ clientId, code, redirectUri });
  if (grant?.subject !== subject) {
    throw new ApiError(
      'identity_rejected',
      'authorizationCode is used, expired or of another user',
    );
  }
  const encryptedToken = await new CompactEncrypt(Buffer.from(grant.refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveEncryptionKey(context));
  return { clientId, encryptedToken };
}

export async function storeAppleToken(db: Knex, userId: string, token: AppleToken): Promise<void> {
  await db('apple_tokens')
    .insert({ ...token, userId })
    .onConflict(['userId', 'clientId'])
    .merge();
}

export const revokeAppleTokenJob: JobDefinition<AppleToken> = {
  name: 'revoke-apple-token',
  // The retries span more than a day, which outlasts an outage at Apple.
  queueOptions: { retryLimit: 16 },
  async handleJob(context, { clientId, encryptedToken }) {
    const { plaintext } = await compactDecrypt(encryptedToken, deriveEncryptionKey(context));
    await getAppleTokenClient(context).revokeToken(clientId, Buffer.from(plaintext).toString());
  },
};

/**
 * For account deletion, before the user's row is removed. A job calls Apple, so an outage there
 * cannot refuse the deletion. Does nothing for a rider who never signed in with Apple.
 */
export async function revokeAppleTokens(
  { jobs }: ServerContext,
  transaction: Knex,
  userId: string,
): Promise<void> {
  const tokens = await transaction('apple_tokens')
    .where({ userId })
    .delete()
    .returning<AppleToken[]>(['clientId', 'encryptedToken']);
  for (const token of tokens) await jobs.enqueue(transaction, revokeAppleTokenJob, token);
}
