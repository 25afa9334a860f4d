import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { MailMessage } from '@kelok/server/adapters/MailSender';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback SMTP server that keeps what it receives, so the real SMTP adapter always runs. */
export class FakeSmtpServer {
  readonly messages: MailMessage[] = [];

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '', replyTo }) => {
        for (const { address } of session.envelope.rcptTo) {
          this.messages.push({ to: address, replyTo: replyTo?.text, subject, text });
        }
        callback();
      }, callback);
    },
  });

  /** Returns the URL on which it listens. */
  async start(): Promise<string> {
    const listener = this.smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  listMessages(recipient: string): MailMessage[] {
    return this.messages.filter(({ to }) => to === recipient);
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }
}
