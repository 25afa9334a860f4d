import { KannelSmsSender } from '@kelok/server/adapters/KannelSmsSender';
import { expect, test } from 'vitest';

import { findFreePort } from '../../dev/server/findFreePort';
import { createAlertScenario } from '../../server/test/alertScenario';
import { startTestServer } from '../../server/test/startTestServer';
import { startKannel } from './support/startKannel';

const port = await findFreePort();
const settings = {
  KANNEL_URL: `http://127.0.0.1:${port}/cgi-bin/sendsms`,
  KANNEL_USERNAME: 'kelok',
  KANNEL_PASSWORD: 'replace-sendsms-password',
  SMS_FROM: 'Kelok',
};
const server = await startTestServer({}, { smsSender: new KannelSmsSender(settings) });
const DELIVERED = { state: 'sent', deliveries: [{ state: 'delivered' }] };

async function startConnectedKannel() {
  return (await startKannel(port)).connectCarrier();
}

test('an English alert reaches the carrier as one part', async () => {
  const listParts = await startConnectedKannel();
  const { contact, submitAlert } = await createAlertScenario(server);

  await submitAlert();

  await expect.poll(listParts).toEqual([
    {
      to: contact.phoneE164,
      text: expect.stringMatching(/^\[Emergency] rider_.+\?q=16\.18750,108\.13110.+\(UTC\+7\)\.$/),
    },
  ]);
});

test('a Thai alert reaches the carrier whole, in several parts', async () => {
  const listParts = await startConnectedKannel();
  const { submitAlert } = await createAlertScenario(server, { language: 'th' });

  await submitAlert();

  await expect
    .poll(() =>
      new TextDecoder('utf-16be').decode(Buffer.concat(listParts().map(({ bytes }) => bytes))),
    )
    .toMatch(/^\[ฉุกเฉิน] rider_\w+ อาจต้องการความช่วยเหลือ .+q=16\.18750,108\.13110 .+\(UTC\+7\)$/);
});

test('the delivery report marks the text delivered', async () => {
  await startConnectedKannel();
  const { submitAlert, getAlert } = await createAlertScenario(server, { language: 'th' });

  await submitAlert();

  await expect.poll(getAlert).toMatchObject(DELIVERED);
});

test('a text is queued while the carrier link is down, and delivered once when it returns', async () => {
  const kannel = await startKannel(port);
  const { submitAlert, getAlert } = await createAlertScenario(server);
  await submitAlert();
  await expect
    .poll(getAlert)
    .toMatchObject({ state: 'sending', deliveries: [{ state: 'queued' }] });

  const listParts = await kannel.connectCarrier();

  await expect.poll(getAlert).toMatchObject(DELIVERED);
  await expect.poll(listParts).toHaveLength(1);
});

test('a wrong password rejects', async () => {
  await startConnectedKannel();
  const sender = new KannelSmsSender({ ...settings, KANNEL_PASSWORD: 'wrong' });

  await expect(
    sender.sendSms({ to: '+66812345678', text: 'text', reportUrl: server.url }),
  ).rejects.toThrow('status is 403');
});
