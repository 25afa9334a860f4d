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
