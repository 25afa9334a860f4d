import { SerialQueue } from '@kelok/core';

import type { DeviceServices } from '@/device/DeviceServices';
import type { LocalNotification, NotificationResponse } from '@/device/LocalNotifier';
import { i18n } from '@/i18n/i18n';
import { logError } from '@/lib/logError';

import type { AlertManager } from './AlertManager';
import { getAlertStatus } from './alertStatus';
import { findVisibleAlert, type LocalAlert } from './localAlert';

const NOTIFICATION_ID = 'safety-alert';
const CANCEL_ACTION_ID = 'cancelAlert';

function createNotification(alert: LocalAlert, nowMs: number): LocalNotification {
  const notification = {
    id: NOTIFICATION_ID,
    channel: { id: 'safety-alarm', name: i18n.t('safety.channelName'), isAlarm: true },
    data: { ownAlertId: alert.id },
  };
  if (alert.state === 'counting') {
    return {
      ...notification,
      title: i18n.t('safety.countdown.title'),
      body: i18n.t('safety.countdown.notificationBody'),
      actions: [{ id: CANCEL_ACTION_ID, label: i18n.t('safety.countdown.cancel') }],
    };
  }
  const status = getAlertStatus(alert, nowMs);
  return {
    ...notification,
    title: i18n.t(`safety.status.${status}.title`),
    body: i18n.t(`safety.status.${status}.message`),
  };
}

/** Keeps the alarm and the lock screen's notification in step with the open alerts. */
export class AlertSignals {
  private readonly alarmQueue = new SerialQueue();
  private readonly notificationQueue = new SerialQueue();
  private isRehearsing = false;
  private isAlarmOn = false;
  /** Undefined at launch, when a notification of the previous process may still be showing. */
  private notificationKey: string | null | undefined;

  constructor(
    private readonly services: Pick<DeviceServices, 'alarm' | 'clock' | 'notifier' | 'status'>,
    private readonly alerts: AlertManager,
  ) {}

  /** Returns a function that stops it. */
  start(): () => void {
    const subscriptions = [
      this.services.notifier.addResponseHandler((response) => this.handleResponse(response)),
      this.services.status.subscribe(() => this.updateSignals()),
      this.alerts.store.subscribe(() => this.updateSignals()),
    ];
    this.updateSignals();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.setAlarm(false);
      this.setNotification(undefined);
    };
  }

  /** The end of a rehearsal does not silence a real countdown. */
  setRehearsing(isRehearsing: boolean): void {
    this.isRehearsing = isRehearsing;
    this.updateSignals();
  }

  private handleResponse({ actionId, data: { ownAlertId } }: NotificationResponse): boolean {
    if (typeof ownAlertId !== 'string') return false;
    if (actionId === CANCEL_ACTION_ID) this.alerts.cancelAlert(ownAlertId);
    return true;
  }

  private updateSignals(): void {
    const alert = findVisibleAlert(this.alerts.listAlerts());
    const { isForeground } = this.services.status.getState();
    this.setAlarm(alert?.state === 'counting' || (this.isRehearsing && isForeground));
    this.setNotification(isForeground ? undefined : alert);
  }

  private setAlarm(isOn: boolean): void {
    if (isOn === this.isAlarmOn) return;
    this.isAlarmOn = isOn;
    const { alarm } = this.services;
    this.alarmQueue
      .runTask(() => (isOn ? alarm.startAlarm() : alarm.stopAlarm()))
      .catch((error: unknown) => logError(`cannot switch the alarm ${isOn ? 'on' : 'off'}`, error));
  }

  private setNotification(alert: LocalAlert | undefined): void {
    const { notifier, clock } = this.services;
    const notification = alert && createNotification(alert, clock.now());
    const key = notification ? `${alert.id}:${notification.title}` : null;
    if (key === this.notificationKey) return;
    this.notificationKey = key;
    this.notificationQueue
      .runTask(() =>
        notification
          ? notifier.showNotification(notification)
          : notifier.cancelNotification(NOTIFICATION_ID),
      )
      .catch((error: unknown) => logError('cannot update the alert notification', error));
  }
}
