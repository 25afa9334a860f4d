import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';

import { createNativePushReceiver } from '../createNativePushReceiver';

jest.mock('@/lib/logError');
jest.mock('expo-notifications', () => ({
  addPushTokenListener: jest.fn(),
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  dismissNotificationAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

beforeEach(() => void jest.clearAllMocks());

function createNotification(trigger, identifier = 'id') {
  return { request: { identifier, trigger, content: { data: {} } } };
}

function receiveInForeground(notification) {
  return Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

test('returns the raw device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

  expect(await createNativePushReceiver().getDevice()).toEqual({ platform: 'ios', token: 'abc' });
});

test('returns null when the push service fails', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createNativePushReceiver().getDevice()).toBeNull();
});

test.each([null, { channelId: 'alarm' }, { type: 'date' }])(
  'shows a local notification with trigger %j, with sound and with no listener',
  async (trigger) => {
    createNativePushReceiver();

    expect(await receiveInForeground(createNotification(trigger))).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  },
);

test.each([true, false])('a push follows the listener, which returns %s', async (isShown) => {
  createNativePushReceiver().setListener({ handleForegroundPush: () => isShown });

  const behavior = await receiveInForeground(createNotification({ type: 'push' }));

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldShowList: isShown });
});

test('hides a push while there is no listener', async () => {
  createNativePushReceiver();

  const behavior = await receiveInForeground(createNotification({ type: 'push' }));

  expect(behavior.shouldShowBanner).toBe(false);
});

test('unregister dismisses pushes and keeps local notifications', async () => {
  const firebaseId = 'expo-notifications://foreign_notifications?tag=abc&id=0';
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    createNotification({ type: 'push' }, 'push'),
    createNotification(null, firebaseId),
    createNotification(null, 'countdown'),
  ]);

  await createNativePushReceiver().unregister();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['push'], [firebaseId]]);
});

test('unregister gives up the token', async () => {
  await createNativePushReceiver().unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
