import { randomUUID } from 'node:crypto';

import { accountEndpoints, authEndpoints, platformAuthEndpoints } from '@kelok/core';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../../../../dev/seed/factories/users';
import { FakeIdentityProvider } from '../../../../../dev/server/FakeIdentityProvider';
import { waitForCode } from '../../../../test/emailCodes';
import { startTestServer } from '../../../../test/startTestServer';
import { revokeAppleTokens } from '../appleTokens';
import { signInWithPlatform } from '../platformAuthService';

const { callApi, context, fakes, url } = await startTestServer();

const consent = { birthDate: '1994-03-12', legalAccepted: true, language: 'th' };

async function createCredential(provider, overrides = {}, issuer = fakes.identity) {
  const { body: challenge } = await callApi(null, platformAuthEndpoints.createAppleChallenge);
  const sub = randomUUID();
  const claims = { sub, email: `${sub}@kelok.test`, nonce: challenge.nonceHash, ...overrides };
  return { provider, nonce: challenge.nonce, ...(await issuer.issueTokens(provider, claims)) };
}

function signIn(credential, overrides = {}) {
  return callApi(null, platformAuthEndpoints.signIn, {
    body: { ...credential, consent, ...overrides },
  });
}

async function createAccount(provider, claims = {}) {
  return (await signIn(await createCredential(provider, claims))).body.account;
}

async function banUser({ id }) {
  await context.db('users').where({ id }).update({ status: 'banned' });
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('creates an account with no username and a working session', async () => {
    const { body: session } = await signIn(await createCredential(provider));

    expect((await callApi(session, accountEndpoints.get)).body).toMatchObject({
      username: null,
      language: 'th',
    });
  });

  test('a returning subject needs neither consent nor an e-mail claim', async () => {
    const sub = randomUUID();
    const account = await createAccount(provider, { sub });
    const credential = await createCredential(provider, { sub, email: undefined });

    const { body } = await signIn(credential, { consent: undefined });

    expect(body.account.id).toBe(account.id);
  });

  test.each([
    ['audience', { aud: 'another.app' }],
    ['issuer', { iss: 'https://issuer.test' }],
    ['expiry', { exp: 1_600_000_000 }],
    ['missing expiry', { exp: undefined }],
    ['missing subject', { sub: undefined }],
  ])('refuses a token for its %s', async (_name, claims) => {
    const { body } = await signIn(await createCredential(provider, claims));

    expect(body.code).toBe('identity_rejected');
  });

  test('refuses a token signed with another key', async () => {
    const credential = await createCredential(provider, {}, new FakeIdentityProvider());

    expect((await signIn(credential)).body.message).toContain('signature verification failed');
  });

  test('refuses an unsigned token', async () => {
    const credential = await createCredential(provider);
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

    expect((await signIn(credential, { identityToken })).body.code).toBe('identity_rejected');
  });

  test('a new account requires consent', async () => {
    const { body } = await signIn(await createCredential(provider), { consent: undefined });

    expect(body.code).toBe('consent_required');
  });

  test('accepts the same credential again once consent is added', async () => {
    const credential = await createCredential(provider);
    await signIn(credential, { consent: undefined });

    expect((await signIn(credential)).status).toBe(200);
  });

  test('refuses a rider under 18', async () => {
    const birthDate = `${context.clock.now().getUTCFullYear() - 17}-01-01`;

    const { body } = await signIn(await createCredential(provider), {
      consent: { ...consent, birthDate },
    });

    expect(body.code).toBe('underage');
  });

  test.each([false, 'false'])('refuses a new account whose email_verified is %j', async (value) => {
    const { body } = await signIn(await createCredential(provider, { email_verified: value }));

    expect(body.code).toBe('email_unverified');
  });

  test('refuses a banned account', async () => {
    const sub = randomUUID();
    await banUser(await createAccount(provider, { sub }));

    expect((await signIn(await createCredential(provider, { sub }))).body.code).toBe(
      'account_banned',
    );
  });

  test('does not link to the account with the same e-mail address', async () => {
    const user = await createUser(context);

    expect((await createAccount(provider, { email: user.email })).id).not.toBe(user.id);
  });

  test('refuses the address of a banned e-mail account', async () => {
    const { email } = await createUser(context, { status: 'banned' });

    expect((await signIn(await createCredential(provider, { email }))).body.code).toBe(
      'account_banned',
    );
  });
});

test('an e-mail sign-up refuses the address of a banned platform account', async () => {
  const account = await createAccount('google');
  await banUser(account);
  const signUp = { ...consent, email: account.email, password: 'a long password' };
  const { body: challenge } = await callApi(null, authEndpoints.signUp, { body: signUp });
  const code = await waitForCode(fakes.smtp, account.email);

  const { body } = await callApi(null, authEndpoints.verifyEmail, { body: { ...challenge, code } });

  expect(body.code).toBe('account_banned');
});

describe('only Google', () => {
  test('accepts the issuer without its scheme', async () => {
    expect(
      (await signIn(await createCredential('google', { iss: 'accounts.google.com' }))).status,
    ).toBe(200);
  });

  test('refuses every token when no audience is configured', async () => {
    const config = { ...context.config, GOOGLE_CLIENT_IDS: [] };

    const result = signInWithPlatform({ ...context, config }, await createCredential('google'));

    await expect(result).rejects.toMatchObject({ code: 'provider_disabled' });
  });

  test('reports an unreachable key set as unavailable', async () => {
    const identityProviders = { keySets: { google: () => Promise.reject(new Error('timeout')) } };
    const logger = context.logger.child({}, { level: 'silent' });

    const result = signInWithPlatform(
      { ...context, identityProviders, logger },
      await createCredential('google'),
    );

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('only Apple', () => {
  test('refuses a token that was issued for another nonce', async () => {
    const { nonce } = await createCredential('apple');

    expect((await signIn(await createCredential('apple'), { nonce })).body.code).toBe(
      'identity_rejected',
    );
  });

  test('accepts a nonce once', async () => {
    const credential = await createCredential('apple');
    await signIn(credential);

    expect((await signIn(credential)).body.message).toBe('nonce is unknown, used or expired');
  });

  test('refuses a nonce after 15 minutes', async () => {
    const credential = await createCredential('apple');

    fakes.clock.advanceTime(15 * 60_000);

    expect((await signIn(credential)).body.message).toBe('nonce is unknown, used or expired');
  });

  test('refuses the authorization code of another user', async () => {
    const { authorizationCode } = await createCredential('apple');

    const { body } = await signIn(await createCredential('apple'), { authorizationCode });

    expect(body.code).toBe('identity_rejected');
  });

  test('accepts a token of the web flow', async () => {
    const credential = await createCredential('apple', { aud: context.config.APPLE_SERVICES_ID });

    expect((await signIn(credential)).status).toBe(200);
  });

  test('the web flow URL holds the hashed nonce and the callback', async () => {
    const { body } = await callApi(null, platformAuthEndpoints.createAppleChallenge);

    expect(Object.fromEntries(new URL(body.webUrl).searchParams)).toEqual({
      client_id: 'app.kelok.web',
      redirect_uri: `${url}/auth/platform/apple/callback`,
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'email',
      nonce: body.nonceHash,
    });
  });

  test.each([
    [{ id_token: 'a.b.c', code: 'x#;y' }, 'identityToken=a.b.c&authorizationCode=x%23%3By'],
    [{ error: 'user_cancelled_authorize' }, ''],
  ])('the callback redirects %j to the app package', async (form, expectedQuery) => {
    const response = await fetch(`${url}/auth/platform/apple/callback`, {
      method: 'POST',
      body: new URLSearchParams(form),
      redirect: 'manual',
    });

    expect(response.headers.get('location')).toBe(
      `intent://apple-sign-in?${expectedQuery}#Intent;package=app.kelok;scheme=kelok;end`,
    );
  });

  test('stores the refresh token encrypted', async () => {
    const account = await createAccount('apple');

    const row = await context.db('apple_tokens').where({ userId: account.id }).first();

    expect(row.encryptedToken).not.toContain('refresh-');
  });

  test('revokeAppleTokens reaches Apple even when the user row is deleted with it', async () => {
    const sub = randomUUID();
    const account = await createAccount('apple', { sub });

    await context.db.transaction(async (transaction) => {
      await revokeAppleTokens(context, transaction, account.id);
      await transaction('users').where({ id: account.id }).delete();
    });

    await expect.poll(() => fakes.identity.revokedSubjects).toEqual([sub]);
  });
});
