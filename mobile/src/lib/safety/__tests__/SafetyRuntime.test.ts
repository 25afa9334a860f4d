import { describe, expect, jest, test } from '@jest/globals';
import { alertEndpoints } from '@kelok/core';

import { createErrorReply } from '../../../../test/FakeApi';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { getAlertStatus, listRecipientStatuses } from '../alertStatus';
import { getSensorHealth } from '../CrashMonitor';

const CONTACT = {
  id: '0b0c6c0e-54a1-4b0e-8d0a-3a1f5a1f0c11',
  name: 'Mali',
  phoneE164: '+66812345678',
  language: 'en',
};

function setAlertReply(phone, fields = {}) {
  phone.api.setHandler(alertEndpoints.submit, ({ body: { id, kind, test, state } }) => ({
    status: 200,
    data: {
      id,
      kind,
      test,
      state,
      lat: null,
      lng: null,
      failureReason: null,
      createdAt: '2026-01-01T00:00:00.000Z',
      resolvedAt: null,
      deliveries: [],
      resolutionDeliveries: [],
      ...fields,
    },
  }));
}

async function createRecordingPhone(state = {}) {
  const phone = await createSignedInPhone();
  setAlertReply(phone);
  await phone.accountRuntime.emergencyContacts.updateContacts(() => [CONTACT]);
  await phone.accountRuntime.recorder.start();
  await phone.setState(state);
  return phone;
}

async function simulateCrash(phone) {
  phone.services.motion.emitCrash();
  await flushPromises();
  return phone;
}

const createCrashedPhone = async (state) => simulateCrash(await createRecordingPhone(state));
const getManager = (phone) => phone.accountRuntime.safety.alerts;
const getAlert = (phone) => getManager(phone).listAlerts().at(-1);
const listBodies = (phone) => phone.api.listRequests(alertEndpoints.submit).map(({ body }) => body);
const listPostedStates = (phone) => [...new Set(listBodies(phone).map(({ state }) => state))];
const getNotification = (phone) => phone.services.notifier.store.getState().notifications[0];
const getHealth = ({ accountRuntime, services }) =>
  getSensorHealth(accountRuntime.safety.crashMonitor.store.getState(), services.clock.now());

function isComposerOffered(phone) {
  const contacts = phone.accountRuntime.emergencyContacts.getValue();
  return listRecipientStatuses(getAlert(phone), contacts, phone.services.clock.now())[0]
    .needsComposer;
}

async function cancelAlert(phone) {
  getManager(phone).cancelAlert(getAlert(phone).id);
  await flushPromises();
}

describe('the motion sensor', () => {
  test.each([
    ['pause', true],
    ['stop', false],
  ])('after %s has isSampling %s', async (command, isSampling) => {
    const phone = await createRecordingPhone();

    await phone.accountRuntime.recorder[command]();

    expect(phone.services.motion.isSampling).toBe(isSampling);
  });

  test('is silent when batches stop', async () => {
    const phone = await createRecordingPhone();
    phone.services.motion.emitRest();

    await phone.advanceTime(4000);

    expect(getHealth(phone)).toBe('silent');
  });

  test('is unsupported with a range of 2 g', async () => {
    const phone = await createSignedInPhone();
    await phone.setState({ accelerometerRangeG: 2 });

    await phone.accountRuntime.recorder.start();

    expect(getHealth(phone)).toBe('unsupported');
  });
});

describe('a countdown', () => {
  test('is posted with a position at detection', async () => {
    expect(listBodies(await createCrashedPhone())).toMatchObject([
      { kind: 'crash', state: 'counting', position: { lat: 16.0678 } },
    ]);
  });

  test('keeps the alarm on when a rehearsal ends', async () => {
    const phone = await createCrashedPhone();

    phone.accountRuntime.safety.signals.setRehearsing(false);
    await flushPromises();

    expect(phone.services.safetyOutputs.getState().isAlarmOn).toBe(true);
  });

  test('is not restarted by a second impact', async () => {
    const phone = await simulateCrash(await createCrashedPhone());

    expect(getManager(phone).listAlerts()).toHaveLength(1);
  });

  test.each([
    ['motion batch', ({ motion }) => motion.emitRest()],
    ['fix', ({ location }) => location.emitFixes([location.createStationaryFix()])],
  ])('ends on a %s while timers are held', async (_name, emitEvent) => {
    const phone = await createCrashedPhone({ isForeground: false });
    await phone.advanceTime(120_000);

    await emitEvent(phone.services);
    await flushPromises();

    expect(listPostedStates(phone)).toEqual(['counting', 'sending']);
  });

  test('keeps its deadline across a restart', async () => {
    const phone = await createCrashedPhone();
    await phone.advanceTime(100_000);

    await phone.restartApp();
    await phone.advanceTime(20_000);

    expect(listPostedStates(phone)).toEqual(['counting', 'sending']);
  });

  test('is posted when the storage is full', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);

    const phone = await createCrashedPhone({ isStorageFull: true });

    consoleSpy.mockRestore();
    expect(listPostedStates(phone)).toEqual(['counting']);
  });
});

describe('a cancel', () => {
  test('stops the alarm', async () => {
    const phone = await createCrashedPhone({ isOnline: false });

    await cancelAlert(phone);

    expect(phone.services.safetyOutputs.getState().isAlarmOn).toBe(false);
  });

  test('works from the notification on a locked phone', async () => {
    const phone = await createCrashedPhone({ isForeground: false });
    const { actions, data } = getNotification(phone);

    phone.services.notifier.emitResponse({ actionId: actions[0].id, data });
    await flushPromises();

    expect(listPostedStates(phone)).toEqual(['counting', 'cancelled']);
  });

  test('that was tapped while the app was dead precedes the expired deadline', async () => {
    const phone = await createCrashedPhone({ isForeground: false });
    const { actions, data } = getNotification(phone);
    await phone.setState({ lastNotificationResponse: { actionId: actions[0].id, data } });
    await phone.advanceTime(125_000);

    await phone.restartApp();

    expect(listPostedStates(phone)).toEqual(['counting', 'cancelled']);
  });

  test('does not wait for a stalled earlier request', async () => {
    const phone = await createRecordingPhone();
    phone.api.setHandler(alertEndpoints.submit, () => new Promise(() => undefined));
    await simulateCrash(phone);

    await cancelAlert(phone);

    expect(listPostedStates(phone)).toEqual(['counting', 'cancelled']);
  });

  test('is unconfirmed while offline', async () => {
    const phone = await createCrashedPhone();
    await phone.setState({ isOnline: false });

    await cancelAlert(phone);

    expect(getAlertStatus(getAlert(phone), phone.services.clock.now())).toBe('cancelUnconfirmed');
  });

  test('made offline is posted after another crash and a restart', async () => {
    const phone = await createCrashedPhone({ isOnline: false });
    await cancelAlert(phone);
    await simulateCrash(phone);
    await phone.restartApp();

    await phone.setState({ isOnline: true });

    expect(listPostedStates(phone)).toEqual(['cancelled', 'counting']);
  });
});

test('every request after a restart carries the token', async () => {
  const phone = await createCrashedPhone();

  await phone.restartApp();

  const requests = phone.api.listRequests(alertEndpoints.submit);
  expect(requests.map(({ authorization }) => !!authorization)).toEqual([true, true]);
});

describe('the composer', () => {
  async function sendSos(phone) {
    getManager(phone).sendSos();
    await flushPromises();
  }

  test('is offered at once with no data', async () => {
    const phone = await createRecordingPhone({ isOnline: false });

    await sendSos(phone);

    expect(isComposerOffered(phone)).toBe(true);
  });

  test('is offered from cached contacts after a 401 and a restart', async () => {
    const phone = await createRecordingPhone();
    phone.api.setHandler(alertEndpoints.submit, () => createErrorReply('unauthenticated'));
    await sendSos(phone);

    await phone.restartApp();

    expect(isComposerOffered(phone)).toBe(true);
  });

  test.each([
    ['queued', 30_000, false],
    ['queued', 60_000, true],
    ['failed', 60_000, true],
    ['sent', 60_000, false],
  ])('for a %s text after %i ms: offered is %s', async (state, delayMs, isOffered) => {
    const phone = await createRecordingPhone();
    setAlertReply(phone, { deliveries: [{ ...CONTACT, state }] });
    await sendSos(phone);

    await phone.advanceTime(delayMs);

    expect(isComposerOffered(phone)).toBe(isOffered);
  });
});
