import { expect, test } from '@jest/globals';

import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

async function createConnectedPhone() {
  const phone = await createSignedInPhone();
  await flushPromises();
  return { phone, server: phone.socketServer, realtime: phone.accountRuntime.realtime };
}

async function dropConnection(server) {
  server.dropSockets();
  await flushPromises();
}

test('sends the token in the first frame and not in the URL', async () => {
  const { phone, server } = await createConnectedPhone();
  const token = phone.services.status.getState().sessionToken;

  expect(server.requestedUrls).toEqual(['/socket']);
  expect(server.receivedEvents).toEqual([{ type: 'authenticate', token }]);
});

test('reconnects within 2 s of a drop', async () => {
  const { phone, server } = await createConnectedPhone();
  await dropConnection(server);

  await phone.advanceTime(2000);

  expect(server.readySockets.size).toBe(1);
});

test('backs off while the server is unavailable', async () => {
  const { phone, server } = await createConnectedPhone();
  server.refusalCode = 'unavailable';
  await dropConnection(server);

  for (let second = 0; second < 60; second++) await phone.advanceTime(1000);

  expect(server.requestedUrls.length).toBeGreaterThanOrEqual(5);
  expect(server.requestedUrls.length).toBeLessThanOrEqual(7);
});

test('gives up on a connection whose ping gets no answer', async () => {
  const { phone, server, realtime } = await createConnectedPhone();
  server.isSilent = true;

  await phone.advanceTime(25_000);
  await phone.advanceTime(10_000);

  expect(realtime.store.getState().isConnected).toBe(false);
});

test('keeps a connection whose ping is answered', async () => {
  const { phone, realtime } = await createConnectedPhone();

  await phone.advanceTime(25_000);
  await phone.advanceTime(10_000);

  expect(realtime.store.getState().isConnected).toBe(true);
});

test.each(['isOnline', 'isForeground'])('is connected only while %s', async (field) => {
  const { phone, server } = await createConnectedPhone();

  await phone.setState({ [field]: false });
  expect(server.readySockets.size).toBe(0);
  await phone.setState({ [field]: true });
  expect(server.readySockets.size).toBe(1);
});

test('reconnects on a fix while it is needed in the background and timers are held', async () => {
  const { phone, server, realtime } = await createConnectedPhone();
  realtime.setNeededInBackground(true);
  await phone.setState({ isForeground: false });
  await dropConnection(server);
  await phone.advanceTime(2000);

  await phone.accountRuntime.handleFixes([]);
  await flushPromises();

  expect(server.readySockets.size).toBe(1);
});

test.each([
  ['unauthenticated', 'expired'],
  ['account_banned', 'banned'],
])('ends the session when the socket is refused as %s', async (code, expectedStatus) => {
  const { phone, server } = await createConnectedPhone();
  server.refusalCode = code;
  await dropConnection(server);

  await phone.advanceTime(2000);

  expect(phone.session.store.getState().status).toBe(expectedStatus);
});
