import { randomUUID } from 'node:crypto';

import { eventEndpoints, notificationEndpoints } from '@kelok/core';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createLiveRide } from '../../../../../dev/seed/factories/events';
import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createUser } from '../../../../../dev/seed/factories/users';
import { createAlertScenario } from '../../../../test/alertScenario';
import { startTestServer } from '../../../../test/startTestServer';
import { runWithAdvisoryLock } from '../../../db/runWithAdvisoryLock';
import { recoverAlertRelaysJob, relayAlertJob } from '../alertRelay';

const server = await startTestServer();
const { context, callApi, fakes } = server;

afterEach(() => vi.restoreAllMocks());

/** `user` raises the alert, and `admin` rides with them. */
async function createScenario() {
  const scenario = await createAlertScenario(server);
  const admin = await createUser(context);
  const ride = await createLiveRide(context, admin, { participants: [scenario.user] });
  await createPushToken(context, admin);
  return {
    ...scenario,
    admin,
    callEvent: (user, name, body) =>
      callApi(user, eventEndpoints[name], { params: { eventId: ride.id }, body }),
    listPushes: () => fakes.push.listMessages(admin.id),
    listNotifications: () => server.listNotifications(admin),
    async submitAndRelay(fields) {
      const { id } = await scenario.submitAlert(fields);
      await relayAlertJob.handleJob(context, { alertId: id });
    },
  };
}

/** The rider has raised 12 concurrent SOS alerts, with no contact who could exhaust the SMS limit. */
async function createLimitScenario() {
  const scenario = await createScenario();
  await context.db('emergency_contacts').where({ userId: scenario.user.id }).delete();
  await Promise.all(
    Array.from({ length: 12 }, () => scenario.submitAndRelay({ id: randomUUID() })),
  );
  return scenario;
}

test('pushes an SOS with its position on the emergency channel', async () => {
  const { user, submitAlert, listPushes } = await createScenario();

  await submitAlert();

  await expect.poll(listPushes).toMatchObject([
    {
      title: `${user.username} may need help`,
      body: '16.18750, 108.13110',
      channel: 'emergency',
    },
  ]);
});

test('pushes a crash whose countdown ran out on the server', async () => {
  const { submitAlert, listPushes } = await createScenario();

  await submitAlert({ kind: 'crash', state: 'counting', ageMs: 130_000 });

  await expect.poll(listPushes).toHaveLength(1);
});

test('pushes the alert of a rider who has no emergency contact', async () => {
  const { user, submitAlert, listPushes } = await createScenario();
  await context.db('emergency_contacts').where({ userId: user.id }).delete();

  await submitAlert({ kind: 'crash' });

  await expect.poll(listPushes).toHaveLength(1);
});

test('lists the alert with the live riders', async () => {
  const { admin, submitAlert, callEvent } = await createScenario();

  await submitAlert();

  const { body } = await callEvent(admin, 'listLiveRiders');
  expect(body.items.map(({ alert }) => alert)).toMatchObject([
    null,
    { kind: 'sos', position: { lat: 16.1875, lng: 108.1311 } },
  ]);
});

test('notifies once of an alert that is repeated', async () => {
  const { submitAndRelay, listNotifications } = await createScenario();
  await submitAndRelay();

  await submitAndRelay();

  expect(await listNotifications()).toHaveLength(1);
});

test.each([
  ['a test', { test: true }],
  ['a running countdown', { kind: 'crash', state: 'counting' }],
  ['a cancelled countdown', { kind: 'crash', state: 'cancelled' }],
])('does not relay %s', async (_title, fields) => {
  const { submitAndRelay, listNotifications } = await createScenario();

  await submitAndRelay(fields);

  expect(await listNotifications()).toEqual([]);
});

test.each([
  [
    'who turned emergency off',
    ({ admin }) =>
      callApi(admin, notificationEndpoints.updatePreferences, { body: { emergency: false } }),
  ],
  ['whom the rider blocked', ({ admin, user }) => createBlock(context, user, admin)],
  ['of a ride that the rider left', ({ user, callEvent }) => callEvent(user, 'leave')],
])('does not notify a participant %s', async (_title, applyChange) => {
  const scenario = await createScenario();
  await applyChange(scenario);

  await scenario.submitAndRelay();

  expect(await scenario.listNotifications()).toEqual([]);
});

test('notifies a ride of at most 10 SOS alerts of one rider', async () => {
  const { listNotifications } = await createLimitScenario();

  expect(await listNotifications()).toHaveLength(10);
});

test('does not notify of the resolution of an alert past the limit', async () => {
  const { submitAndRelay, listNotifications } = await createLimitScenario();
  await submitAndRelay();

  await submitAndRelay({ state: 'cancelled' });

  expect(await listNotifications()).toHaveLength(10);
});

test('notifies of a crash past the limit of SOS alerts', async () => {
  const { submitAndRelay, listNotifications } = await createLimitScenario();

  await submitAndRelay({ kind: 'crash' });

  expect(await listNotifications()).toHaveLength(11);
});

test('notifies another ride past the limit of the first', async () => {
  const { admin, user, submitAndRelay, listNotifications } = await createLimitScenario();
  const { id: refId } = await createLiveRide(context, admin, { participants: [user] });

  await submitAndRelay();

  expect((await listNotifications())[0]).toMatchObject({ type: 'ride_alert', refId });
});

test('does not list a missed check-in', async () => {
  const { admin, submitAlert, callEvent } = await createScenario();
  const { id } = await submitAlert();
  await context.db('safety_alerts').where({ id }).update({ kind: 'overdue' });

  const { body } = await callEvent(admin, 'listLiveRiders');

  expect(body.items.map(({ alert }) => alert)).toEqual([null, null]);
});

test('replaces the alert when the rider is OK', async () => {
  const { submitAndRelay, listNotifications } = await createScenario();
  await submitAndRelay();

  await submitAndRelay({ state: 'cancelled' });

  expect(await listNotifications()).toMatchObject([{ type: 'ride_alert_resolved', detail: '' }]);
});

test("erases the alert's position from notifications when the ride ends", async () => {
  const { admin, submitAndRelay, callEvent } = await createScenario();
  await submitAndRelay();

  await callEvent(admin, 'setState', { state: 'ended' });

  expect(await context.db('notifications').where({ userId: admin.id }).pluck('detail')).toEqual([
    '',
  ]);
});

test.each([
  ['the ride ends', ({ admin, callEvent }) => callEvent(admin, 'setState', { state: 'ended' })],
  ['its rider leaves', ({ user, callEvent }) => callEvent(user, 'leave')],
])('a relay in progress does not restore the position after %s', async (_title, runAction) => {
  const scenario = await createScenario();
  const { id: alertId } = await scenario.submitAlert();
  await expect.poll(scenario.listNotifications).toHaveLength(1);
  const listWaitingLocks = () =>
    context
      .db('pg_stat_activity')
      .whereRaw('datname = current_database()')
      .where({ wait_event: 'advisory' });
  let relay;

  await runWithAdvisoryLock(context.db, `ride-alerts:${scenario.user.id}`, async () => {
    relay = relayAlertJob.handleJob(context, { alertId });
    await expect.poll(listWaitingLocks).not.toHaveLength(0);
    await runAction(scenario);
  });
  await relay;

  expect(await scenario.listNotifications()).toEqual([]);
});

test('texts the contact while the event tables are locked', async () => {
  const { submitAlert, listTexts } = await createScenario();
  const transaction = await context.db.transaction();
  onTestFinished(() => transaction.commit());
  await transaction.raw('lock table events, participants');

  await submitAlert();

  await expect.poll(listTexts).toHaveLength(1);
});

test('pushes an alert while the queue of ordinary pushes is stalled', async () => {
  const { user, submitAlert, callEvent, listPushes } = await createScenario();
  const deliverPushes = fakes.push.deliverPushes.bind(fakes.push);
  const testEnd = new Promise((resolve) => onTestFinished(() => resolve()));
  const waitForTestEnd = vi.fn(() => testEnd);
  vi.spyOn(fakes.push, 'deliverPushes').mockImplementation(async (messages) => {
    if (messages.some(({ channel }) => channel !== 'emergency')) await waitForTestEnd();
    return deliverPushes(messages);
  });
  await callEvent(user, 'setSignal', { signal: 'fuel' });
  await expect.poll(() => waitForTestEnd).toHaveBeenCalled();

  await submitAlert();

  await expect.poll(listPushes).toMatchObject([{ channel: 'emergency' }]);
});

test('recovers an alert whose relay job was lost', async () => {
  const { submitAlert, listPushes } = await createScenario();
  vi.spyOn(context.jobs, 'enqueueAfterCommit').mockReturnValue();
  await submitAlert();

  await recoverAlertRelaysJob.handleJob(context, {});

  await expect.poll(listPushes).toHaveLength(1);
});
