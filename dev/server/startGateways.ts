import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { FakeSmtpServer } from '../../test/fakes/FakeSmtpServer';

export interface Gateways extends AsyncDisposable {
  /** The server settings that name these gateways. */
  environment: Record<string, string>;
  smtp: FakeSmtpServer;
  /** Of the first text to each phone number. */
  smsArrivalTimesMs: Map<string, number>;
}

/** Loopback stand-ins for Kannel, Gorush and SMTP, which accept everything. */
export async function startGateways(): Promise<Gateways> {
  const smsArrivalTimesMs = new Map<string, number>();
  const httpServer = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '', 'http://localhost');
    const phone = searchParams.get('to');
    if (phone && !smsArrivalTimesMs.has(phone)) smsArrivalTimesMs.set(phone, performance.now());
    response.end(phone ? '0: Accepted for delivery' : JSON.stringify({ logs: [] }));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  // A host name, because its lookup needs a thread of the pool that also encodes photos.
  const url = `http://localhost:${(httpServer.address() as AddressInfo).port}`;
  const smtp = new FakeSmtpServer();
  return {
    environment: {
      KANNEL_URL: url,
      KANNEL_USERNAME: 'kelok',
      KANNEL_PASSWORD: 'kelok',
      SMS_FROM: 'Kelok',
      GORUSH_URL: url,
      SMTP_URL: await smtp.start(),
      MAIL_FROM: 'Kelok <hello@kelok.test>',
    },
    smtp,
    smsArrivalTimesMs,
    async [Symbol.asyncDispose]() {
      httpServer.close();
      await smtp.close();
    },
  };
}
