import type { PushDevice } from '@kelok/core';
import * as Notifications from 'expo-notifications';

import { logError } from '@/lib/logError';

import type { PushListener, PushReceiver } from '../PushReceiver';

function convertToDevice({ type, data }: Notifications.DevicePushToken): PushDevice {
  return { platform: type === 'ios' ? 'ios' : 'android', token: String(data) };
}

function isPush({ request: { identifier, trigger } }: Notifications.Notification): boolean {
  // Firebase itself shows a push that arrives in the background; the library lists it as foreign.
  if (identifier.startsWith('expo-notifications://foreign_notifications?tag=')) return true;
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

/** Also installs the app's one foreground handler, which shows every local notification. */
export function createNativePushReceiver(): PushReceiver {
  let listener: PushListener | null = null;

  Notifications.addPushTokenListener((token) => listener?.handleToken(convertToDevice(token)));
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown =
        !isPush(notification) ||
        (listener?.handleForegroundPush(notification.request.content.data) ?? false);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getDevice() {
      try {
        return convertToDevice(await Notifications.getDevicePushTokenAsync());
      } catch (error) {
        logError('the push service gave no token', error);
        return null;
      }
    },

    setListener(nextListener) {
      listener = nextListener;
    },

    async unregister() {
      const shown = await Notifications.getPresentedNotificationsAsync();
      for (const { request } of shown.filter(isPush)) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
