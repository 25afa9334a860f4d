import { randomUUID } from 'node:crypto';

import { expect, jest, test } from '@jest/globals';
import { eventEndpoints, offsetPosition, privacyZoneEndpoints } from '@kelok/core';

import { eventQueryKeys } from '@/lib/events/eventQueryKeys';
import { createRideUpload } from '@/lib/rides/createRideUpload';
import { createZoneOperation } from '@/lib/rides/privacyZoneOperations';

import { createFix, FIX_ORIGIN } from '../../../../../test/fakes/locationFixes';
import { createErrorReply } from '../../../../test/FakeApi';
import { createLiveRider } from '../../../../test/liveRide';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

const EVENT_ID = randomUUID();

async function createSharingPhone() {
  const phone = await createSignedInPhone();
  phone.api.setResponse(eventEndpoints.startSharing);
  phone.api.setResponse(eventEndpoints.stopSharing);
  await phone.accountRuntime.positionSharing.startSharing(EVENT_ID);
  await flushPromises();
  return phone;
}

/** Emits a fix every 5 s, and returns how many positions the phone sent meanwhile. */
async function countSentPositions(phone, durationS, fixFields = {}) {
  phone.socketServer.receivedEvents.length = 0;
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 5) {
    await phone.services.location.emitFixes([
      createFix({ t: phone.services.clock.now(), ...fixFields }),
    ]);
    await flushPromises();
    await phone.advanceTime(5000);
  }
  return phone.socketServer.receivedEvents.filter(({ type }) => type === 'position').length;
}

/** Returns the last `position` event after 20 s at `northM` metres north of `FIX_ORIGIN`. */
async function sendPositionAt(phone, northM) {
  await countSentPositions(phone, 20, offsetPosition(FIX_ORIGIN, 0, northM));
  return phone.socketServer.receivedEvents.findLast(({ type }) => type === 'position');
}

/** Like `sendPositionAt`, but it gets there at 72 km/h. */
async function rideTo(phone, northM) {
  for (let offsetM = 100; offsetM < northM; offsetM += 100)
    await countSentPositions(phone, 5, offsetPosition(FIX_ORIGIN, 0, offsetM));
  return sendPositionAt(phone, northM);
}

async function announceChange(phone, createReply) {
  phone.api.setHandler(eventEndpoints.get, createReply);
  phone.socketServer.replayEvents({ type: 'event_changed', eventId: EVENT_ID });
  await flushPromises();
}

test('sends no position from a recording alone', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();

  expect(await countSentPositions(phone, 20)).toBe(0);
});

test('sends a position every 10 s with the screen locked', async () => {
  const phone = await createSharingPhone();

  await phone.setState({ isForeground: false });

  expect(await countSentPositions(phone, 60)).toBe(6);
});

test('reconnects a dropped socket while timers are held', async () => {
  const phone = await createSharingPhone();
  await phone.setState({ isForeground: false });

  phone.socketServer.dropSockets();
  await flushPromises();

  expect(await countSentPositions(phone, 20)).toBe(2);
});

test('continues when the system restarts the app in the background', async () => {
  const phone = await createSharingPhone();
  await phone.setState({ isForeground: false });

  await phone.restartApp();
  phone.services.location.isUpdating = true;

  expect(await countSentPositions(phone, 20)).toBe(2);
});

test('does not send a fix from a cell tower', async () => {
  const phone = await createSharingPhone();

  expect(await countSentPositions(phone, 20, { accuracyM: 1500 })).toBe(0);
});

test.each([
  ['the ride has ended', () => ({ status: 200, data: { isSharing: false } }), 0],
  ['the event is no longer visible', () => createErrorReply('not_found'), 0],
  ['another rider has joined', () => ({ status: 200, data: { isSharing: true } }), 2],
  ['the check fails', () => createErrorReply('unavailable'), 2],
])('follows the server when %s', async (_title, createReply, expectedCount) => {
  const phone = await createSharingPhone();

  await announceChange(phone, createReply);

  expect(await countSentPositions(phone, 20)).toBe(expectedCount);
});

test.each([
  [700, { lat: FIX_ORIGIN.lat, lng: FIX_ORIGIN.lng }],
  [900, undefined],
])('%i m from the start of the recording, sensitivePosition is %j', async (northM, expected) => {
  const phone = await createSharingPhone();
  await sendPositionAt(phone, 0);

  expect((await rideTo(phone, northM)).sensitivePosition).toEqual(expected);
});

test('the first position after a stray first fix is its own sensitivePosition', async () => {
  const phone = await createSharingPhone();
  const home = offsetPosition(FIX_ORIGIN, 0, 5000);
  await sendPositionAt(phone, 0);

  await sendPositionAt(phone, 5000);

  const event = phone.socketServer.receivedEvents.find(({ type }) => type === 'position');
  expect(event.sensitivePosition).toEqual(home);
});

test('near a zone that has not been uploaded, sensitivePosition is that zone', async () => {
  const phone = await createSharingPhone();
  const home = offsetPosition(FIX_ORIGIN, 0, 1500);
  const zone = { id: randomUUID(), name: 'Home', ...home };
  phone.api.setHandler(privacyZoneEndpoints.create, () => createErrorReply('unavailable'));
  await phone.accountRuntime.outbox.enqueue(createZoneOperation, zone.id, zone);
  await sendPositionAt(phone, 0);

  expect((await rideTo(phone, 1000)).sensitivePosition).toEqual(home);
});

test.each([
  ['stays there', true, [50]],
  ['leaves and returns', false, [150, 0]],
])(
  'after a rider reveals a place and %s, ignoresZones is %s',
  async (_title, expected, offsetsM) => {
    const phone = await createSharingPhone();
    let event = await sendPositionAt(phone, 0);

    phone.accountRuntime.positionSharing.revealPosition();
    for (const northM of offsetsM) event = await sendPositionAt(phone, northM);

    expect(event.ignoresZones).toBe(expected);
  },
);

test('keeps recording after sharing stops', async () => {
  const { accountRuntime } = await createSharingPhone();

  await accountRuntime.positionSharing.stopSharing();

  expect(accountRuntime.recorder.store.getState().ride.status).toBe('recording');
});

test('erases the last position when the recording stops', async () => {
  const phone = await createSharingPhone();

  await phone.accountRuntime.recorder.stop();
  await flushPromises();

  expect(phone.api.listRequests(eventEndpoints.stopSharing)).toHaveLength(1);
});

test('a stop made offline survives a restart', async () => {
  const phone = await createSharingPhone();
  await phone.setState({ isOnline: false });
  await phone.accountRuntime.positionSharing.stopSharing();

  await phone.restartApp();
  phone.services.location.isUpdating = true;
  await phone.setState({ isOnline: true });

  expect(await countSentPositions(phone, 20)).toBe(0);
});

test('the upload has the groupRideId, also after a restart', async () => {
  const phone = await createSharingPhone();
  await countSentPositions(phone, 10);
  await phone.restartApp();
  const storeRide = jest.fn();

  await phone.accountRuntime.recorder.finish(storeRide);

  expect(createRideUpload(storeRide.mock.calls[0][0], {}).groupRideId).toBe(EVENT_ID);
});

test('notifies once, on the lock screen, of a rider who is left behind', async () => {
  const phone = await createSharingPhone();
  const items = [
    createLiveRider('sari', 0, phone.accountRuntime.accountId),
    createLiveRider('linh', 100),
    createLiveRider('minh', -2500),
  ];
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items });
  const showNotification = jest.spyOn(phone.services.notifier, 'showNotification');
  await phone.setState({ isForeground: false });

  await countSentPositions(phone, 40);

  expect(showNotification.mock.calls).toMatchObject([[{ title: 'minh is away from the group' }]]);
});

test("fetches a participant's crash at once while the map is closed", async () => {
  const phone = await createSharingPhone();
  const rider = createLiveRider('linh', 100);
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: [rider] });
  await countSentPositions(phone, 10);
  const alert = { kind: 'crash', position: rider.position };
  phone.api.setResponse(eventEndpoints.listLiveRiders, { items: [{ ...rider, alert }] });

  phone.socketServer.replayEvents({ type: 'riders_changed', eventId: EVENT_ID });
  await flushPromises();

  const riders = phone.accountRuntime.queryClient.getQueryData(eventQueryKeys.riders(EVENT_ID));
  expect(riders).toMatchObject([{ alertKind: 'crash' }]);
});
