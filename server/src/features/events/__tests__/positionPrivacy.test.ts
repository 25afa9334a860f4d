import { randomUUID } from 'node:crypto';

import { eventEndpoints, offsetPosition } from '@kelok/core';
import { expect, test } from 'vitest';

import { createLiveRide } from '../../../../../dev/seed/factories/events';
import { createAlertRequest } from '../../../../../dev/seed/factories/safety';
import { createUsers } from '../../../../../dev/seed/factories/users';
import { openTestSocket } from '../../../../test/openTestSocket';
import { startTestServer } from '../../../../test/startTestServer';
import { insertPrivacyZone, listZoneCenters } from '../../rides/privacyZoneQueries';
import { submitAlert } from '../../safety/alertService';
import { protectRideStart } from '../../rides/rideStartZone';
import { relayPositions } from '../relayPositions';

const { context, callApi, url } = await startTestServer();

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
    viewer,
    sender,
    createReport,
    relayPosition: (fields) =>
      relayPositions(context, [createReport({ ...fields, userId: sender.id })]),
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
  const socket = await openTestSocket(url, viewer);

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
  const socket = await openTestSocket(url, sender);
  const rideStart = createPosition(-9000);

  socket.sendEvent(createReport({ ...rideStart, rideStart }));
  await socket.waitForEvents('riders_changed');

  expect(await getSender()).toMatchObject({ precision: 'hidden', position: null });
});

test('a start that has a zone gets no second one', async () => {
  const { sender } = await createScenario();

  await protectRideStart(context, sender.id, HOME);

  expect(await listZoneCenters(context.db, sender.id)).toHaveLength(1);
});

test('does not forward rideStart', async () => {
  const { viewer, sender, createReport, relayPosition } = await createScenario();
  const socket = await openTestSocket(url, viewer);
  const position = createPosition(600);

  await relayPosition({ ...position, rideStart: HOME });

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
