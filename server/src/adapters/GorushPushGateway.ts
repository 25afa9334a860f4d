import type { Logger } from 'pino';
import { z } from 'zod';

import { baseUrlSchema } from '../config';
import type { PushFailures, PushGateway, PushMessage } from './PushGateway';

/** Gorush's default `core.max_notification`; it refuses a larger request as a whole. */
const MAX_BATCH_SIZE = 100;
const REQUEST_TIMEOUT_MS = 30_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

/** Gorush passes on only the text of an error: APNs's reason, or the message of FCM's response. */
const DEAD_TOKEN_PATTERN =
  /^(Unregistered|ExpiredToken|BadDeviceToken|NotRegistered)$|Requested entity was not found|not a valid FCM registration token|Device unregistered/;

export const gorushSettingsSchema = z.object({
  GORUSH_URL: baseUrlSchema,
  APP_ID: z.string(),
});

/** `logs` lists the failures, and is empty unless Gorush runs with `core.sync: true`. */
const responseSchema = z.object({
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })),
});

export class GorushPushGateway implements PushGateway {
  constructor(
    private readonly settings: z.infer<typeof gorushSettingsSchema>,
    private readonly logger: Logger,
  ) {}

  async deliverPushes(messages: readonly PushMessage[]): Promise<PushFailures> {
    const failures: PushFailures = { deadTokens: [], retryableTokens: [] };
    for (let startIndex = 0; startIndex < messages.length; startIndex += MAX_BATCH_SIZE) {
      const batch = messages.slice(startIndex, startIndex + MAX_BATCH_SIZE);
      try {
        const { deadTokens, retryableTokens } = await this.sendBatch(batch);
        failures.deadTokens.push(...deadTokens);
        failures.retryableTokens.push(...retryableTokens);
      } catch (error) {
        this.logger.warn({ err: error }, 'Gorush request failed');
        failures.retryableTokens.push(...batch.map(({ token }) => token));
      }
    }
    return failures;
  }

  private async sendBatch(messages: readonly PushMessage[]): Promise<PushFailures> {
    // Gorush masks the tokens in its response, so `notif_id` identifies the message instead.
    const notifications = messages.map((message, index) => ({
      notif_id: String(index),
      ...this.serializeMessage(message),
    }));
    const response = await fetch(`${this.settings.GORUSH_URL}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Gorush responded with status ${response.status}`);
    const { logs } = responseSchema.parse(await response.json());

    const failures: PushFailures = { deadTokens: [], retryableTokens: [] };
    for (const [index, { token, platform }] of messages.entries()) {
      const failure = logs.find((entry) => entry.notif_id === String(index));
      if (!failure) continue;
      if (DEAD_TOKEN_PATTERN.test(failure.error)) {
        failures.deadTokens.push(token);
      } else {
        // A network error quotes the APNs URL, which contains the token.
        const reason = failure.error.replaceAll(token, '<token>');
        this.logger.warn({ platform, reason }, 'push was refused');
        failures.retryableTokens.push(token);
      }
    }
    return failures;
  }

  private serializeMessage(message: PushMessage): object {
    const commonFields = {
      tokens: [message.token],
      platform: PLATFORM_CODES[message.platform],
      title: message.title,
      message: message.body,
      priority: 'high',
      sound: 'default',
      // expo-notifications reads the payload from `body`. For FCM, Gorush encodes it as JSON.
      data: { body: message.payload },
    };
    if (message.platform === 'android') {
      const notification = { channel_id: message.channel, tag: message.collapseId };
      return { ...commonFields, android: { notification } };
    }
    return {
      ...commonFields,
      topic: this.settings.APP_ID,
      push_type: 'alert',
      ...(message.channel === 'emergency' && { interruption_level: 'time-sensitive' }),
      collapse_id: message.collapseId,
      'thread-id': message.payload.refId,
    };
  }
}
