import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotifier,
  NotificationAccess,
  NotificationChannel,
} from '../LocalNotifier';

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` decides. */
function resolveAccess(
  permission: Notifications.NotificationPermissionsStatus,
): NotificationAccess {
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'undetermined' : 'denied';
}

async function getAccess(): Promise<NotificationAccess> {
  return resolveAccess(await Notifications.getPermissionsAsync());
}

async function createChannel({ id, name, isAlarm }: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(
    id,
    isAlarm
      ? {
          name,
          importance: Notifications.AndroidImportance.MAX,
          lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
          audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
        }
      : { name, importance: Notifications.AndroidImportance.HIGH },
  );
}

/** Buttons belong to a category, whose identifier may contain neither `:` nor `-`. */
async function createCategory(actions: NonNullable<LocalNotification['actions']>): Promise<string> {
  const categoryId = actions.map(({ id }) => id.replace(/\W/g, '_')).join('_');
  await Notifications.setNotificationCategoryAsync(
    categoryId,
    actions.map(({ id, label, opensAppOnIos = false }) => ({
      identifier: id,
      buttonTitle: label,
      options: { opensAppToForeground: opensAppOnIos && Platform.OS === 'ios' },
    })),
  );
  return categoryId;
}

export const nativeNotifier: LocalNotifier = {
  getAccess,
  requestAccess: async () => resolveAccess(await Notifications.requestPermissionsAsync()),
  createChannel,

  async showNotification({ id, channel, title, body, data = {}, actions, showAtMs }) {
    if ((await getAccess()) !== 'granted') return;
    await createChannel(channel);
    const channelId = channel.id;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        interruptionLevel: channel.isAlarm ? 'timeSensitive' : 'active',
        ...(actions && { categoryIdentifier: await createCategory(actions) }),
      },
      trigger:
        showAtMs === undefined
          ? { channelId }
          : { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAtMs },
    });
  },

  async cancelNotification(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  addResponseHandler(handler) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      const { actionIdentifier, notification } = response;
      const isAccepted = handler({
        actionId:
          actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
        data: notification.request.content.data ?? {},
      });
      if (isAccepted) Notifications.clearLastNotificationResponse();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) handleResponse(lastResponse);
    return () => subscription.remove();
  },
};
