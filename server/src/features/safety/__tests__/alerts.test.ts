import { randomUUID } from 'node:crypto';

import { alertEndpoints } from '@kelok/core';
import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';

import {
  createAlertRequest,
  createEmergencyContact,
} from '../../../../../dev/seed/factories/safety';
import { createUser } from '../../../../../dev/seed/factories/users';
import { createAlertScenario, waitForDispatcher } from '../../../../test/alertScenario';
import { startTestServer } from '../../../../test/startTestServer';

const server = await startTestServer();
const { context, callApi, fakes } = server;
const COUNTDOWN = { kind: 'crash', state: 'counting' };

describe('a countdown', () => {
  test('is not sent at the deadline itself', async () => {
    const { submitAlert, getAlert } = await createAlertScenario(server);

    await submitAlert({ ...COUNTDOWN, ageMs: 120_000 });
    await waitForDispatcher(server);

    expect(await getAlert()).toMatchObject({ state: 'counting' });
  });

  test('is sent 10 s after the deadline when the phone goes silent', async () => {
    const { submitAlert, listTexts } = await createAlertScenario(server);
    await submitAlert(COUNTDOWN);

    fakes.clock.advanceTime(130_000);

    await expect.poll(listTexts).toEqual([expect.stringContaining('?q=16.18750,108.13110')]);
  });

  test.each([
    ['counting', 'cancelled'],
    ['cancelled', 'counting'],
    ['cancelled', 'sending'],
  ])('ends cancelled after requests for %s and %s', async (firstState, secondState) => {
    const { submitAlert, getAlert } = await createAlertScenario(server);
    await submitAlert({ state: firstState });
    await submitAlert({ state: secondState });

    fakes.clock.advanceTime(130_000);
    await waitForDispatcher(server);

    expect(await getAlert()).toMatchObject({ state: 'cancelled', deliveries: [] });
  });
});

test('sends one text for repeated requests', async () => {
  const { submitAlert, listTexts } = await createAlertScenario(server);

  await Promise.all([submitAlert(), submitAlert(), submitAlert()]);
  await waitForDispatcher(server);

  await expect.poll(listTexts).toHaveLength(1);
});

test('tells the contact that the rider is fine after a late cancel', async () => {
  const { submitAlert, getAlert, listTexts } = await createAlertScenario(server);
  await submitAlert();
  await expect.poll(getAlert).toMatchObject({ state: 'sent' });

  await submitAlert({ state: 'cancelled' });

  await expect
    .poll(listTexts)
    .toEqual([expect.stringContaining('may need help'), expect.stringContaining('is OK')]);
});

test('writes in the language of the contact', async () => {
  const { submitAlert, listTexts } = await createAlertScenario(server, { language: 'th' });

  await submitAlert();

  await expect.poll(listTexts).toEqual([expect.stringContaining('[ฉุกเฉิน]')]);
});

test.each(['+60123456789', '+639171234567'])(
  'sends %s plain coordinates, then the link',
  async (phoneE164) => {
    const { submitAlert, listTexts } = await createAlertScenario(server, { phoneE164 });

    await submitAlert();

    await expect
      .poll(listTexts)
      .toEqual([
        expect.stringContaining('Location: 16.18750, 108.13110.'),
        expect.stringContaining('Location: https://'),
      ]);
  },
);

test('treats 0,0 as no position', async () => {
  const { submitAlert, listTexts } = await createAlertScenario(server);

  await submitAlert({ position: { lat: 0, lng: 0, ageMs: 0 } });

  await expect.poll(listTexts).toEqual([expect.stringContaining('Location: unknown.')]);
});

test('follows an old position with the first fresh one', async () => {
  const { submitAlert, getAlert, listTexts } = await createAlertScenario(server);
  await submitAlert({ position: { lat: 1, lng: 104, ageMs: 600_000 } });
  await expect.poll(getAlert).toMatchObject({ state: 'sent' });

  await submitAlert();

  await expect
    .poll(listTexts)
    .toEqual([expect.stringContaining('10 min old'), expect.stringContaining('q=16.18750')]);
});

test('attempts no text for a test', async () => {
  const { submitAlert } = await createAlertScenario(server);

  expect(await submitAlert({ test: true })).toMatchObject({ state: 'cancelled', deliveries: [] });
});

test('sends the alert of a suspended rider', async () => {
  const suspension = { status: 'suspended', suspendedUntil: addDays(new Date(), 7) };
  const { submitAlert, listTexts } = await createAlertScenario(server, {}, suspension);

  await submitAlert();

  await expect.poll(listTexts).toHaveLength(1);
});

test('fails for a rider with no contacts', async () => {
  const { body } = await callApi(await createUser(context), alertEndpoints.submit, {
    body: createAlertRequest(),
  });

  expect(body).toMatchObject({ state: 'failed', failureReason: 'no_contacts' });
});

test.each([
  [1, 2],
  [6, 1],
])(
  'with a second contact saved %i minutes later, has %i recipients',
  async (minuteCount, expectedCount) => {
    const { user, submitAlert } = await createAlertScenario(server);
    await submitAlert();
    fakes.clock.advanceTime(minuteCount * 60_000);

    await createEmergencyContact(context, user);

    expect((await submitAlert()).deliveries).toHaveLength(expectedCount);
  },
);

test('does not let another rider cancel an alert', async () => {
  const { submitAlert } = await createAlertScenario(server);
  const { id } = await submitAlert(COUNTDOWN);

  const { status } = await callApi(await createUser(context), alertEndpoints.submit, {
    body: createAlertRequest({ id, state: 'cancelled' }),
  });

  expect(status).toBe(403);
});

describe('the daily limit', () => {
  async function createScenarioWithTenAlerts(fields) {
    const scenario = await createAlertScenario(server);
    for (let count = 0; count < 10; count++)
      await scenario.submitAlert({ id: randomUUID(), ...fields });
    return scenario;
  }

  test('stops the eleventh SOS', async () => {
    const { submitAlert } = await createScenarioWithTenAlerts();

    expect(await submitAlert()).toMatchObject({ state: 'failed', failureReason: 'daily_limit' });
  });

  test('does not stop a crash alert after ten SOS alerts', async () => {
    const { submitAlert } = await createScenarioWithTenAlerts();

    expect(await submitAlert({ kind: 'crash' })).toMatchObject({ state: 'sending' });
  });

  test('does not count cancelled alerts', async () => {
    const { submitAlert } = await createScenarioWithTenAlerts({ state: 'cancelled' });

    expect(await submitAlert()).toMatchObject({ state: 'sending' });
  });
});
