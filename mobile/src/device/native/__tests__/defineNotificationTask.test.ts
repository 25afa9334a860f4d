import { expect, jest, test } from '@jest/globals';
import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineNotificationTask } from '../defineNotificationTask';

jest.mock('expo-notifications', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test('defines and registers the task on Android only', () => {
  const waitForWork = jest.fn();
  registerTaskAsync.mockResolvedValue(null);

  defineNotificationTask(waitForWork);

  const taskNames = Platform.OS === 'android' ? ['kelok-notification-action'] : [];
  expect(defineTask.mock.calls).toEqual(taskNames.map((name) => [name, waitForWork]));
  expect(registerTaskAsync.mock.calls.flat()).toEqual(taskNames);
});
