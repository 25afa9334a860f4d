import { randomUUID } from 'node:crypto';

import { supportEndpoints } from '@kelok/core';
import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, fakes } = await startTestServer();

function sendRequest(user, overrides = {}) {
  const body = {
    id: randomUUID(),
    topic: 'problem',
    message: 'Help',
    clientDescription: 'Kelok 1',
    ...overrides,
  };
  return callApi(user, supportEndpoints.createRequest, { body });
}

test('the support address needs no session', async () => {
  expect((await callApi(null, supportEndpoints.getAddress)).body).toEqual({
    email: 'support@kelok.test',
  });
});

test('mails the message to the support address, with the rider as Reply-To', async () => {
  const user = await createUser(context);

  await sendRequest(user, { message: 'การบันทึกหยุดเอง' });

  await expect
    .poll(() => fakes.smtp.listMessages('support@kelok.test'))
    .toContainEqual(
      expect.objectContaining({
        replyTo: user.email,
        text: expect.stringContaining('การบันทึกหยุดเอง'),
      }),
    );
});

test('a repeated request enqueues one mail', async () => {
  const user = await createUser(context);
  const id = randomUUID();
  await sendRequest(user, { id });

  await sendRequest(user, { id });

  expect(await context.db('pgboss.job').whereRaw(`data ->> 'requestId' = ?`, [id])).toHaveLength(1);
});

test('a suspended rider can write', async () => {
  const user = await createUser(context, {
    status: 'suspended',
    suspendedUntil: addDays(new Date(), 7),
  });

  expect((await sendRequest(user)).status).toBe(204);
});

test('returns 429 for the 11th request in an hour', async () => {
  const user = await createUser(context);
  for (let index = 0; index < 10; index++) await sendRequest(user);

  expect((await sendRequest(user)).status).toBe(429);
});
