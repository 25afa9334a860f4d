import { createTransport } from 'nodemailer';
import { z } from 'zod';

import type { MailMessage, MailSender } from './MailSender';

/** Nodemailer's defaults wait up to 10 minutes, which outlasts the job that sends the mail. */
const SMTP_TIMEOUT_MS = 15_000;

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});

export class SmtpMailSender implements MailSender {
  private readonly transport;

  constructor(settings: z.infer<typeof smtpSettingsSchema>) {
    this.transport = createTransport(
      {
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transport.sendMail(message);
  }
}
