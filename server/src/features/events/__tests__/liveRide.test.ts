import { authEndpoints, eventEndpoints, MAX_EVENT_DURATION_MS, rideEndpoints } from '@kelok/core';
import { describe, expect, test } from 'vitest';

import { createLiveRide } from '../../../../../dev/seed/factories/events';
import { addGroupMember } from '../../../../../dev/seed/factories/groups';
import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { endMembership } from '../../groups/membershipChanges';
import { listAwards } from '../../profiles/achievementService';
import { relayPositions } from '../relayPositions';

const { context, callApi, fakes, openSocket } = await startTestServer();

/** `sender` is sharing, and `viewer`, the admin, only watches. */
async function createScenario() {
  const [viewer, sender] = await createUsers(context, 2);
  const ride = await createLiveRide(context, viewer, { participants: [sender] });
  const position = { type: 'position', eventId: ride.id, lat: 16.15, lng: 108.13, ageMs: 0 };
  const callEvent = (user, name, body) =>
    callApi(user, eventEndpoints[name], { params: { eventId: ride.id }, body });
  return {
    viewer,
    sender,
    ride,
    position,
    callEvent,
    relayPosition: () => relayPositions(context, [{ ...position, userId: sender.id }]),
    getSender: async () =>
      (await callEvent(viewer, 'listLiveRiders')).body.items.find(({ id }) => id === sender.id),
  };
}

function removeMember(ride, user) {
  return endMembership(context, context.db, { groupId: ride.groupId, userId: user.id }, 'removed');
}

const SHARING_ENDINGS = [
  ['the sender stops sharing', ({ sender, callEvent }) => callEvent(sender, 'stopSharing')],
  ['the sender signs out', ({ sender }) => callApi(sender, authEndpoints.signOut)],
  ['the sender leaves', ({ sender, callEvent }) => callEvent(sender, 'leave')],
  ['the sender is removed from the group', ({ sender, ride }) => removeMember(ride, sender)],
  [
    'the ride is ended',
    ({ viewer, callEvent }) => callEvent(viewer, 'setState', { state: 'ended' }),
  ],
];

describe('positions', () => {
  test("a position reaches a fellow participant's socket", async () => {
    const { viewer, sender, position } = await createScenario();
    const viewerSocket = await openSocket(viewer);

    (await openSocket(sender)).sendEvent(position);

    expect(await viewerSocket.waitForEvents('position')).toEqual([
      { ...position, userId: sender.id },
    ]);
  });

  test.each([
    ...SHARING_ENDINGS,
    ['the viewer leaves', ({ viewer, callEvent }) => callEvent(viewer, 'leave')],
    ['the viewer is removed from the group', ({ viewer, ride }) => removeMember(ride, viewer)],
    ['the viewer blocks the sender', ({ viewer, sender }) => createBlock(context, viewer, sender)],
    ['the sender blocks the viewer', ({ viewer, sender }) => createBlock(context, sender, viewer)],
    ['12 hours', () => fakes.clock.advanceTime(MAX_EVENT_DURATION_MS)],
  ])('an open socket gets no position after %s', async (_title, applyChange) => {
    const scenario = await createScenario();
    const socket = await openSocket(scenario.viewer);
    await applyChange(scenario);

    await scenario.relayPosition();
    // Events arrive in order, so this one proves that no position is still on its way.
    context.realtime.publish(context.db, [scenario.viewer.id], { type: 'pong' });
    await socket.waitForEvents('pong');

    expect(socket.listEvents('position')).toEqual([]);
  });

  test.each(SHARING_ENDINGS)('the last position is erased when %s', async (_title, applyChange) => {
    const scenario = await createScenario();
    await scenario.relayPosition();

    await applyChange(scenario);

    expect(
      await context.db('participants').where({ eventId: scenario.ride.id }).whereNotNull('lastLat'),
    ).toEqual([]);
  });

  test('tells a rider who is not sharing to check the event', async () => {
    const { viewer, ride, position } = await createScenario();
    const socket = await openSocket(viewer);

    socket.sendEvent(position);

    expect(await socket.waitForEvents('event_changed')).toEqual([
      { type: 'event_changed', eventId: ride.id },
    ]);
  });

  test('refuses a position outside the range of latitudes', async () => {
    const { sender, position } = await createScenario();
    const socket = await openSocket(sender);

    socket.sendEvent({ ...position, lat: 91 });

    expect(await socket.waitForEvents('error')).toMatchObject([{ code: 'invalid_request' }]);
  });

  test('lists the last position with its age', async () => {
    const { relayPosition, getSender } = await createScenario();
    await relayPosition();

    fakes.clock.advanceTime(600_000);

    expect((await getSender()).position).toEqual({
      lat: 16.15,
      lng: 108.13,
      ageMs: expect.closeTo(600_000, -5),
    });
  });

  test('does not list a blocked rider', async () => {
    const { viewer, sender, getSender } = await createScenario();

    await createBlock(context, sender, viewer);

    expect(await getSender()).toBeUndefined();
  });

  test.each(['listLiveRiders', 'startSharing'])(
    '%s returns 404 to a member who has not joined',
    async (name) => {
      const { ride, callEvent } = await createScenario();
      const member = await createUser(context);
      await addGroupMember(context, { id: ride.groupId }, member);

      expect((await callEvent(member, name)).status).toBe(404);
    },
  );
});

describe('signals', () => {
  test('pushes a signal to the other participants', async () => {
    const { viewer, sender, callEvent } = await createScenario();
    await createPushToken(context, viewer);

    await callEvent(sender, 'setSignal', { signal: 'fuel' });

    await expect
      .poll(() => fakes.push.listMessages(viewer.id))
      .toMatchObject([{ title: `${sender.username} needs fuel` }]);
  });

  test.each([
    ['fuel', 14, 'fuel'],
    ['fuel', 16, null],
    ['breakdown', 16, 'breakdown'],
  ])('%s after %i minutes is listed as %s', async (signal, minuteCount, expected) => {
    const { sender, callEvent, getSender } = await createScenario();
    await callEvent(sender, 'setSignal', { signal });

    fakes.clock.advanceTime(minuteCount * 60_000);

    expect((await getSender()).signal).toBe(expected);
  });
});

describe('groupRideId', () => {
  async function uploadRide(user, groupRideId) {
    return (
      await callApi(user, rideEndpoints.create, {
        body: createRideUpload({ groupRideId, visibility: 'public' }),
      })
    ).body;
  }

  test('a first group ride earns an achievement', async () => {
    const { sender, ride } = await createScenario();

    await uploadRide(sender, ride.id);

    expect(await listAwards(context.db, sender.id)).toContainEqual(
      expect.objectContaining({ code: 'first_group_ride' }),
    );
  });

  test("stores a ride that names another group's event without it", async () => {
    const { ride } = await createScenario();

    expect((await uploadRide(await createUser(context), ride.id)).groupRideId).toBeNull();
  });

  test('only the owner of a public ride gets it', async () => {
    const { sender, ride } = await createScenario();
    const ownRide = await uploadRide(sender, ride.id);

    const { body } = await callApi(await createUser(context), rideEndpoints.get, {
      params: { rideId: ownRide.id },
    });

    expect([ownRide.groupRideId, body.groupRideId]).toEqual([ride.id, null]);
  });
});
