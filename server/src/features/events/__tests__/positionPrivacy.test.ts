import { randomUUID } from 'node:crypto';

import { eventEndpoints, offsetPosition, privacyZoneEndpoints } from '@kelok/core';
import { describe, expect, test } from 'vitest';

import { createLiveRide } from '../../../../../dev/seed/factories/events';
import { createAlertRequest } from '../../../../../dev/seed/factories/safety';
import { createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { insertPrivacyZone, listZoneCenters } from '../../rides/privacyZoneQueries';
import { submitAlert } from '../../safety/alertService';
import { protectPosition } from '../../rides/liveZones';
import { setSignal, startSharing } from '../liveRideService';
import { relayPositions } from '../relayPositions';

const { context, callApi, openSocket, advanceMinutes } = await startTestServer();

const ZONE_CENTER = { lat: 16.05, lng: 108.2 };
const HOME = createPosition(250);

function createPosition(northM) {
  return offsetPosition(ZONE_CENTER, 0, northM);
}

/** `sender` is sharing and has a zone at `ZONE_CENTER`; `viewer` only watches. */
async function createScenario(meetingPoint = createPosition(5000)) {
  const [viewer, sender] = await createUsers(context, 2);
  const zone = { id: randomUUID(), userId: sender.id, name: null, ...HOME, createdAt: new Date() };
  await insertPrivacyZone(context.db, zone, ZONE_CENTER);
  const { id: eventId } = await createLiveRide(context, viewer, {
    participants: [sender],
    meetLat: meetingPoint.lat,
    meetLng: meetingPoint.lng,
  });
  const createReport = (fields) => ({ type: 'position', eventId, ageMs: 0, ...fields });
  return {
    eventId,
    viewer,
    sender,
    createReport,
    relayPosition: (fields) =>
      relayPositions(context, [createReport({ ...fields, userId: sender.id })]),
    async relayViewerPosition(position) {
      await startSharing(context, { eventId, userId: viewer.id });
      await relayPositions(context, [createReport({ ...position, userId: viewer.id })]);
    },
    async getSender() {
      const { body } = await callApi(viewer, eventEndpoints.listLiveRiders, {
        params: { eventId },
      });
      return body.items.find(({ id }) => id === sender.id);
    },
  };
}

test.each([
  [499, 'hidden'],
  [-499, 'hidden'],
  [501, 'exact'],
])('%i m north of the centre of a zone, precision is %s', async (northM, expected) => {
  const { relayPosition, getSender } = await createScenario();

  await relayPosition(createPosition(northM));

  expect((await getSender()).precision).toBe(expected);
});

test('riding home erases the last position', async () => {
  const { relayPosition, getSender } = await createScenario();
  await relayPosition(createPosition(600));

  await relayPosition(HOME);

  expect((await getSender()).position).toBeNull();
});

test('a socket gets no position from inside a zone', async () => {
  const { viewer, relayPosition } = await createScenario();
  const socket = await openSocket(viewer);

  await relayPosition(HOME);
  await socket.waitForEvents('riders_changed');

  expect(socket.listEvents('position')).toEqual([]);
});

test.each([240, -400])(
  'a meeting point %i m north of the centre stands in for the home',
  async (northM) => {
    const meetingPoint = createPosition(northM);
    const { relayPosition, getSender } = await createScenario(meetingPoint);

    await relayPosition(HOME);

    expect(await getSender()).toMatchObject({ precision: 'meeting_point', position: meetingPoint });
  },
);

test('hides the start of a recording that has no zone yet', async () => {
  const { sender, createReport, getSender } = await createScenario();
  const socket = await openSocket(sender);
  const sensitivePosition = createPosition(-9000);

  socket.sendEvent(createReport({ ...sensitivePosition, sensitivePosition }));
  await socket.waitForEvents('riders_changed');

  expect(await getSender()).toMatchObject({ precision: 'hidden', position: null });
});

test('a start that has a zone gets no second one', async () => {
  const { sender } = await createScenario();

  await protectPosition(context, sender.id, HOME);

  expect(await listZoneCenters(context.db, sender.id)).toHaveLength(1);
});

test('does not forward sensitivePosition', async () => {
  const { viewer, sender, createReport, relayPosition } = await createScenario();
  const socket = await openSocket(viewer);
  const position = createPosition(600);

  await relayPosition({ ...position, sensitivePosition: HOME });

  expect(await socket.waitForEvents('position')).toEqual([
    createReport({ ...position, userId: sender.id }),
  ]);
});

test('shows a rider who has chosen to ignore their zones', async () => {
  const { relayPosition, getSender } = await createScenario();

  await relayPosition({ ...HOME, ignoresZones: true });

  expect((await getSender()).position).toMatchObject(HOME);
});

test.each([
  ['an SOS', 'exact', {}],
  ['a crash countdown', 'hidden', { kind: 'crash', state: 'counting' }],
])('during %s, precision in a zone is %s', async (_title, expected, fields) => {
  const { sender, relayPosition, getSender } = await createScenario();
  await submitAlert(context, sender.id, createAlertRequest(fields));

  await relayPosition(HOME);

  expect((await getSender()).precision).toBe(expected);
});

describe('at a home with no zone', () => {
  const NEW_HOME = { lat: 16.1234, lng: 108.2345 };
  const ROUNDED_HOME = { lat: 16.12, lng: 108.23 };

  async function createParkedScenario(minuteCount = 6) {
    const scenario = await createScenario();
    await scenario.relayPosition(NEW_HOME);
    advanceMinutes(minuteCount);
    return scenario;
  }

  test.each([
    [4, { precision: 'exact', position: NEW_HOME }],
    [6, { precision: 'approximate', position: ROUNDED_HOME }],
  ])('%i minutes after the arrival, the list has %j', async (minuteCount, expected) => {
    const { getSender } = await createParkedScenario(minuteCount);

    expect(await getSender()).toMatchObject(expected);
  });

  test('a socket gets a rounded position', async () => {
    const { viewer, relayPosition } = await createParkedScenario();
    const socket = await openSocket(viewer);

    await relayPosition(NEW_HOME);

    expect(await socket.waitForEvents('position')).toMatchObject([
      { ...ROUNDED_HOME, precision: 'approximate' },
    ]);
  });

  test('a fix that drifts into the next grid cell does not move the rounded position', async () => {
    const { viewer, relayPosition, getSender } = await createParkedScenario();
    const socket = await openSocket(viewer);

    await relayPosition({ ...NEW_HOME, lng: 108.2355 });

    expect(await socket.waitForEvents('position')).toMatchObject([ROUNDED_HOME]);
    expect((await getSender()).position).toMatchObject(ROUNDED_HOME);
  });

  test('a fix that drifts from the edge of the stop radius stays rounded', async () => {
    const { relayPosition, getSender } = await createScenario();
    await relayPosition(offsetPosition(NEW_HOME, 0, -290));
    await relayPosition(NEW_HOME);
    advanceMinutes(6);

    await relayPosition(offsetPosition(NEW_HOME, 0, 190));

    expect((await getSender()).precision).toBe('approximate');
  });

  test.each([
    [1900, 'exact'],
    [2100, 'approximate'],
  ])('for a participant %i m away, precision is %s', async (distanceM, expected) => {
    const { relayViewerPosition, getSender } = await createParkedScenario();

    await relayViewerPosition(offsetPosition(NEW_HOME, distanceM, 0));

    expect((await getSender()).precision).toBe(expected);
  });

  test('the position is exact for a nearby participant whom a zone hides', async () => {
    const { viewer, relayViewerPosition, getSender } = await createParkedScenario();
    await protectPosition(context, viewer.id, ROUNDED_HOME);

    await relayViewerPosition(ROUNDED_HOME);

    expect((await getSender()).position).toMatchObject(NEW_HOME);
  });

  test("a nearby participant's socket gets the exact position", async () => {
    const { viewer, relayPosition, relayViewerPosition } = await createParkedScenario();
    await relayViewerPosition(ROUNDED_HOME);
    const socket = await openSocket(viewer);

    await relayPosition(NEW_HOME);

    expect(await socket.waitForEvents('position')).toMatchObject([NEW_HOME]);
  });

  test.each([
    ['an SOS', ({ sender }) => submitAlert(context, sender.id, createAlertRequest())],
    [
      'a Breakdown signal',
      ({ eventId, sender }) => setSignal(context, { eventId, userId: sender.id }, 'breakdown'),
    ],
    ['"Show me here"', ({ relayPosition }) => relayPosition({ ...NEW_HOME, ignoresZones: true })],
    ['riding on', ({ relayPosition }) => relayPosition(offsetPosition(NEW_HOME, 0, 600))],
  ])('%s makes the position exact again', async (_title, runAction) => {
    const scenario = await createParkedScenario();

    await runAction(scenario);

    expect((await scenario.getSender()).precision).toBe('exact');
  });

  test('a new zone erases the last position', async () => {
    const { sender, getSender } = await createParkedScenario();
    const body = { id: randomUUID(), name: 'Home', ...NEW_HOME };

    await callApi(sender, privacyZoneEndpoints.create, { body });

    expect((await getSender()).position).toBeNull();
  });
});
