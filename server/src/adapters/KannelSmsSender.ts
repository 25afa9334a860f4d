import { z } from 'zod';

import { SMS_TIMEOUT_MS, type Sms, type SmsSender } from './SmsSender';

/** Kannel's delivery report types. Each is also a bit of `dlr-mask`. */
export const KANNEL_REPORT_STATES = {
  '1': 'delivered',
  '2': 'failed',
  '8': 'sent',
  '16': 'failed',
} as const;
const REPORT_MASK = 1 | 2 | 8 | 16;

/** Printable ASCII without the backtick, all of which the GSM alphabet has. */
const GSM_TEXT_PATTERN = /^[ -_a-~]*$/;
const CODINGS = { gsm: '0', ucs2: '2' };

export const kannelSettingsSchema = z.object({
  /** The address of smsbox's `sendsms` interface. */
  KANNEL_URL: z.url({ protocol: /^https?$/ }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_FROM: z.string(),
});

export class KannelSmsSender implements SmsSender {
  constructor(private readonly settings: z.infer<typeof kannelSettingsSchema>) {}

  async sendSms({ to, text, reportUrl }: Sms): Promise<'sent' | 'queued'> {
    const url = new URL(this.settings.KANNEL_URL);
    const parameters = {
      username: this.settings.KANNEL_USERNAME,
      password: this.settings.KANNEL_PASSWORD,
      from: this.settings.SMS_FROM,
      to,
      text,
      charset: 'UTF-8',
      coding: GSM_TEXT_PATTERN.test(text) ? CODINGS.gsm : CODINGS.ucs2,
      'dlr-mask': String(REPORT_MASK),
      'dlr-url': `${reportUrl}&status=%d`,
    };
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

    const response = await fetch(url, { signal: AbortSignal.timeout(SMS_TIMEOUT_MS) });
    const body = await response.text();
    // The status is 202 also with the carrier link down; only the body tells the two apart.
    if (response.ok && body.startsWith('0:')) return 'sent';
    if (response.ok && body.startsWith('3:')) return 'queued';
    // The body stays out of the message, because it can hold the recipient's number.
    throw new Error(`Kannel neither accepted nor queued the text; status is ${response.status}`);
  }
}
