import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { logError } from '@/lib/logError';

const TASK_NAME = 'kelok-notification-action';

/**
 * Android starts a killed app for a notification's button only if a task is registered. The tap
 * then reaches the usual response handlers, and the app lives until `waitForWork` settles.
 */
export function defineNotificationTask(waitForWork: () => Promise<void>): void {
  if (Platform.OS !== 'android') return;
  defineTask(TASK_NAME, waitForWork);
  registerTaskAsync(TASK_NAME).catch((error: unknown) =>
    logError(`cannot register task ${TASK_NAME}`, error),
  );
}
