import { createStore } from 'zustand';

import type {
  LocalNotification,
  LocalNotifier,
  NotificationAccess,
  NotificationChannel,
  NotificationResponse,
  NotificationResponseHandler,
} from '@/device/LocalNotifier';

import type { PhoneStateStore } from './phoneState';

export class FakeNotifier implements LocalNotifier {
  /** Shown and scheduled notifications. */
  readonly store = createStore<{ notifications: LocalNotification[] }>(() => ({
    notifications: [],
  }));
  readonly channelsById = new Map<string, NotificationChannel>();
  private readonly handlers = new Set<NotificationResponseHandler>();

  constructor(private readonly state: PhoneStateStore) {}

  async getAccess(): Promise<NotificationAccess> {
    return this.state.getState().notificationAccess;
  }

  async requestAccess(): Promise<NotificationAccess> {
    if ((await this.getAccess()) === 'undetermined')
      this.state.setState({ notificationAccess: 'granted' });
    return this.getAccess();
  }

  async createChannel(channel: NotificationChannel): Promise<void> {
    this.channelsById.set(channel.id, channel);
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    if ((await this.getAccess()) !== 'granted') return;
    await this.createChannel(notification.channel);
    await this.cancelNotification(notification.id);
    this.store.setState(({ notifications }) => ({
      notifications: [...notifications, notification],
    }));
  }

  async cancelNotification(id: string): Promise<void> {
    this.store.setState(({ notifications }) => ({
      notifications: notifications.filter((notification) => notification.id !== id),
    }));
  }

  addResponseHandler(handler: NotificationResponseHandler): () => void {
    this.handlers.add(handler);
    this.offerLastResponse(handler);
    return () => this.handlers.delete(handler);
  }

  /** Stands for the rider's tap. A response that no handler accepts outlives a restart. */
  emitResponse(response: NotificationResponse): void {
    this.state.setState({ lastNotificationResponse: response });
    for (const handler of this.handlers) this.offerLastResponse(handler);
  }

  private offerLastResponse(handler: NotificationResponseHandler): void {
    const response = this.state.getState().lastNotificationResponse;
    if (response && handler(response)) this.state.setState({ lastNotificationResponse: null });
  }
}
