import { afterEach, describe, expect, onTestFinished, test } from 'vitest';

import { createEmergencyContact } from '../../../../../dev/seed/factories/safety';
import { startServerWithFakes } from '../../../../../dev/server/startServerWithFakes';
import { createAlertScenario, waitForDispatcher } from '../../../../test/alertScenario';
import { startTestServer } from '../../../../test/startTestServer';
import { lockAlert } from '../alertQueries';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { clock, sms } = server.fakes;

afterEach(() => {
  sms.mode = 'up';
});

async function advanceTime(durationMs) {
  // A jump past the lease of an attempt in progress would repeat that attempt.
  await expect
    .poll(() => server.context.db('alert_messages').whereNotNull('leasedUntil'))
    .toEqual([]);
  clock.advanceTime(durationMs);
  await waitForDispatcher(server);
}

async function createAttemptedAlert(mode) {
  const state = { up: 'sent', down: 'failed', queueing: 'queued' }[mode];
  const scenario = await createAlertScenario(server);
  sms.mode = mode;
  await scenario.submitAlert();
  await expect.poll(scenario.getAlert).toMatchObject({ deliveries: [{ state }] });
  return { ...scenario, reportUrl: scenario.listAttempts()[0].reportUrl };
}

describe('with the gateway down', () => {
  test('the state is failed', async () => {
    const { getAlert } = await createAttemptedAlert('down');

    expect(await getAlert()).toMatchObject({ state: 'failed' });
  });

  test('3 retries follow at intervals of 20 s', async () => {
    const { listAttempts } = await createAttemptedAlert('down');

    for (let count = 0; count < 5; count++) await advanceTime(20_000);

    expect(listAttempts()).toHaveLength(4);
  });

  test('the alert is still sent when the gateway returns after those retries', async () => {
    const { getAlert } = await createAttemptedAlert('down');
    for (let count = 0; count < 3; count++) await advanceTime(20_000);

    sms.mode = 'up';
    await advanceTime(120_000);

    await expect.poll(getAlert).toMatchObject({ state: 'sent' });
  });

  test('a cancel replaces the retries with the resolution', async () => {
    const { submitAlert, listTexts } = await createAttemptedAlert('down');
    sms.mode = 'up';

    await submitAlert({ state: 'cancelled' });
    await waitForDispatcher(server);
    await advanceTime(20_000);

    expect(listTexts()).toEqual([expect.stringContaining('is OK')]);
  });
});

test('retries only the contact that was not reached', async () => {
  const { user, submitAlert, listAttempts } = await createAlertScenario(server);
  const { phoneE164 } = await createEmergencyContact(server.context, user);
  sms.refusedNumbers.add(phoneE164);
  await submitAlert();
  await waitForDispatcher(server);

  await advanceTime(20_000);

  await expect
    .poll(() => [listAttempts().length, sms.listAttempts(phoneE164).length])
    .toEqual([1, 2]);
});

describe('other alerts are sent', () => {
  async function holdAlertLocks(alerts) {
    const transaction = await server.context.db.transaction();
    onTestFinished(() => transaction.commit());
    for (const { id } of alerts) await lockAlert(transaction, id);
  }

  async function createCountingAlert() {
    return (await createAlertScenario(server)).submitAlert({ state: 'counting' });
  }

  async function createFailedAlert() {
    return (await createAttemptedAlert('down')).getAlert();
  }

  test.each([
    ['countdowns', createCountingAlert],
    ['retries', createFailedAlert],
  ])('while 8 due %s are locked', async (_name, createAlert) => {
    await holdAlertLocks(await Promise.all(Array.from({ length: 8 }, createAlert)));
    sms.mode = 'up';
    const { submitAlert, getAlert } = await createAlertScenario(server);
    await submitAlert({ state: 'counting' });

    clock.advanceTime(130_000);

    await expect.poll(getAlert).toMatchObject({ state: 'sent' });
  });
});

test('a text that cannot be composed fails like any other', async () => {
  const { submitAlert, getAlert } = await createAlertScenario(server);
  const { id } = await submitAlert({ state: 'counting' });

  await server.context
    .db('safety_alerts')
    .where({ id })
    .update({ locatedAt: 'infinity', dueAt: clock.now() });

  await expect.poll(getAlert).toMatchObject({ state: 'failed' });
});

describe('a queued text', () => {
  test('leaves the alert sending', async () => {
    const { getAlert } = await createAttemptedAlert('queueing');

    expect(await getAlert()).toMatchObject({ state: 'sending' });
  });

  test('is not submitted again', async () => {
    const { listAttempts } = await createAttemptedAlert('queueing');

    await advanceTime(60_000);

    expect(listAttempts()).toHaveLength(1);
  });

  test.each([
    [8, 'sent'],
    [1, 'delivered'],
    [2, 'failed'],
    [16, 'failed'],
  ])('with report status %i becomes %s', async (status, state) => {
    const { reportUrl, getAlert } = await createAttemptedAlert('queueing');

    await fetch(`${reportUrl}&status=${status}`);

    expect(await getAlert()).toMatchObject({ deliveries: [{ state }] });
  });
});

test.each([
  [1, 'delivered'],
  [2, 'failed'],
])('a late acceptance report does not undo status %i', async (status, state) => {
  const { reportUrl, getAlert } = await createAttemptedAlert('up');
  await fetch(`${reportUrl}&status=${status}`);

  await fetch(`${reportUrl}&status=8`);

  expect(await getAlert()).toMatchObject({ deliveries: [{ state }] });
});

test('refuses a report whose signature is for another attempt', async () => {
  const { reportUrl } = await createAttemptedAlert('up');

  const response = await fetch(`${reportUrl.replace('/1?', '/2?')}&status=1`);

  expect(response.status).toBe(403);
});

test('two servers send each +66 contact exactly one text', async () => {
  const secondServer = await startServerWithFakes(
    { DATABASE_URL: server.databaseUrl, LOG_LEVEL: 'silent' },
    { smsSender: sms },
  );
  onTestFinished(() => secondServer.close());
  const scenarios = await Promise.all(
    Array.from({ length: 20 }, () => createAlertScenario(server)),
  );

  await Promise.all(
    scenarios.map(({ submitAlert }) => submitAlert({ state: 'counting', ageMs: 130_000 })),
  );
  await waitForDispatcher(server);
  await advanceTime(0);

  expect(scenarios.map(({ listTexts }) => listTexts().length)).toEqual(Array(20).fill(1));
});
