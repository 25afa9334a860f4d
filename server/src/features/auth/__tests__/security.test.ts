import { accountEndpoints, authEndpoints } from '@kelok/core';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../../../../dev/seed/factories/users';
import { TEST_PASSWORD } from '../../../../../dev/seed/testLogins';
import { startTestServer } from '../../../../test/startTestServer';
import { insertSession } from '../sessionQueries';

const { callApi, context } = await startTestServer();

const NEW_PASSWORD = 'a new password';

async function createSecondSession(user) {
  return { token: await insertSession(context.db, user.id, context.clock.now()) };
}

function changePassword(user, currentPassword = TEST_PASSWORD) {
  return callApi(user, authEndpoints.changePassword, {
    body: { currentPassword, newPassword: NEW_PASSWORD },
  });
}

function signOutOthers(user) {
  return callApi(user, authEndpoints.signOutOthers);
}

test('the summary has the sign-in method and the number of other sessions', async () => {
  const user = await createUser(context);
  await createSecondSession(user);

  const { body } = await callApi(user, authEndpoints.getSecuritySummary);

  expect(body).toEqual({ signInMethod: 'email', otherSessionCount: 1 });
});

describe.each([
  ['changePassword', changePassword],
  ['signOutOthers', signOutOthers],
])('%s', (_name, sendRequest) => {
  test('revokes the other sessions', async () => {
    const user = await createUser(context);
    const secondSession = await createSecondSession(user);

    await sendRequest(user);

    expect((await callApi(secondSession, accountEndpoints.get)).status).toBe(401);
  });

  test('keeps the current session', async () => {
    const user = await createUser(context);

    await sendRequest(user);

    expect((await callApi(user, accountEndpoints.get)).status).toBe(200);
  });
});

test.each([
  [NEW_PASSWORD, 200],
  [TEST_PASSWORD, 400],
])('after a change, sign-in with %j returns %i', async (password, expectedStatus) => {
  const user = await createUser(context);
  await changePassword(user);

  const { status } = await callApi(null, authEndpoints.signIn, {
    body: { email: user.email, password },
  });

  expect(status).toBe(expectedStatus);
});

test('a change requires the current password', async () => {
  const { body } = await changePassword(await createUser(context), 'incorrect');

  expect(body.code).toBe('password_incorrect');
});

test('an account with no password cannot set one', async () => {
  const { body } = await changePassword(await createUser(context, { passwordHash: null }));

  expect(body.code).toBe('password_incorrect');
});

test('returns 429 after 10 incorrect current passwords', async () => {
  const user = await createUser(context);
  for (let index = 0; index < 10; index++) await changePassword(user, 'incorrect');

  expect((await changePassword(user)).status).toBe(429);
});
