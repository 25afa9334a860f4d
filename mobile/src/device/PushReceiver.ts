import type { PushDevice } from '@kelok/core';

export interface PushListener {
  /** Can repeat the current token. */
  handleToken(device: PushDevice): void;
  /** Called for a push that arrives while the app is on screen. Returns whether to show it. */
  handleForegroundPush(data: unknown): boolean;
}

/** The permission, the channels and taps are shared with local notifications: see `LocalNotifier`. */
export interface PushReceiver {
  /** Needs no permission. Null when the push service gives no token, as when offline. */
  getDevice(): Promise<PushDevice | null>;
  /** With no listener, a push that arrives while the app is on screen is not shown. */
  setListener(listener: PushListener | null): void;
  /** Removes the shown pushes, and gives up the token if the push service can be reached. */
  unregister(): Promise<void>;
}
