import { connectDatabase } from '@kelok/server/db/connectDatabase';
import { expect, inject, onTestFinished, test } from 'vitest';

import { callEndpoint } from '../../dev/server/callEndpoint';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { findFreePort } from '../../dev/server/findFreePort';
import { createAlertScenario } from '../../server/test/alertScenario';
import { startProcess, waitForPort } from './support/processes';

test('another process sends the alert within 15 s of a kill in mid-send', async () => {
  const DATABASE_URL = await createTemporaryDatabase(inject('templateUrl'));
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const db = await connectDatabase(DATABASE_URL, 2);
  onTestFinished(() => db.destroy());
  const PORT = await findFreePort();
  const firstServer = await startProcess(
    process.execPath,
    ['--import', 'tsx', 'test/integration/support/runStalledServer.ts'],
    { DATABASE_URL, PORT },
  );
  await waitForPort(PORT);
  const { contact, submitAlert } = await createAlertScenario({
    context: { db, clock: { now: () => new Date() } },
    callApi: (...parameters) => callEndpoint(`http://127.0.0.1:${PORT}`, ...parameters),
  });
  await submitAlert();
  await expect.poll(firstServer.getOutput).toContain('attempt started');

  await firstServer.killProcess();
  // The survivor's clock stands still, so the result does not depend on the machine's speed.
  const frozenTime = new Date(Date.now() + 14_000);
  const survivor = await startServerWithFakes(
    { DATABASE_URL },
    { clock: { now: () => frozenTime } },
  );
  onTestFinished(() => survivor.close());

  await expect.poll(() => survivor.fakes.sms.listTexts(contact.phoneE164)).toHaveLength(1);
});
