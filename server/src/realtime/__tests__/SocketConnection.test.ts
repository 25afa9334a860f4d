import { once } from 'node:events';

import { SOCKET_CLOSE_CODES } from '@kelok/core';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';

import { createUser } from '../../../../dev/seed/factories/users';
import { openTestSocket } from '../../../test/openTestSocket';
import { startTestServer } from '../../../test/startTestServer';
import {
  HEARTBEAT_INTERVAL_MS,
  MAX_FRAME_BYTES,
  MAX_FRAME_COUNT_PER_WINDOW,
  MAX_SOCKET_AGE_MS,
  MAX_SOCKET_COUNT_PER_USER,
} from '../socketLimits';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
afterAll(() => vi.useRealTimers());
const { url, context, fakes } = await startTestServer();

test.each([
  ['an unknown token', { type: 'authenticate', token: 'unknown' }, 'unauthenticated'],
  ['another event', { type: 'ping' }, 'invalid_request'],
])('refuses a socket whose first frame is %s', async (_name, event, code) => {
  const socket = await openTestSocket(url);

  socket.sendEvent(event);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.refused);
  expect(socket.events).toMatchObject([{ type: 'error', code }]);
});

test('refuses a banned rider', async () => {
  const { token } = await createUser(context, { status: 'banned' });
  const socket = await openTestSocket(url);

  socket.sendEvent({ type: 'authenticate', token });

  await socket.closeCode;
  expect(socket.events).toMatchObject([{ type: 'error', code: 'account_banned' }]);
});

test('answers each malformed frame with invalid_request and stays open', async () => {
  const socket = await openTestSocket(url, await createUser(context));
  const typingArbitrary = fc.record({ type: fc.constant('typing'), threadId: fc.jsonValue() });
  const frames = fc.sample(
    fc.oneof(fc.string(), fc.json(), fc.uint8Array(), typingArbitrary.map(JSON.stringify)),
    50,
  );

  for (const frame of frames) socket.webSocket.send(frame);
  socket.sendEvent({ type: 'ping' });

  await socket.waitForEvents('pong');
  const codes = socket.listEvents('error').map(({ code }) => code);
  expect(codes).toEqual(frames.map(() => 'invalid_request'));
});

test('closes with 1009 on a frame past the size limit', async () => {
  const socket = await openTestSocket(url, await createUser(context));

  socket.webSocket.send('x'.repeat(MAX_FRAME_BYTES + 1));

  expect(await socket.closeCode).toBe(1009);
});

test('closes a socket past the frame rate limit', async () => {
  const socket = await openTestSocket(url, await createUser(context));

  for (let count = 0; count <= MAX_FRAME_COUNT_PER_WINDOW; count++)
    socket.sendEvent({ type: 'ping' });

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.refused);
  expect(socket.listEvents('error')).toMatchObject([{ code: 'rate_limited' }]);
});

test('closes the oldest socket of a rider past the socket limit', async () => {
  const user = await createUser(context);
  const oldestSocket = await openTestSocket(url, user);

  for (let count = 0; count < MAX_SOCKET_COUNT_PER_USER; count++) await openTestSocket(url, user);

  expect(await oldestSocket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
});

test('drops a slow reader and keeps serving the others', async () => {
  const user = await createUser(context);
  const slowSocket = await openTestSocket(url, user);
  const fastSocket = await openTestSocket(url, user);
  const event = { type: 'error', code: 'unavailable', message: 'x'.repeat(200_000), details: {} };
  slowSocket.webSocket.pause();

  // 20 MB is more than the kernel buffers for a loopback connection.
  for (let count = 0; count < 100; count++) {
    context.realtime.publish(context.db, [user.id], event);
    await once(fastSocket.webSocket, 'message');
  }
  slowSocket.webSocket.resume();

  expect(await slowSocket.closeCode).toBe(1006);
});

test('drops a socket that does not answer a heartbeat', async () => {
  const socket = await openTestSocket(url, await createUser(context), { autoPong: false });

  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(await socket.closeCode).toBe(1006);
});

test('asks a socket past the age limit to authenticate again', async () => {
  const socket = await openTestSocket(url, await createUser(context));

  fakes.clock.advanceTime(MAX_SOCKET_AGE_MS);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate);
});
