import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';
import { notificationEndpoints } from '@kelok/core';

import { createSession, createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { notificationQueryKeys } from '../notificationQueryKeys';

const { registerPushToken } = notificationEndpoints;

async function createRegisteredPhone() {
  const phone = await createSignedInPhone();
  phone.api.setResponse(registerPushToken);
  await phone.restartApp();
  phone.api.requests.length = 0;
  return phone;
}

function createPayload(phone, overrides = {}) {
  return {
    userId: phone.accountRuntime.accountId,
    type: 'message',
    refId: randomUUID(),
    ...overrides,
  };
}

describe('the push token', () => {
  test('is registered at sign-in', async () => {
    const phone = await createSignedInPhone();
    await flushPromises();

    expect(phone.api.listRequests(registerPushToken)).toMatchObject([
      { body: { platform: 'android', token: phone.services.status.getState().pushToken } },
    ]);
  });

  test('is registered again after a failure, when the connection returns', async () => {
    const phone = await createSignedInPhone();
    await flushPromises();
    await phone.setState({ isOnline: false });

    await phone.setState({ isOnline: true });

    expect(phone.api.listRequests(registerPushToken).length).toBeGreaterThan(1);
  });

  test('is not registered again after a success', async () => {
    const phone = await createRegisteredPhone();
    await phone.setState({ isOnline: false });

    await phone.setState({ isOnline: true });

    expect(phone.api.listRequests(registerPushToken)).toEqual([]);
  });

  test('is registered when the push service replaces it', async () => {
    const phone = await createRegisteredPhone();

    const device = phone.services.push.replaceToken();
    await flushPromises();

    expect(phone.api.listRequests(registerPushToken)).toMatchObject([{ body: device }]);
  });

  test('is given up at sign-out', async () => {
    const phone = await createRegisteredPhone();

    await phone.session.signOut();

    expect(phone.services.status.getState().pushToken).toBeNull();
  });

  test('is given up after an offline sign-out, when the connection returns', async () => {
    const phone = await createRegisteredPhone();
    await phone.setState({ isOnline: false });
    await phone.session.signOut();
    await phone.restartApp();

    await phone.setState({ isOnline: true });

    expect(phone.services.status.getState().pushToken).toBeNull();
  });

  test('is registered with the session of the next rider', async () => {
    const phone = await createRegisteredPhone();
    await phone.session.signOut();
    const nextSession = createSession();

    await phone.session.signIn(nextSession);
    await flushPromises();

    expect(phone.api.listRequests(registerPushToken)).toMatchObject([
      { authorization: `Bearer ${nextSession.token}` },
    ]);
  });
});

describe('a foreground push', () => {
  test('is shown', async () => {
    const phone = await createSignedInPhone();

    expect(phone.services.push.receiveInForeground(createPayload(phone))).toBe(true);
  });

  test('is hidden when it is for another account', async () => {
    const phone = await createSignedInPhone();
    const payload = createPayload(phone, { userId: randomUUID() });

    expect(phone.services.push.receiveInForeground(payload)).toBe(false);
  });

  test('is hidden when its screen is open', async () => {
    const phone = await createSignedInPhone();
    const payload = createPayload(phone);
    phone.accountRuntime.notifications.setOpenPath(`/messages/${payload.refId}`);

    expect(phone.services.push.receiveInForeground(payload)).toBe(false);
  });

  test('invalidates the unread count', async () => {
    const phone = await createRegisteredPhone();
    const { queryClient } = phone.accountRuntime;
    queryClient.setQueryData(notificationQueryKeys.unreadCount, { unreadCount: 0 });

    phone.services.push.receiveInForeground(createPayload(phone));

    expect(queryClient.getQueryState(notificationQueryKeys.unreadCount).isInvalidated).toBe(true);
  });
});
