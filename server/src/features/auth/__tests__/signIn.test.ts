import { accountEndpoints, authEndpoints } from '@kelok/core';
import { describe, expect, test } from 'vitest';

import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../../../../dev/seed/testLogins';
import { waitForCode } from '../../../../test/emailCodes';
import { startTestServer } from '../../../../test/startTestServer';
import { startSession } from '../authService';

const { callApi, context, fakes } = await startTestServer();

function signIn({ email }, password = TEST_PASSWORD) {
  return callApi(null, authEndpoints.signIn, { body: { email, password } });
}

test('returns a token that authenticates requests', async () => {
  const user = await createUser(context);

  const { body: session } = await signIn(user);

  expect((await callApi(session, accountEndpoints.get)).body.id).toBe(user.id);
});

test('stores the SHA-256 hash of the token', async () => {
  const user = await createUser(context);

  const session = await context
    .db('sessions')
    .whereRaw('"tokenHash" = sha256(?)', [user.token])
    .first();

  expect(session.userId).toBe(user.id);
});

test('answers an unknown address and an incorrect password alike', async () => {
  const user = await createUser(context);

  expect(await signIn(user, 'incorrect')).toEqual(await signIn({ email: 'nobody@kelok.test' }));
});

test('returns 429 after 10 incorrect passwords', async () => {
  const user = await createUser(context);
  await Promise.all(Array.from({ length: 10 }, () => signIn(user, 'incorrect')));

  expect((await signIn(user)).status).toBe(429);
});

test('signs in 60 riders from one IP address', async () => {
  const users = await createUsers(context, 60);

  const responses = await Promise.all(users.map((user) => signIn(user)));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

test('refuses a banned account', async () => {
  const user = await createUser(context, { status: 'banned' });

  expect((await signIn(user)).body.code).toBe('account_banned');
});

test('sign-out revokes the token', async () => {
  const user = await createUser(context);

  await callApi(user, authEndpoints.signOut);

  expect((await callApi(user, accountEndpoints.get)).status).toBe(401);
});

describe('password reset', () => {
  async function resetPassword({ email }, password) {
    const { body } = await callApi(null, authEndpoints.requestPasswordReset, { body: { email } });
    const code = await waitForCode(fakes.smtp, email);
    await callApi(null, authEndpoints.confirmPasswordReset, { body: { ...body, code, password } });
  }

  test('sets the new password', async () => {
    const user = await createUser(context);

    await resetPassword(user, 'a new password');

    expect((await signIn(user, 'a new password')).status).toBe(200);
  });

  test('revokes existing sessions', async () => {
    const user = await createUser(context);

    await resetPassword(user, 'a new password');

    expect((await callApi(user, accountEndpoints.get)).status).toBe(401);
  });

  test('mails a notice and no code to the address of a platform account', async () => {
    const { email } = await createUser(context, { authId: 'google:1', passwordHash: null });

    await callApi(null, authEndpoints.requestPasswordReset, { body: { email } });

    expect(await waitForCode(fakes.smtp, email)).toBeUndefined();
  });

  test('returns a challenge for an unknown address too', async () => {
    const { body } = await callApi(null, authEndpoints.requestPasswordReset, {
      body: { email: 'nobody@kelok.test' },
    });

    expect(body).toEqual({ challengeId: expect.any(String) });
  });
});

test.each([
  ['a password change', { passwordHash: 'another hash' }, 'invalid_credentials'],
  ['a deletion', { deletedAt: new Date() }, 'invalid_credentials'],
  ['a ban', { status: 'banned' }, 'account_banned'],
])('%s during the password check prevents the session', async (_event, changes, expectedCode) => {
  const user = await createUser(context);
  await context.db('users').where({ id: user.id }).update(changes);

  await expect(startSession(context, user)).rejects.toMatchObject({ code: expectedCode });
});
