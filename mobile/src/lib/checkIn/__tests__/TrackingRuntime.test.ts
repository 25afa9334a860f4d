import { describe, expect, test } from '@jest/globals';
import { alertEndpoints, checkInEndpoints, trackingEndpoints } from '@kelok/core';
import { startOfMinute } from 'date-fns/startOfMinute';

import { endSafetyActivity } from '@/lib/safety/safetyActivity';

import { createFix } from '../../../../../test/fakes/locationFixes';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';
import { getCheckInStatus } from '../localCheckIn';

const MINUTE_MS = 60_000;
const LINK = { id: 'link-1', url: 'https://kelok.test/t/1', remainingMs: 24 * 60 * MINUTE_MS };

const getTracking = (phone) => phone.accountRuntime.tracking;
const getCheckIn = (phone) => getTracking(phone).checkIn.getValue();
const getStatus = (phone) => getCheckInStatus(getCheckIn(phone), phone.services.clock.now());
const listBodies = (phone, endpoint) => phone.api.listRequests(endpoint).map(({ body }) => body);
const listReports = (phone) => listBodies(phone, trackingEndpoints.report);
const listNotifications = (phone) => phone.services.notifier.store.getState().notifications;
const listReminderOffsets = (phone, timeMs) =>
  listNotifications(phone).map(({ showAtMs }) => (showAtMs - timeMs) / MINUTE_MS);
const createResponse = (phone, actionId) => ({ actionId, data: listNotifications(phone)[0].data });

async function emitFix({ services }) {
  await services.location.emitFixes([createFix({ t: services.clock.now() })]);
  await flushPromises();
}

async function emitResponse(phone, response) {
  phone.services.notifier.emitResponse(response);
  await flushPromises();
}

async function createRecordingPhone() {
  const phone = await createSignedInPhone();
  phone.api.setHandler(checkInEndpoints.submit, ({ body: { id, state, revision, arriveBy } }) => ({
    status: 200,
    data: { id, state, revision, arriveBy, alert: null },
  }));
  phone.api.setResponse(trackingEndpoints.report);
  phone.api.setResponse(trackingEndpoints.createLink, LINK);
  phone.api.setResponse(trackingEndpoints.endLink);
  await phone.accountRuntime.recorder.start();
  await emitFix(phone);
  return phone;
}

async function createArmedPhone(state = {}) {
  const phone = await createRecordingPhone();
  await phone.setState(state);
  const arriveByMs = startOfMinute(phone.services.clock.now()).getTime() + 60 * MINUTE_MS;
  getTracking(phone).checkIn.armCheckIn(arriveByMs);
  await flushPromises();
  return phone;
}

async function createSharingPhone() {
  const phone = await createRecordingPhone();
  await getTracking(phone).link.createLink();
  await flushPromises();
  return phone;
}

describe('a check-in set with no signal', () => {
  test('is not shown as armed', async () => {
    expect(getStatus(await createArmedPhone({ isOnline: false }))).toBe('notArmed');
  });

  test('is armed once the signal returns', async () => {
    const phone = await createArmedPhone({ isOnline: false });

    await phone.setState({ isOnline: true });

    expect(getStatus(phone)).toBe('armed');
  });
});

describe('reports', () => {
  test('are not sent without a check-in or a link', async () => {
    expect(listReports(await createRecordingPhone())).toEqual([]);
  });

  test('hold the start of the recording', async () => {
    const [report] = listReports(await createArmedPhone());

    expect(report.sensitivePosition).toEqual({ lat: 13.7, lng: 100.5 });
  });

  test('hold the position and the battery', async () => {
    expect(listReports(await createArmedPhone({ batteryPercent: 41 }))).toMatchObject([
      { rideState: 'riding', position: { lat: 13.7, lng: 100.5 }, batteryPercent: 41 },
    ]);
  });

  test('go once a minute while timers are held', async () => {
    const phone = await createArmedPhone({ isForeground: false });

    for (let fixCount = 0; fixCount < 7; fixCount++) {
      await phone.advanceTime(20_000);
      await emitFix(phone);
    }

    expect(listReports(phone)).toHaveLength(3);
  });

  test('continue when the system restarts the app for a fix', async () => {
    const phone = await createArmedPhone({ isForeground: false });
    await phone.restartApp();
    phone.services.location.isUpdating = true;
    await phone.advanceTime(MINUTE_MS);

    await emitFix(phone);

    expect(listReports(phone)).toHaveLength(2);
  });

  test.each([
    ['pause', 'stopped'],
    ['stop', 'ended'],
  ])('follow %s at once, with the state %s', async (command, rideState) => {
    const phone = await createSharingPhone();

    await phone.accountRuntime.recorder[command]();
    await flushPromises();

    expect(listReports(phone).at(-1)).toMatchObject({ rideState });
  });
});

describe('reminders', () => {
  test('are scheduled around the arrival time', async () => {
    const phone = await createArmedPhone();

    expect(listReminderOffsets(phone, getCheckIn(phone).arriveByMs)).toEqual([-15, 0, 15]);
  });

  test('move by 30 minutes for an extension that is delivered twice', async () => {
    const phone = await createArmedPhone({ isForeground: false });
    const { arriveByMs } = getCheckIn(phone);
    const response = createResponse(phone, 'extendCheckIn');

    await emitResponse(phone, response);
    await emitResponse(phone, response);

    expect(listReminderOffsets(phone, arriveByMs)).toEqual([15, 30, 45]);
  });

  test('are removed by an arrival', async () => {
    const phone = await createArmedPhone({ isForeground: false });

    await emitResponse(phone, createResponse(phone, 'confirmArrival'));

    expect(listNotifications(phone)).toEqual([]);
  });

  test('open the app on iOS once no ride keeps it running', async () => {
    const phone = await createArmedPhone();

    await phone.accountRuntime.recorder.stop();
    await flushPromises();

    expect(listNotifications(phone)[0].actions[0].opensAppOnIos).toBe(true);
  });
});

describe('an arrival', () => {
  test('that was tapped while the app was dead is sent at launch', async () => {
    const phone = await createArmedPhone({ isForeground: false });
    await phone.setState({ lastNotificationResponse: createResponse(phone, 'confirmArrival') });

    await phone.restartApp();

    expect(listBodies(phone, checkInEndpoints.submit).at(-1)).toMatchObject({ state: 'arrived' });
  });

  test('with no signal shows a notification that it is unconfirmed', async () => {
    const phone = await createArmedPhone({ isForeground: false });
    await phone.setState({ isOnline: false });

    await emitResponse(phone, createResponse(phone, 'confirmArrival'));

    expect(listNotifications(phone).at(-1).title).toBe('Your answer isn’t confirmed');
  });

  test('with no signal gets a reminder 5 minutes before the contacts are texted', async () => {
    const phone = await createArmedPhone();
    await phone.setState({ isOnline: false });

    getTracking(phone).checkIn.endCheckIn('arrived');
    await flushPromises();

    expect(listReminderOffsets(phone, getCheckIn(phone).arriveByMs)).toContain(10);
  });

  test('is not undone by an older reply with the server state', async () => {
    const phone = await createArmedPhone();
    const data = { checkIn: getCheckIn(phone).confirmed, link: null };
    phone.api.setHandler(trackingEndpoints.getCurrent, async () => {
      await emitResponse(phone, createResponse(phone, 'confirmArrival'));
      return { status: 200, data };
    });

    await getTracking(phone).loadServerState();

    expect(getCheckIn(phone)).toBeNull();
  });
});

test('a second phone takes over the armed check-in', async () => {
  const { confirmed } = getCheckIn(await createArmedPhone());
  const phone = await createSignedInPhone();
  phone.api.setResponse(trackingEndpoints.getCurrent, { checkIn: confirmed, link: null });

  await getTracking(phone).loadServerState();

  expect(getStatus(phone)).toBe('armed');
});

describe('a link', () => {
  test('ends with its ride', async () => {
    const phone = await createSharingPhone();

    await phone.accountRuntime.recorder.discard();
    await flushPromises();

    expect(listBodies(phone, trackingEndpoints.endLink)).toEqual([{ reason: 'rideEnded' }]);
  });

  test('that was revoked with no signal is revoked after a restart', async () => {
    const phone = await createSharingPhone();
    await phone.setState({ isOnline: false });
    getTracking(phone).link.endLink('revoked');
    await flushPromises();
    await phone.restartApp();

    await phone.setState({ isOnline: true });

    expect(listBodies(phone, trackingEndpoints.endLink)).toEqual([{ reason: 'revoked' }]);
  });
});

describe('endSafetyActivity', () => {
  async function createCountingPhone() {
    const phone = await createRecordingPhone();
    phone.api.setHandler(alertEndpoints.submit, ({ body }) => ({ status: 200, data: body }));
    phone.accountRuntime.safety.alerts.startCountdown();
    await flushPromises();
    return phone;
  }

  describe.each([
    ['an alert', createCountingPhone],
    ['a check-in', createArmedPhone],
    ['a link', createSharingPhone],
  ])('with %s', (_title, createPhone) => {
    test.each([true, false])('returns %s when isOnline has that value', async (isOnline) => {
      const phone = await createPhone();
      await phone.setState({ isOnline });

      expect(await endSafetyActivity(phone.accountRuntime)).toBe(isOnline);
    });
  });
});
