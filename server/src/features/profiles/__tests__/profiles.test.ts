import { notificationEndpoints, profileEndpoints, profileSchema, rideEndpoints } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import { createMotorcycle, createReminder } from '../../../../../dev/seed/factories/motorcycles';
import {
  createBlock,
  createFollow,
  createFollowRequest,
  setPrivacy,
} from '../../../../../dev/seed/factories/relationships';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { createRoadFixes } from '../../../../../dev/tracks/createRoadFixes';
import { ROADS } from '../../../../../dev/tracks/roads';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, fakes } = await startTestServer();

let owner, viewer;
beforeEach(async () => {
  owner = await createUser(context);
  viewer = await createUser(context);
});

async function getProfile(user) {
  return (await callApi(user, profileEndpoints.get, { params: { userId: owner.id } })).body;
}

async function listMonthlyTotals(user) {
  const input = { params: { userId: owner.id }, query: { utcOffsetMinutes: 420 } };
  return (await callApi(user, profileEndpoints.listMonthlyTotals, input)).body;
}

async function uploadRide(overrides, startedAt = '2026-03-04T10:00+07:00') {
  const body = createRideUpload(overrides, createRoadFixes(ROADS.hoiAn, Date.parse(startedAt)));
  await callApi(owner, rideEndpoints.create, { body });
  return body;
}

test('a profile has no field outside its schema', async () => {
  await createReminder(context, await createMotorcycle(context, owner));

  const profile = await getProfile(viewer);

  expect(profile).toEqual(profileSchema.parse(profile));
  expect(JSON.stringify(profile)).not.toMatch(/kelok\.test|1994-03|odometer|reminder/i);
});

test.each([getProfile, listMonthlyTotals])(
  '%o returns not_found to a blocked rider',
  async (request) => {
    await createBlock(context, owner, viewer);

    expect((await request(viewer)).code).toBe('not_found');
  },
);

test('followerCount omits requests and riders whom the viewer cannot see', async () => {
  const blocked = await createUser(context);
  await createFollow(context, viewer, owner);
  await createFollow(context, blocked, owner);
  await createBlock(context, viewer, blocked);
  await createFollowRequest(context, await createUser(context), owner);

  expect((await getProfile(viewer)).followerCount).toBe(1);
});

test('a profile has the follow state of both directions', async () => {
  await createFollow(context, viewer, owner);
  await createFollowRequest(context, owner, viewer);

  expect(await getProfile(viewer)).toMatchObject({
    followState: 'following',
    followerState: 'requested',
  });
});

test('only the owner gets followRequestCount', async () => {
  await createFollowRequest(context, viewer, owner);

  expect((await getProfile(owner)).followRequestCount).toBe(1);
  expect((await getProfile(viewer)).followRequestCount).toBe(0);
});

test.each([
  ['everyone', true],
  ['followers', false],
])('with messagesFrom %s, canMessage is %s for a stranger', async (messagesFrom, expected) => {
  await setPrivacy(context, owner, { messagesFrom });

  expect((await getProfile(viewer)).canMessage).toBe(expected);
});

test("the owner's metrics include private rides", async () => {
  await uploadRide({ distanceM: 30_000, visibility: 'private' });
  await uploadRide({ distanceM: 10_000, visibility: 'public' });

  expect((await getProfile(owner)).metrics).toMatchObject({
    rideCount: 2,
    distanceM: 40_000,
    longestRideM: 30_000,
  });
});

test.each(['private', 'followers'])(
  'a %s ride changes nothing that a stranger gets',
  async (visibility) => {
    fakes.clock.setTime('2026-03-10T00:00:00Z');
    const expected = [await getProfile(viewer), await listMonthlyTotals(viewer)];

    await uploadRide({ visibility });

    expect([await getProfile(viewer), await listMonthlyTotals(viewer)]).toEqual(expected);
  },
);

test('others get the distance of the trimmed ride', async () => {
  const upload = await uploadRide({ visibility: 'public' });
  const { body: sharedRide } = await callApi(viewer, rideEndpoints.get, {
    params: { rideId: upload.id },
  });

  const { distanceM } = (await getProfile(viewer)).metrics;

  expect(distanceM).toBe(sharedRide.distanceM);
  expect(distanceM).toBeLessThan(upload.distanceM);
});

test("months follow the viewer's UTC offset", async () => {
  fakes.clock.setTime('2026-03-31T20:00:00Z');
  await uploadRide({ distanceM: 5000 }, '2026-04-01T01:00+07:00');

  const months = await listMonthlyTotals(owner);

  expect(months).toHaveLength(12);
  expect(months.slice(-2)).toEqual([
    { month: '2026-03', rideCount: 0, distanceM: 0 },
    { month: '2026-04', rideCount: 1, distanceM: 5000 },
  ]);
});

test('a week without a ride ends a streak', async () => {
  for (const day of ['01', '02', '03', '15', '30'])
    await uploadRide({}, `2026-03-${day}T10:00+07:00`);

  expect((await getProfile(owner)).metrics.longestStreakWeeks).toBe(3);
});

test.each([
  ['05:15', 1],
  ['07:00', 0],
  ['00:30', 0],
])('a start at %s local time gives an earlyStartCount of %i', async (time, expected) => {
  await uploadRide({}, `2026-03-04T${time}+07:00`);

  expect((await getProfile(owner)).metrics.earlyStartCount).toBe(expected);
});

test('concurrent uploads announce each achievement once', async () => {
  await Promise.all([1, 2].map(() => uploadRide({ distanceM: 60_000, elevGainM: 0 })));

  const { body } = await callApi(owner, notificationEndpoints.list);

  expect(body.items.map(({ sourceId }) => sourceId).sort()).toEqual(['distance_100', 'first_ride']);
});

test('an achievement stays when its ride is deleted', async () => {
  const { id: rideId } = await uploadRide({ distanceM: 1000, elevGainM: 0 });

  await callApi(owner, rideEndpoints.delete, { params: { rideId } });

  expect((await getProfile(owner)).achievements).toMatchObject([{ code: 'first_ride' }]);
});
