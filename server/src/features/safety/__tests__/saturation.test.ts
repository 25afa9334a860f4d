import {
  setImmediate as yieldToEventLoop,
  setTimeout as waitForTimeout,
} from 'node:timers/promises';

import { expect, onTestFinished, test } from 'vitest';

import { createAlertScenario } from '../../../../test/alertScenario';
import { startTestServer } from '../../../../test/startTestServer';

const server = await startTestServer({ DATABASE_POOL_SIZE: '2' });

test('sends an SOS while other requests hold every connection of their pool', async () => {
  const { submitAlert, listTexts } = await createAlertScenario(server);
  const transactions = [
    await server.context.db.transaction(),
    await server.context.db.transaction(),
  ];
  onTestFinished(() => Promise.all(transactions.map((transaction) => transaction.commit())));

  await submitAlert();

  await expect.poll(listTexts).not.toEqual([]);
});

test('runs a statement of the main pool only after the alert in progress', async () => {
  const { db, alertPriority } = server.context;
  const events = [];
  await db.raw('select 1');
  const alert = waitForTimeout(50).then(() => events.push('alert'));
  alertPriority.pauseOtherWork('rider', alert);
  await yieldToEventLoop();

  await db.raw('select 1');
  events.push('statement');

  expect(events).toEqual(['alert', 'statement']);
});
