import {
  APPLE_RETURN_HOST,
  platformAuthEndpoints,
  type appleCallbackFormSchema,
  type AppleChallenge,
} from '@kelok/core';
import { addMinutes } from 'date-fns';
import type { z } from 'zod';

import { APPLE_ORIGIN } from '../../adapters/AppleTokenClient';
import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { calculateSha256, generateToken } from '../../cryptography';
import { ApiError } from '../../http/ApiError';

const NONCE_TTL_MINUTES = 15;

function hashNonce(nonce: string): string {
  return calculateSha256(nonce).toString('hex');
}

export function buildAppleCallbackUrl(config: Config): string {
  return config.PUBLIC_URL + platformAuthEndpoints.receiveAppleCallback.path;
}

function buildWebUrl(config: Config, nonceHash: string): string | null {
  if (!config.APPLE_SERVICES_ID) return null;
  const query = new URLSearchParams({
    client_id: config.APPLE_SERVICES_ID,
    redirect_uri: buildAppleCallbackUrl(config),
    response_mode: 'form_post',
    scope: 'email',
    nonce: nonceHash,
  });
  // Apple documents `%20` for a space, which URLSearchParams would write as `+`.
  return `${APPLE_ORIGIN}/auth/authorize?response_type=code%20id_token&${query.toString()}`;
}

/** An intent URL names the package, so no other app that claims the scheme receives the tokens. */
export function buildAppReturnUrl(
  config: Config,
  { id_token: identityToken, code: authorizationCode }: z.infer<typeof appleCallbackFormSchema>,
): string {
  const query = new URLSearchParams(
    identityToken && authorizationCode ? { identityToken, authorizationCode } : {},
  );
  return `intent://${APPLE_RETURN_HOST}?${query.toString()}#Intent;package=${config.APP_ID};scheme=kelok;end`;
}

export async function createAppleChallenge({
  db,
  clock,
  config,
}: ServerContext): Promise<AppleChallenge> {
  const nonce = generateToken();
  const nonceHash = hashNonce(nonce);
  const now = clock.now();
  await db('apple_nonces').where('expiresAt', '<', now).delete();
  await db('apple_nonces').insert({ nonceHash, expiresAt: addMinutes(now, NONCE_TTL_MINUTES) });
  return { nonce, nonceHash, webUrl: buildWebUrl(config, nonceHash) };
}

/** Succeeds once for each challenge, and only for a token that was issued for it. */
export async function consumeAppleNonce(
  { db, clock }: ServerContext,
  nonce: string,
  tokenNonce: string | undefined,
): Promise<void> {
  const nonceHash = hashNonce(nonce);
  if (nonceHash !== tokenNonce) {
    throw new ApiError('identity_rejected', 'identityToken was not issued for nonce');
  }
  const rowCount = await db('apple_nonces')
    .where({ nonceHash })
    .where('expiresAt', '>', clock.now())
    .delete();
  if (rowCount === 0) throw new ApiError('identity_rejected', 'nonce is unknown, used or expired');
}
