import {
  buildNotificationPath,
  getNotificationDefinition,
  notificationEndpoints,
  pushPayloadSchema,
  type PushDevice,
} from '@kelok/core';

import { RequestError } from '@/api/RequestError';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { subscribeToReconnection } from '@/lib/subscribeToReconnection';

import { notificationQueryKeys } from './notificationQueryKeys';
import { releasePushToken } from './releasePushToken';

type NotificationContext = RuntimeContext & { realtime: RealtimeClient };

/** While the rider is signed in, keeps the push token registered and the list current. */
export class NotificationClient {
  private subscriptions: (() => void)[] | null = null;
  private registeredToken: string | null = null;
  private openPath: string | null = null;

  constructor(private readonly context: NotificationContext) {}

  start(): void {
    const { services, realtime } = this.context;
    this.registeredToken = null;
    this.subscriptions ??= [
      realtime.subscribe('notification', () => this.refreshQueries()),
      realtime.subscribe('ready', () => {
        this.refreshQueries();
        void this.ensureRegistration();
      }),
      subscribeToReconnection(services.status, () => void this.ensureRegistration()),
    ];
    services.push.setListener({
      handleToken: (device) => void this.registerDevice(device),
      handleForegroundPush: (data) => this.handleForegroundPush(data),
    });
    void this.ensureRegistration();
  }

  stop(): void {
    if (!this.subscriptions) return;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.subscriptions = null;
    this.context.services.push.setListener(null);
    releasePushToken(this.context.services);
  }

  /** A push for the open screen is not shown, unless its type is `isAlwaysShown`. */
  setOpenPath(path: string): void {
    this.openPath = path;
  }

  /** Returns the screen that a push opens, or null when `data` is not a push to this account. */
  resolvePushPath(data: unknown): string | null {
    const payload = pushPayloadSchema.safeParse(data).data;
    return payload?.userId === this.context.accountId ? buildNotificationPath(payload) : null;
  }

  private refreshQueries(): void {
    void this.context.queryClient.invalidateQueries({ queryKey: notificationQueryKeys.all });
  }

  private handleForegroundPush(data: unknown): boolean {
    this.refreshQueries();
    const path = this.resolvePushPath(data);
    if (path === null) return false;
    const { isAlwaysShown = false } = getNotificationDefinition(pushPayloadSchema.parse(data).type);
    return isAlwaysShown || path !== this.openPath;
  }

  private async ensureRegistration(): Promise<void> {
    const { push, status } = this.context.services;
    if (this.registeredToken || !status.getState().isOnline) return;
    const device = await push.getDevice();
    if (device) await this.registerDevice(device);
  }

  private async registerDevice(device: PushDevice): Promise<void> {
    if (!this.subscriptions || device.token === this.registeredToken) return;
    this.registeredToken = device.token;
    try {
      await this.context.api.call(notificationEndpoints.registerPushToken, { body: device });
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      // The next reconnection tries again.
      this.registeredToken = null;
    }
  }
}
