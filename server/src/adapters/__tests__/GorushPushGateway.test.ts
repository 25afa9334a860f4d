import { once } from 'node:events';

import express from 'express';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createLogger } from '../../logger';
import { GorushPushGateway } from '../GorushPushGateway';

let requests;
let reply;
beforeEach(() => {
  requests = [];
  reply = { status: 200, logs: [] };
});

const listener = express()
  .post('/api/push', express.json(), (request, response) => {
    requests.push(request.body.notifications);
    response.status(reply.status).json({ success: 'ok', counts: 1, logs: reply.logs });
  })
  .listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => void listener.close());

const gateway = new GorushPushGateway(
  { GORUSH_URL: `http://127.0.0.1:${listener.address().port}`, APP_ID: 'app.kelok' },
  createLogger('silent'),
);
const payload = { userId: 'user', type: 'like', refId: 'post' };
const commonFields = {
  notif_id: '0',
  tokens: ['token'],
  title: 'Title',
  message: 'Body',
  priority: 'high',
  sound: 'default',
  data: { body: payload },
};

function createMessage(overrides = {}) {
  return {
    platform: 'android',
    token: 'token',
    title: 'Title',
    body: 'Body',
    channel: 'activity',
    collapseId: 'event',
    payload,
    ...overrides,
  };
}

function createFailureLog(index, error) {
  return {
    notif_id: String(index),
    type: 'failed-push',
    platform: 'ios',
    token: '*****',
    message: 'Body',
    error,
  };
}

test('an Android push names its channel and tag', async () => {
  await gateway.deliverPushes([createMessage()]);

  expect(requests).toEqual([
    [
      {
        ...commonFields,
        platform: 2,
        android: { notification: { channel_id: 'activity', tag: 'event' } },
      },
    ],
  ]);
});

test('an iOS push names its topic and collapse id', async () => {
  await gateway.deliverPushes([createMessage({ platform: 'ios' })]);

  expect(requests).toEqual([
    [
      {
        ...commonFields,
        platform: 1,
        topic: 'app.kelok',
        push_type: 'alert',
        collapse_id: 'event',
        'thread-id': 'post',
      },
    ],
  ]);
});

test.each([
  [0, []],
  [101, [100, 1]],
])('%i messages go in requests of sizes %j', async (length, expectedSizes) => {
  await gateway.deliverPushes(Array.from({ length }, () => createMessage()));

  expect(requests.map((notifications) => notifications.length)).toEqual(expectedSizes);
});

test.each([
  'Unregistered',
  'BadDeviceToken',
  'NotRegistered',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('the error %j marks the token as dead', async (error) => {
  reply.logs = [createFailureLog(1, error)];

  const failures = await gateway.deliverPushes([createMessage(), createMessage({ token: 'dead' })]);

  expect(failures).toEqual({ deadTokens: ['dead'], retryableTokens: [] });
});

test.each(['ServiceUnavailable', 'InvalidProviderToken', 'max capacity reached'])(
  'the error %j keeps the token',
  async (error) => {
    reply.logs = [createFailureLog(0, error)];

    expect(await gateway.deliverPushes([createMessage()])).toEqual({
      deadTokens: [],
      retryableTokens: ['token'],
    });
  },
);

test('an error status makes the whole request retryable', async () => {
  reply.status = 502;

  expect(await gateway.deliverPushes([createMessage()])).toEqual({
    deadTokens: [],
    retryableTokens: ['token'],
  });
});
