import { randomUUID } from 'node:crypto';

import { alertEndpoints, trackingEndpoints } from '@kelok/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';

import { waitForDispatcher } from '../../../../test/alertScenario';
import { createCheckInScenario } from '../../../../test/checkInScenario';
import { startTestServer } from '../../../../test/startTestServer';

const server = await startTestServer();
const { advanceMinutes } = server;
const OVERDUE_TEXT = expect.stringContaining('is overdue');
const RESOLUTION_TEXT = expect.stringContaining('is OK');

async function createArmedScenario() {
  const scenario = await createCheckInScenario(server);
  await scenario.submitCheckIn();
  await scenario.sendReport();
  return scenario;
}

async function createOverdueScenario() {
  const scenario = await createArmedScenario();
  advanceMinutes(75);
  await expect.poll(scenario.listTexts).toEqual([OVERDUE_TEXT]);
  return scenario;
}

async function listMinutesUntilAlerts({ user }) {
  const { db, clock } = server.context;
  const alerts = await db('safety_alerts').where({ userId: user.id, state: 'counting' });
  return alerts.map(({ dueAt }) => Math.round((dueAt - clock.now()) / millisecondsInMinute));
}

describe('an armed check-in', () => {
  test('sends no text 14 minutes after the arrival time', async () => {
    const { listTexts } = await createArmedScenario();

    advanceMinutes(74);
    await waitForDispatcher(server);

    expect(listTexts()).toEqual([]);
  });

  test('is absent from the alert history', async () => {
    const { callApi } = await createArmedScenario();

    expect((await callApi(alertEndpoints.list)).items).toEqual([]);
  });

  test('takes its deadline from remainingMs when the phone clock is wrong', async () => {
    const scenario = await createCheckInScenario(server);

    await scenario.submitCheckIn({ arriveBy: '2020-01-01T00:00:00.000Z' });

    expect(await listMinutesUntilAlerts(scenario)).toEqual([75]);
  });

  test('keeps an extension when the first request is repeated', async () => {
    const scenario = await createArmedScenario();
    await scenario.submitCheckIn({ revision: 2, remainingMs: 90 * millisecondsInMinute });

    await scenario.submitCheckIn();

    expect(await listMinutesUntilAlerts(scenario)).toEqual([105]);
  });

  test('is replaced by a new one', async () => {
    const scenario = await createArmedScenario();

    await scenario.submitCheckIn({ id: randomUUID(), remainingMs: 120 * millisecondsInMinute });

    expect(await listMinutesUntilAlerts(scenario)).toEqual([135]);
  });

  test('cannot be ended by another rider', async () => {
    const { id } = await (await createCheckInScenario(server)).submitCheckIn();
    const otherRider = await createCheckInScenario(server);

    expect(await otherRider.submitCheckIn({ id, state: 'arrived' })).toMatchObject({
      code: 'forbidden',
    });
  });
});

test('a first request that arrives after the arrival time arms nothing', async () => {
  const { submitCheckIn } = await createCheckInScenario(server);

  expect(await submitCheckIn({ remainingMs: -millisecondsInMinute })).toMatchObject({
    state: 'cancelled',
  });
});

describe('an arrival', () => {
  test('wins when it overtakes the first request', async () => {
    const scenario = await createCheckInScenario(server);
    await scenario.submitCheckIn({ state: 'arrived', revision: 2 });

    await scenario.submitCheckIn();

    expect(await listMinutesUntilAlerts(scenario)).toEqual([]);
  });

  test('erases every position, also one that is reported afterwards', async () => {
    const { user, submitCheckIn, sendReport, hasPositions } = await createArmedScenario();

    await submitCheckIn({ state: 'arrived' });
    await sendReport();

    expect(await hasPositions()).toBe(false);
    expect(await server.context.db('safety_alerts').where({ userId: user.id })).toEqual([]);
  });
});

describe('an overdue check-in', () => {
  test('texts the arrival time, the last position and its age', async () => {
    server.fakes.clock.setTime('2030-03-02T09:59:58Z');

    const { user, listTexts } = await createOverdueScenario();

    expect(listTexts()).toEqual([
      `[Emergency] ${user.username} is overdue on a ride and has not checked in. Expected by: 2030-03-02 18:00 (UTC+7). Location: https://maps.google.com/?q=16.18750,108.13110 (last known, 75 min old).`,
    ]);
  });

  test('gives its alert to any phone of the rider', async () => {
    const { callApi } = await createOverdueScenario();

    const { checkIn } = await callApi(trackingEndpoints.getCurrent);

    expect(checkIn.alert).toMatchObject({ kind: 'overdue', deliveries: [{ name: 'Mali' }] });
  });

  test.each([
    ['arrival', { state: 'arrived' }],
    ['extension', { revision: 2 }],
  ])('tells the contact that the rider is fine after a late %s', async (_title, fields) => {
    const { submitCheckIn, listTexts } = await createOverdueScenario();

    await submitCheckIn(fields);

    await expect.poll(listTexts).toEqual([OVERDUE_TEXT, RESOLUTION_TEXT]);
  });

  test('counts down again after a late extension', async () => {
    const scenario = await createOverdueScenario();

    await scenario.submitCheckIn({ revision: 2, remainingMs: 30 * millisecondsInMinute });

    expect(await listMinutesUntilAlerts(scenario)).toEqual([45]);
  });

  test('stays overdue after an extension that has itself run out', async () => {
    const { submitCheckIn } = await createOverdueScenario();

    const { alert } = await submitCheckIn({ revision: 2, remainingMs: -20 * millisecondsInMinute });

    expect(alert).toMatchObject({ resolvedAt: null });
  });

  test('texts the new position when the phone reports again', async () => {
    const { sendReport, listTexts } = await createOverdueScenario();

    await sendReport({ position: { lat: 16.3, lng: 108, ageMs: 0 } });

    await expect
      .poll(listTexts)
      .toEqual([OVERDUE_TEXT, expect.stringContaining('16.30000,108.00000')]);
  });
});
