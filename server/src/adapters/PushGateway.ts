import type { PushChannel, PushDevice, PushPayload } from '@kelok/core';

export interface PushMessage extends PushDevice {
  title: string;
  body: string;
  channel: PushChannel;
  /** At most 64 bytes. On the phone, a push replaces an earlier one with the same value. */
  collapseId: string;
  payload: PushPayload;
}

export interface PushFailures {
  /** The app was uninstalled or the token was replaced; no later push can succeed. */
  deadTokens: string[];
  retryableTokens: string[];
}

export interface PushGateway {
  /** Each token appears once in `messages`. */
  deliverPushes(messages: readonly PushMessage[]): Promise<PushFailures>;
}
