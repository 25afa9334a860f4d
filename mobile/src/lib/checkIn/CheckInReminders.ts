import { SerialQueue } from '@kelok/core';

import type { LocalNotification, NotificationResponse } from '@/device/LocalNotifier';
import { logError } from '@/lib/logError';
import { isTracking } from '@/lib/recorder/RideRecorder';
import type { SafetyContext } from '@/lib/safety/SafetyRuntime';

import type { CheckInManager } from './CheckInManager';
import {
  ARRIVE_ACTION_ID,
  EXTEND_ACTION_ID,
  listCheckInNotifications,
  NOTIFICATION_IDS,
} from './checkInNotifications';

/** Keeps the check-in's notifications with the system, which shows them also after a kill. */
export class CheckInReminders {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly context: SafetyContext,
    private readonly checkIn: CheckInManager,
  ) {}

  /** Applies a button that was tapped while the app was dead. Returns a function that stops it. */
  start(): () => void {
    const { services, recorder } = this.context;
    const subscriptions = [
      this.checkIn.store.subscribe(() => void this.replaceNotifications(this.listNotifications())),
      recorder.store.subscribe(({ ride }, previous) => {
        if (isTracking(ride) !== isTracking(previous.ride)) void this.reschedule();
      }),
      services.notifier.addResponseHandler((response) => this.handleResponse(response)),
    ];
    void this.reschedule();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      void this.replaceNotifications([]);
    };
  }

  /** Call it also when the permission is granted, because nothing is scheduled without it. */
  async reschedule(): Promise<void> {
    const notifications = this.listNotifications().filter(({ showAtMs }) => showAtMs !== undefined);
    await this.updateNotifications(notifications, []);
  }

  private listNotifications(): LocalNotification[] {
    const { ride } = this.context.recorder.store.getState();
    const { isForeground } = this.context.services.status.getState();
    // With the app on screen, an immediate notification would repeat what the screen says.
    return listCheckInNotifications(this.checkIn.getValue(), isTracking(ride)).filter(
      ({ showAtMs }) => showAtMs !== undefined || !isForeground,
    );
  }

  private handleResponse({ actionId, data }: NotificationResponse): boolean {
    if (actionId !== ARRIVE_ACTION_ID && actionId !== EXTEND_ACTION_ID) return false;
    const checkIn = this.checkIn.getValue();
    if (!checkIn || checkIn.id !== data.checkInId) return true;
    if (actionId === ARRIVE_ACTION_ID) this.checkIn.endCheckIn('arrived');
    // A tap that launches the app can arrive twice: as an event and as the last response.
    else if (data.revision === String(checkIn.revision)) this.checkIn.extendCheckIn();
    return true;
  }

  private isPast({ showAtMs = Infinity }: LocalNotification): boolean {
    return showAtMs <= this.context.services.clock.now();
  }

  /** A reminder that has appeared and still applies stays in the tray. */
  private replaceNotifications(notifications: readonly LocalNotification[]): Promise<void> {
    const shownIds = notifications.filter((item) => this.isPast(item)).map(({ id }) => id);
    const obsoleteIds = NOTIFICATION_IDS.filter((id) => !shownIds.includes(id));
    return this.updateNotifications(notifications, obsoleteIds);
  }

  private updateNotifications(
    notifications: readonly LocalNotification[],
    obsoleteIds: readonly string[],
  ): Promise<void> {
    const { notifier } = this.context.services;
    return this.queue
      .runTask(async () => {
        for (const id of obsoleteIds) await notifier.cancelNotification(id);
        for (const notification of notifications) {
          if (!this.isPast(notification)) await notifier.showNotification(notification);
        }
      })
      .catch((error: unknown) => logError('cannot update the check-in notifications', error));
  }
}
