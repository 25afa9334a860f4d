import type { PushDevice } from '@kelok/core';
import { randomUUID } from 'expo-crypto';

import type { PushListener, PushReceiver } from '@/device/PushReceiver';

import type { PhoneStateStore } from './phoneState';

export class FakePushReceiver implements PushReceiver {
  private listener: PushListener | null = null;

  constructor(private readonly state: PhoneStateStore) {}

  async getDevice(): Promise<PushDevice | null> {
    const { pushToken, isOnline } = this.state.getState();
    if (pushToken) return { platform: 'android', token: pushToken };
    return isOnline ? this.replaceToken() : null;
  }

  setListener(listener: PushListener | null): void {
    this.listener = listener;
  }

  /** As with Firebase, the token survives when the phone is offline. */
  async unregister(): Promise<void> {
    if (this.state.getState().isOnline) this.state.setState({ pushToken: null });
  }

  replaceToken(): PushDevice {
    const device: PushDevice = { platform: 'android', token: randomUUID() };
    this.state.setState({ pushToken: device.token });
    this.listener?.handleToken(device);
    return device;
  }

  /** Returns whether the app wants the push shown. */
  receiveInForeground(data: unknown): boolean {
    return this.listener?.handleForegroundPush(data) ?? false;
  }
}
