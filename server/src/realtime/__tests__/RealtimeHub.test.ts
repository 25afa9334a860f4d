import { randomUUID } from 'node:crypto';

import { authEndpoints, SOCKET_CLOSE_CODES } from '@kelok/core';
import { afterAll, expect, test } from 'vitest';

import { createUser } from '../../../../dev/seed/factories/users';
import { startServerWithFakes } from '../../../../dev/server/startServerWithFakes';
import { waitForCode } from '../../../test/emailCodes';
import { openTestSocket } from '../../../test/openTestSocket';
import { startTestServer } from '../../../test/startTestServer';
import { insertSession } from '../../features/auth/sessionQueries';

const environment = { LOG_LEVEL: 'error' };
const { callApi, context, databaseUrl, fakes } = await startTestServer(environment);
const otherServer = await startServerWithFakes({ ...environment, DATABASE_URL: databaseUrl });
afterAll(() => otherServer.close());
const { db, realtime } = context;

function createEvent() {
  return { type: 'typing', threadId: randomUUID(), userId: randomUUID(), username: 'sari' };
}

async function connectUserToOtherServer() {
  const user = await createUser(context);
  return { user, socket: await openTestSocket(otherServer.url, user) };
}

test('delivers a burst of events to another process in order', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const events = Array.from({ length: 500 }, createEvent);

  for (const event of events) realtime.publish(db, [user.id], event);

  expect(await socket.waitForEvents('typing', events.length)).toEqual(events);
});

test('delivers an event only to the riders that it names', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const ownEvent = createEvent();

  realtime.publish(db, [randomUUID()], createEvent());
  realtime.publish(db, [user.id], ownEvent);

  expect(await socket.waitForEvents('typing')).toEqual([ownEvent]);
});

test('publishes after a commit and not after a rollback', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const committedEvent = createEvent();

  const failedTransaction = db.transaction(async (outer) => {
    await outer.transaction(async (inner) => realtime.publish(inner, [user.id], createEvent()));
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');
  await db.transaction(async (transaction) =>
    realtime.publish(transaction, [user.id], committedEvent),
  );

  expect(await socket.waitForEvents('typing')).toEqual([committedEvent]);
});

test('closes the sockets of the session that signs out, and no others', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const token = await insertSession(db, user.id, new Date());
  const otherSessionSocket = await openTestSocket(otherServer.url, { token });

  await callApi(user, authEndpoints.signOut);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate);
  otherSessionSocket.sendEvent({ type: 'ping' });
  await otherSessionSocket.waitForEvents('pong');
});

test('closes the sockets of a rider whose password is reset', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const { body: challenge } = await callApi(null, authEndpoints.requestPasswordReset, {
    body: { email: user.email },
  });
  // Either server can run the job that sends the mail.
  const listMessages = (email) =>
    [fakes, otherServer.fakes].flatMap(({ smtp }) => smtp.listMessages(email));
  const code = await waitForCode({ listMessages }, user.email);

  await callApi(null, authEndpoints.confirmPasswordReset, {
    body: { ...challenge, code, password: 'another password' },
  });

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.reauthenticate);
});

test('makes clients reconnect when LISTEN is cut, and then delivers again', async () => {
  const { user, socket } = await connectUserToOtherServer();
  const event = createEvent();

  await db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'kelok-realtime'`);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.unavailable);
  await expect.poll(() => otherServer.context.realtime.isAvailable).toBe(true);
  const newSocket = await openTestSocket(otherServer.url, user);
  realtime.publish(db, [user.id], event);
  expect(await newSocket.waitForEvents('typing')).toEqual([event]);
});
