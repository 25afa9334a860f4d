import { randomUUID } from 'node:crypto';

import { authEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createUser } from '../../../../../dev/seed/factories/users';
import { waitForCode } from '../../../../test/emailCodes';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, fakes } = await startTestServer();

function requestSignUp(overrides) {
  const body = {
    email: `${randomUUID()}@kelok.test`,
    password: 'correct horse',
    birthDate: '1990-01-01',
    legalAccepted: true,
    language: 'en',
    ...overrides,
  };
  return callApi(null, authEndpoints.signUp, { body });
}

async function startSignUp(email = `${randomUUID()}@kelok.test`, overrides = {}) {
  const messageCount = fakes.smtp.listMessages(email).length + 1;
  const { body } = await requestSignUp({ email, ...overrides });
  return {
    challengeId: body.challengeId,
    code: await waitForCode(fakes.smtp, email, messageCount),
  };
}

function verifyEmail(answer) {
  return callApi(null, authEndpoints.verifyEmail, { body: answer });
}

test('creates the account from the mailed code', async () => {
  const answer = await startSignUp('sari@kelok.test', { email: ' Sari@Kelok.test ' });

  const { body } = await verifyEmail(answer);

  expect(body.account).toMatchObject({ email: 'sari@kelok.test', username: null });
});

test('accepts a code typed with a space', async () => {
  const { challengeId, code } = await startSignUp();

  const { status } = await verifyEmail({ challengeId, code: code.replace(/.../, '$& ') });

  expect(status).toBe(200);
});

test('stores the password as an Argon2id hash', async () => {
  const { body } = await verifyEmail(await startSignUp());

  const user = await context.db('users').where({ id: body.account.id }).first();

  expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
});

test('writes the mail in the chosen language', async () => {
  await startSignUp('somchai@kelok.test', { language: 'th' });

  expect(fakes.smtp.listMessages('somchai@kelok.test')[0].subject).toContain('รหัสสมัคร');
});

test.each([
  ['2026-06-14T23:00:00Z', 0, 403],
  ['2026-06-14T16:00:00Z', 420, 403],
  ['2026-06-14T17:00:00Z', 420, 200],
  ['2026-06-15T00:00:00Z', 0, 200],
])('for birth date 2008-06-15 at %s with offset %i, returns %i', async (now, offset, expected) => {
  fakes.clock.setTime(now);

  const { status } = await requestSignUp({ birthDate: '2008-06-15', utcOffsetMinutes: offset });

  expect(status).toBe(expected);
});

test('requires acceptance of the legal documents', async () => {
  const { body } = await requestSignUp({ legalAccepted: false });

  expect(body.details.fields).toEqual(['legalAccepted']);
});

test('accepts a code once', async () => {
  const answer = await startSignUp();

  const responses = await Promise.all([verifyEmail(answer), verifyEmail(answer)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('refuses a code after 15 minutes', async () => {
  const answer = await startSignUp();
  fakes.clock.advanceTime(15 * 60_000);

  expect((await verifyEmail(answer)).body.code).toBe('code_expired');
});

test('refuses the correct code after 5 incorrect ones', async () => {
  const answer = await startSignUp();
  const incorrectAnswer = { ...answer, code: answer.code === '000000' ? '111111' : '000000' };
  await Promise.all(Array.from({ length: 5 }, () => verifyEmail(incorrectAnswer)));

  expect((await verifyEmail(answer)).body.code).toBe('code_expired');
});

test('accepts a resent code after the first has expired', async () => {
  const { challengeId } = await startSignUp('late@kelok.test');
  fakes.clock.advanceTime(60 * 60_000);

  await callApi(null, authEndpoints.resendCode, { body: { challengeId } });

  const code = await waitForCode(fakes.smtp, 'late@kelok.test', 2);
  expect((await verifyEmail({ challengeId, code })).status).toBe(200);
});

test('mails a notice and no code when the address has an account', async () => {
  const user = await createUser(context);

  expect(await startSignUp(user.email)).toEqual({
    challengeId: expect.any(String),
    code: undefined,
  });
});

test('the password of an unverified sign-up does not open the real owner’s account', async () => {
  const email = 'owner@kelok.test';
  await startSignUp(email, { password: 'unverified password' });
  await verifyEmail(await startSignUp(email));

  const { body } = await callApi(null, authEndpoints.signIn, {
    body: { email, password: 'unverified password' },
  });

  expect(body.code).toBe('invalid_credentials');
});
