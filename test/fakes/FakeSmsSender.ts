import type { Sms, SmsSender } from '@kelok/server/adapters/SmsSender';

/** `queueing` is a gateway whose link to the carrier is down. */
export const GATEWAY_MODES = ['up', 'down', 'queueing'] as const;

export class FakeSmsSender implements SmsSender {
  mode: (typeof GATEWAY_MODES)[number] = 'up';
  readonly refusedNumbers = new Set<string>();
  /** Every call, whatever its result. */
  readonly attempts: Sms[] = [];
  /** The texts that were accepted. */
  readonly messages: Sms[] = [];

  async sendSms(sms: Sms): Promise<'sent' | 'queued'> {
    this.attempts.push(sms);
    if (this.mode === 'down' || this.refusedNumbers.has(sms.to)) {
      throw new Error('the fake gateway refused the text');
    }
    if (this.mode === 'queueing') return 'queued';
    this.messages.push(sms);
    return 'sent';
  }

  listAttempts(phoneE164: string): Sms[] {
    return this.attempts.filter(({ to }) => to === phoneE164);
  }

  listTexts(phoneE164: string): string[] {
    return this.messages.filter(({ to }) => to === phoneE164).map(({ text }) => text);
  }
}
