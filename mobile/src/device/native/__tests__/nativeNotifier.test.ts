import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifier } from '../nativeNotifier';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 'public' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    actionIdentifier: 'cancel',
    notification: { request: { content: {} } },
  }),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const ALARM = {
  id: 'alert',
  channel: { id: 'alarms', name: 'Alarms', isAlarm: true },
  title: 'Title',
  body: 'Body',
  actions: [{ id: 'cancel', label: 'Cancel' }],
};

beforeEach(() => void jest.clearAllMocks());

test('shows an alarm at once, as time-sensitive', async () => {
  await nativeNotifier.showNotification(ALARM);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert',
    content: expect.objectContaining({
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'cancel',
    }),
    trigger: { channelId: 'alarms' },
  });
});

test('creates a top-importance alarm channel on Android only', async () => {
  const channel = {
    name: 'Alarms',
    importance: 'max',
    lockscreenVisibility: 'public',
    audioAttributes: { usage: 'alarm' },
  };

  await nativeNotifier.showNotification(ALARM);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['alarms', channel]] : [],
  );
});

test('registers actions that need no unlock', async () => {
  await nativeNotifier.showNotification(ALARM);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('cancel', [
    { identifier: 'cancel', buttonTitle: 'Cancel', options: { opensAppToForeground: false } },
  ]);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('maps a missing permission with canAskAgain %s to %s', async (canAskAgain, expectedAccess) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await nativeNotifier.getAccess()).toBe(expectedAccess);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'when the handler returns %s, clears the launch response %i times',
  (isAccepted, expectedCount) => {
    nativeNotifier.addResponseHandler(() => isAccepted);

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(expectedCount);
  },
);
