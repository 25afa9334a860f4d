import { expect, onTestFinished, test, vi } from 'vitest';

import { createAlertScenario } from '../../../../test/alertScenario';
import { startTestServer } from '../../../../test/startTestServer';
import { AlertDispatcher } from '../AlertDispatcher';

// This server never polls, so only a request can send a text.
const startSpy = vi.spyOn(AlertDispatcher.prototype, 'start').mockReturnValue();
const server = await startTestServer();
startSpy.mockRestore();

test('the request that stores an SOS sends its text', async () => {
  const { submitAlert, listTexts } = await createAlertScenario(server);

  await submitAlert();

  await expect.poll(listTexts).toEqual([expect.stringContaining('may need help')]);
});

test('the request that cancels a sent alert sends the resolution', async () => {
  const { submitAlert, getAlert, listTexts } = await createAlertScenario(server);
  await submitAlert();
  await expect.poll(getAlert).toMatchObject({ state: 'sent' });

  await submitAlert({ state: 'cancelled' });

  await expect.poll(listTexts).toContainEqual(expect.stringContaining('is OK'));
});

test('the reply does not wait for the gateway', async () => {
  const { submitAlert } = await createAlertScenario(server);
  const gatewayReply = new Promise((resolve) => onTestFinished(() => resolve('sent')));
  vi.spyOn(server.fakes.sms, 'sendSms').mockReturnValueOnce(gatewayReply);

  expect(await submitAlert()).toMatchObject({ state: 'sending' });
});
