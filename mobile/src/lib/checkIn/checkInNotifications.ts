import { OVERDUE_DELAY_MS, REMINDER_LEAD_MS, resolveLanguage } from '@kelok/core';

import type { LocalNotification } from '@/device/LocalNotifier';
import { getFormatter } from '@/i18n/Formatter';
import { i18n } from '@/i18n/i18n';

import { isConfirmed, isUnfinishedCheckIn, type LocalCheckIn } from './localCheckIn';

export const ARRIVE_ACTION_ID = 'confirmArrival';
export const EXTEND_ACTION_ID = 'extendCheckIn';

const FINAL_REMINDER_LEAD_MS = 5 * 60_000;

const NOTIFICATION_NAMES = ['early', 'due', 'overdue', 'unconfirmed', 'stillUnconfirmed'] as const;
type NotificationName = (typeof NOTIFICATION_NAMES)[number];

function getNotificationId(name: NotificationName): string {
  return `check-in-${name}`;
}

export const NOTIFICATION_IDS = NOTIFICATION_NAMES.map(getNotificationId);

function formatTime(timeMs: number): string {
  return getFormatter(resolveLanguage([i18n.language])).formatDate(timeMs, 'time');
}

/** Lists what should be shown or scheduled. `isTracking` means that a ride keeps the app running. */
export function listCheckInNotifications(
  checkIn: LocalCheckIn | null,
  isTracking: boolean,
): LocalNotification[] {
  if (!checkIn || !isUnfinishedCheckIn(checkIn)) return [];
  const { id, state, revision, arriveByMs, confirmed, hasRequestFailed } = checkIn;
  const times = {
    time: formatTime(arriveByMs),
    deadline: formatTime(arriveByMs + OVERDUE_DELAY_MS),
  };
  const actions = [
    { id: ARRIVE_ACTION_ID, label: i18n.t('checkIn.arrive'), opensAppOnIos: !isTracking },
    { id: EXTEND_ACTION_ID, label: i18n.t('checkIn.extend'), opensAppOnIos: !isTracking },
  ];
  const createNotification = (name: NotificationName, showAtMs?: number): LocalNotification => ({
    id: getNotificationId(name),
    channel: { id: 'check-in', name: i18n.t('checkIn.title'), isAlarm: true },
    title: i18n.t(`checkIn.notifications.${name}.title`, times),
    body: i18n.t(`checkIn.notifications.${name}.body`, times),
    data: { checkInId: id, revision: String(revision) },
    actions: state === 'armed' ? actions : undefined,
    showAtMs,
  });

  const notifications: LocalNotification[] = [];
  // Also before confirmation, because the request may have arrived and only its reply been lost.
  if (state === 'armed') {
    notifications.push(
      createNotification('early', arriveByMs - REMINDER_LEAD_MS),
      createNotification('due', arriveByMs),
    );
  }
  if (confirmed) {
    const deadlineMs = Date.parse(confirmed.arriveBy) + OVERDUE_DELAY_MS;
    notifications.push(createNotification('overdue', deadlineMs));
    // With no ride recording, a locked phone retries only when the rider opens the app.
    if (!isConfirmed(checkIn)) {
      notifications.push(
        createNotification('stillUnconfirmed', deadlineMs - FINAL_REMINDER_LEAD_MS),
      );
    }
    if (hasRequestFailed) notifications.push(createNotification('unconfirmed'));
  }
  return notifications;
}
