import { randomUUID } from 'node:crypto';

import {
  calculateDistanceM,
  decodePolyline,
  MAX_NAMED_ZONE_COUNT,
  offsetPosition,
  privacyZoneEndpoints,
  rideEndpoints,
  rideSummarySchema,
} from '@kelok/core';
import { expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  setPrivacy,
} from '../../../../../dev/seed/factories/relationships';
import { createPublicRide } from '../../../../../dev/seed/factories/storedRides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { FIX_ORIGIN } from '../../../../../test/fakes/locationFixes';
import { createRideThrough } from '../../../../../test/fakes/rideLines';
import { startTestServer } from '../../../../test/startTestServer';
import { findVisibleRideSummaries } from '../visibleRides';

const { callApi, context } = await startTestServer();
const stranger = await createUser(context);

const HOME = FIX_ORIGIN;
const FROM_HOME = createRideThrough([
  [0, 0],
  [0, 5000],
]);
const PAST_HOME = createRideThrough([
  [-5000, 0],
  [5000, 0],
]);

async function createOwnerWithRide(overrides) {
  const owner = await createUser(context);
  return { owner, ride: await createPublicRide(context, owner, overrides) };
}

function getRide(viewer, { id }) {
  return callApi(viewer, rideEndpoints.get, { params: { rideId: id } });
}

async function countSharedSegments(ride) {
  return (await getRide(stranger, ride)).body.segmentStartIndexes.length;
}

async function addZone(user, id = randomUUID()) {
  const body = { id, name: 'Home', ...HOME };
  return { zoneId: id, ...(await callApi(user, privacyZoneEndpoints.create, { body })) };
}

function deleteZone(user, zoneId) {
  return callApi(user, privacyZoneEndpoints.delete, { params: { zoneId } });
}

async function listZones(user) {
  return (await callApi(user, privacyZoneEndpoints.list)).body.items;
}

test('another rider gets nothing within 200 m of either end', async () => {
  const { ride } = await createOwnerWithRide(FROM_HOME);

  const [start, end] = decodePolyline((await getRide(stranger, ride)).body.polyline);

  expect(calculateDistanceM(start, HOME)).toBeGreaterThan(200);
  expect(calculateDistanceM(end, offsetPosition(HOME, 0, 5000))).toBeGreaterThan(200);
});

test('another rider gets exactly the view that the owner sees as shared', async () => {
  const { ride } = await createOwnerWithRide();

  const { body } = await getRide(stranger, ride);

  expect(body).toEqual({ ...ride, ...ride.sharedView, sharedView: null });
});

test('a rider’s list gives others the trimmed summary', async () => {
  const { owner, ride } = await createOwnerWithRide();

  const { body } = await callApi(stranger, rideEndpoints.listByRider, {
    params: { userId: owner.id },
  });

  expect(body.items).toEqual([rideSummarySchema.parse({ ...ride, ...ride.sharedView })]);
});

test('the cursor of a rider’s list does not hold the true start time', async () => {
  const { owner } = await createOwnerWithRide(FROM_HOME);
  await createPublicRide(context, owner, FROM_HOME);

  const { body } = await callApi(stranger, rideEndpoints.listByRider, {
    params: { userId: owner.id },
    query: { limit: 1 },
  });

  expect(Buffer.from(body.nextCursor, 'base64url').toString()).not.toContain(FROM_HOME.startedAt);
});

test('summaries by id are whole for own rides, trimmed for others, and omit private ones', async () => {
  const { owner: viewer, ride: ownRide } = await createOwnerWithRide();
  const { ride: publicRide } = await createOwnerWithRide();
  const { ride: privateRide } = await createOwnerWithRide({ visibility: 'private' });
  const rideIds = [ownRide.id, publicRide.id, privateRide.id];

  const summaries = await findVisibleRideSummaries(context.db, viewer.id, rideIds);

  expect(rideIds.map((id) => summaries.get(id)?.distanceM)).toEqual([
    ownRide.distanceM,
    publicRide.sharedView.distanceM,
    undefined,
  ]);
});

test.each([
  ['public', 'public', 200, 200],
  ['public', 'followers', 200, 404],
  ['public', 'private', 404, 404],
  ['followers', 'public', 200, 404],
  ['private', 'public', 404, 404],
])(
  'a %s ride on a %s profile returns %d to a follower and %d to a stranger',
  async (visibility, ridesVisibility, ...expectedStatuses) => {
    const { owner, ride } = await createOwnerWithRide({ visibility });
    const follower = await createUser(context);
    await createFollow(context, follower, owner);
    await setPrivacy(context, owner, { ridesVisibility });

    const responses = await Promise.all([getRide(follower, ride), getRide(stranger, ride)]);

    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  },
);

test('returns 404 to a blocked rider', async () => {
  const { owner, ride } = await createOwnerWithRide();
  await createBlock(context, owner, stranger);

  expect((await getRide(stranger, ride)).status).toBe(404);
});

test('20 concurrent rides in all directions from one address share one zone', async () => {
  const owner = await createUser(context);
  const rides = Array.from({ length: 20 }, (_, index) => {
    const bearing = (index * Math.PI) / 10;
    return createRideThrough([
      [0, 0],
      [9000 * Math.sin(bearing), 9000 * Math.cos(bearing)],
    ]);
  });

  await Promise.all(rides.map((ride) => createPublicRide(context, owner, ride)));

  const zones = await listZones(owner);
  expect(zones.filter((zone) => calculateDistanceM(zone, HOME) < 2000)).toHaveLength(1);
});

test('a new automatic zone trims a past ride that passes it', async () => {
  const { owner, ride } = await createOwnerWithRide(PAST_HOME);

  await createPublicRide(context, owner, { ...FROM_HOME, visibility: 'private' });

  expect(await countSharedSegments(ride)).toBe(2);
});

test('a named zone trims a past ride', async () => {
  const { owner, ride } = await createOwnerWithRide(PAST_HOME);

  await addZone(owner);

  expect(await countSharedSegments(ride)).toBe(2);
});

test('naming a place that is already protected moves no cut', async () => {
  const { owner, ride } = await createOwnerWithRide(FROM_HOME);

  await addZone(owner);

  expect((await getRide(stranger, ride)).body.polyline).toBe(ride.sharedView.polyline);
});

test('removing a named zone restores a ride that passes it', async () => {
  const { owner, ride } = await createOwnerWithRide(PAST_HOME);
  const { zoneId } = await addZone(owner);

  await deleteZone(owner, zoneId);

  expect(await countSharedSegments(ride)).toBe(1);
});

test('removing the named zone at a ride’s start keeps the same cut', async () => {
  const owner = await createUser(context);
  const { zoneId } = await addZone(owner);
  const ride = await createPublicRide(context, owner, FROM_HOME);

  await deleteZone(owner, zoneId);

  expect((await getRide(stranger, ride)).body.polyline).toBe(ride.sharedView.polyline);
});

test('an automatic zone outlives its ride and cannot be removed', async () => {
  const { owner, ride } = await createOwnerWithRide(FROM_HOME);
  const zones = await listZones(owner);
  await callApi(owner, rideEndpoints.delete, { params: { rideId: ride.id } });

  await deleteZone(owner, zones[0].id);

  expect(await listZones(owner)).toEqual(zones);
});

test('another rider cannot remove a zone', async () => {
  const owner = await createUser(context);
  const { zoneId } = await addZone(owner);

  await deleteZone(stranger, zoneId);

  expect(await listZones(owner)).toHaveLength(1);
});

test('the list holds the place and not the secret centre', async () => {
  const owner = await createUser(context);

  const { zoneId } = await addZone(owner);

  expect(await listZones(owner)).toEqual([
    { id: zoneId, name: 'Home', ...HOME, createdAt: expect.any(String) },
  ]);
});

test('a repeated request adds one zone', async () => {
  const owner = await createUser(context);
  const { zoneId } = await addZone(owner);

  await addZone(owner, zoneId);

  expect(await listZones(owner)).toHaveLength(1);
});

test('returns 409 past the limit of named zones', async () => {
  const owner = await createUser(context);
  await Promise.all(Array.from({ length: MAX_NAMED_ZONE_COUNT }, () => addZone(owner)));

  expect((await addZone(owner)).body.code).toBe('privacy_zone_limit');
});
