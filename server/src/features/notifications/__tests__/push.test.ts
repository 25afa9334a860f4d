import { randomUUID } from 'node:crypto';

import {
  authEndpoints,
  getNotificationDefinition,
  NOTIFICATION_TYPES,
  notificationEndpoints,
} from '@kelok/core';
import { expect, test } from 'vitest';

import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { notifyRiders, pushToRiders, withdrawNotifications } from '../notificationService';

const server = await startTestServer();
const { callApi, fakes } = server;
const { db } = server.context;

// Jobs wait here until `runJobs`, so that a test can assert that no push was sent.
const pendingJobs = [];
const jobs = { enqueue: async (_db, definition, data) => pendingJobs.push({ definition, data }) };
const context = { ...server.context, jobs };

async function runJobs() {
  while (pendingJobs.length > 0) {
    const { definition, data } = pendingJobs.shift();
    await definition.handleJob(context, data);
  }
}

async function createEvent(overrides = {}, language = 'en') {
  const [actor, recipient] = [await createUser(context), await createUser(context, { language })];
  const event = {
    type: 'like',
    actorId: actor.id,
    refId: randomUUID(),
    recipientIds: [recipient.id],
    ...overrides,
  };
  return { actor, recipient, event, token: await createPushToken(context, recipient) };
}

function listPushes(token) {
  return fakes.push.messages.filter((message) => message.token === token);
}

function registerToken(user, token) {
  return callApi(user, notificationEndpoints.registerPushToken, {
    body: { platform: 'ios', token },
  });
}

test('the job queue delivers a push with its payload', async () => {
  const { recipient, event, token } = await createEvent();

  await db.transaction((transaction) => notifyRiders(server.context, transaction, event));

  await expect
    .poll(() => listPushes(token))
    .toMatchObject([{ payload: { userId: recipient.id, type: 'like', refId: event.refId } }]);
});

test('a push is in the language of its recipient', async () => {
  const { actor, event, token } = await createEvent({}, 'th');

  await notifyRiders(context, db, event).then(runJobs);

  expect(listPushes(token)).toMatchObject([{ body: `${actor.username} ถูกใจโพสต์ของคุณ` }]);
});

test('a message push has the sender as its title and the text as its body', async () => {
  const { actor, event, token } = await createEvent({ type: 'message', detail: 'Coffee?' });

  await pushToRiders(context, db, event).then(runJobs);

  expect(listPushes(token)).toMatchObject([
    { title: actor.username, body: 'Coffee?', channel: 'messages' },
  ]);
});

test('an event with no actor is pushed', async () => {
  const { event, token } = await createEvent({ type: 'achievement', actorId: null });

  await notifyRiders(context, db, event).then(runJobs);

  expect(listPushes(token)).toMatchObject([{ body: 'You earned an achievement' }]);
});

test.each(NOTIFICATION_TYPES.filter((type) => getNotificationDefinition(type).preference))(
  '%s is not pushed while its preference is off',
  async (type) => {
    const { recipient, event, token } = await createEvent({ type });
    const body = { [getNotificationDefinition(type).preference]: false };
    await callApi(recipient, notificationEndpoints.updatePreferences, { body });

    await notifyRiders(context, db, event).then(runJobs);

    expect(listPushes(token)).toEqual([]);
  },
);

test.each([
  ['a block', ({ actor, recipient }) => createBlock(context, recipient, actor)],
  ['a withdrawal', ({ event }) => withdrawNotifications(context, db, { refId: event.refId })],
  [
    'a ban of the actor',
    ({ actor }) => db('users').where({ id: actor.id }).update({ status: 'banned' }),
  ],
  ['a sign-out', ({ recipient }) => callApi(recipient, authEndpoints.signOut)],
  [
    'a sign-in of another rider on the phone',
    async ({ token }) => registerToken(await createUser(context), token),
  ],
])('an enqueued push is dropped after %s', async (_name, changeState) => {
  const arrangement = await createEvent();
  await notifyRiders(context, db, arrangement.event);
  await changeState(arrangement);

  await runJobs();

  expect(listPushes(arrangement.token)).toEqual([]);
});

test('liking again after an unlike does not push again', async () => {
  const { event, token } = await createEvent();
  await notifyRiders(context, db, event).then(runJobs);
  await withdrawNotifications(context, db, { refId: event.refId });

  await notifyRiders(context, db, event).then(runJobs);

  expect(listPushes(token)).toHaveLength(1);
});

test('a new token replaces the previous one of the session', async () => {
  const { recipient, event } = await createEvent();
  const newToken = randomUUID();
  await registerToken(recipient, newToken);

  await notifyRiders(context, db, event).then(runJobs);

  expect(fakes.push.listMessages(recipient.id)).toMatchObject([{ token: newToken }]);
});

test('a dead token is deleted', async () => {
  const { event, token } = await createEvent();
  fakes.push.deadTokens.add(token);

  await notifyRiders(context, db, event).then(runJobs);

  expect(await db('push_tokens').where({ token })).toEqual([]);
});

test('a partial failure is retried for the failed phone only', async () => {
  const { recipient, event, token } = await createEvent();
  const second = await createEvent();
  fakes.push.failingTokens.add(second.token);

  await notifyRiders(context, db, {
    ...event,
    recipientIds: [recipient.id, second.recipient.id],
  }).then(runJobs);

  expect([listPushes(token).length, listPushes(second.token).length]).toEqual([1, 1]);
});

test('the job fails, and so is retried, when every push fails', async () => {
  const { event, token } = await createEvent();
  fakes.push.failingTokens.add(token);

  await notifyRiders(context, db, event);

  await expect(runJobs()).rejects.toThrow('all 1 pushes of type like failed');
});
