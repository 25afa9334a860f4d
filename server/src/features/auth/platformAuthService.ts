import type { Consent, PlatformCredential, Session } from '@kelok/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import { findUserByAuthId, insertUser, type NewUser } from '../account/userQueries';
import { assertIdentityNotBanned } from '../deletion/bannedIdentities';
import { consumeAppleNonce } from './appleChallenges';
import { exchangeAppleCode, storeAppleToken, type AppleToken } from './appleTokens';
import { assertAdult, startSession } from './authService';
import { verifyIdentityToken } from './verifyIdentityToken';

async function validateNewUser(
  context: ServerContext,
  authId: string,
  email: string | undefined,
  consent: Consent | undefined,
): Promise<NewUser> {
  if (!email) throw new ApiError('email_unverified', 'identityToken has no verified email');
  await assertIdentityNotBanned(context, { authId, email });
  if (!consent) throw new ApiError('consent_required', 'a new account requires consent');
  assertAdult(consent, context.clock.now());
  const { birthDate, language } = consent;
  return { authId, email, passwordHash: null, birthDate, language };
}

/** An identity is its provider and subject. An equal e-mail address never links two accounts. */
export async function signInWithPlatform(
  context: ServerContext,
  request: PlatformCredential & { consent?: Consent },
): Promise<Session> {
  const { db, clock } = context;
  const identity = await verifyIdentityToken(context, request.provider, request.identityToken);
  const authId = `${request.provider}:${identity.subject}`;
  // Before the nonce and the code are spent, so that the app can send them again with consent.
  const newUser = (await findUserByAuthId(db, authId))
    ? null
    : await validateNewUser(context, authId, identity.email, request.consent);

  let appleToken: AppleToken | null = null;
  if (request.provider === 'apple') {
    await consumeAppleNonce(context, request.nonce, identity.nonce);
    appleToken = await exchangeAppleCode(context, identity, request.authorizationCode);
  }

  if (newUser) await insertUser(db, newUser, clock.now());
  const user = await findUserByAuthId(db, authId);
  if (!user) throw new ApiError('identity_rejected', 'the account was deleted during sign-in');
  if (appleToken) await storeAppleToken(db, user.id, appleToken);
  return startSession(context, user);
}
