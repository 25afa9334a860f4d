import { calculateDistanceM, discoverEndpoints } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import { createBlock, setPrivacy } from '../../../../../dev/seed/factories/relationships';
import { createPublicRide } from '../../../../../dev/seed/factories/storedRides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { FIX_ORIGIN } from '../../../../../test/fakes/locationFixes';
import { createRideThrough } from '../../../../../test/fakes/rideLines';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();
const viewer = await createUser(context);

beforeEach(async () => {
  await context.db('rides').delete();
});

/** A straight ride, by a new rider, that starts `startKm` north of the search centre. */
async function createRideAt(startKm, { lengthKm = 10, ...fields } = {}) {
  const line = createRideThrough([
    [0, startKm * 1000],
    [0, (startKm + lengthKm) * 1000],
  ]);
  return createPublicRide(context, await createUser(context), { ...line, ...fields });
}

async function discoverRides(query) {
  const input = { query: { ...FIX_ORIGIN, radiusKm: 50, ...query } };
  return (await callApi(viewer, discoverEndpoints.list, input)).body;
}

async function discoverIds(query) {
  return (await discoverRides(query)).items.map(({ id }) => id);
}

test('lists the rides within the radius, nearest first', async () => {
  const [far, near] = await Promise.all([40, 5, 60].map((startKm) => createRideAt(startKm)));

  expect(await discoverIds()).toEqual([near.id, far.id]);
});

test('measures to the trimmed start, also from the true one', async () => {
  const { startLat, startLng, distanceM } = (await createRideAt(0)).sharedView;

  const { items } = await discoverRides();

  const startDistanceM = Math.round(
    calculateDistanceM(FIX_ORIGIN, { lat: startLat, lng: startLng }),
  );
  expect(items).toMatchObject([{ startLat, startLng, distanceM, startDistanceM }]);
});

test('a radius that holds only the hidden start finds nothing', async () => {
  await createRideAt(0.9);

  expect(await discoverIds({ radiusKm: 1 })).toEqual([]);
});

test.each([
  ['is private', { visibility: 'private' }],
  ['is for followers', { visibility: 'followers' }],
  ['lies wholly inside zones', { lengthKm: 0.15 }],
])('omits a ride that %s', async (_description, fields) => {
  await createRideAt(5, fields);

  expect(await discoverIds()).toEqual([]);
});

test('omits the rides of a private profile', async () => {
  const { rider } = await createRideAt(5);
  await setPrivacy(context, rider, { ridesVisibility: 'private' });

  expect(await discoverIds()).toEqual([]);
});

test('omits the rides of a blocked rider', async () => {
  const { rider } = await createRideAt(5);
  await createBlock(context, viewer, rider);

  expect(await discoverIds()).toEqual([]);
});

test('omits the viewer’s own rides', async () => {
  await createPublicRide(context, viewer);

  expect(await discoverIds()).toEqual([]);
});

test.each([
  [{ difficulty: 'hard' }, { difficulty: 'hard' }],
  [{ terrain: 'offroad' }, { terrain: 'offroad' }],
  [{ distanceBand: 'medium' }, { lengthKm: 40 }],
  [{ distanceBand: 'tour' }, { lengthKm: 300 }],
])('filters by %j', async (query, fields) => {
  const [match] = await Promise.all([createRideAt(5, fields), createRideAt(5)]);

  expect(await discoverIds(query)).toEqual([match.id]);
});

test('filters by twistiness', async () => {
  const winding = await createPublicRide(context, await createUser(context));
  await createRideAt(5);

  expect(await discoverIds({ twistiness: 'veryTwisty' })).toEqual([winding.id]);
});

test('pages rides with one start once each', async () => {
  const owner = await createUser(context);
  const rides = await Promise.all([1, 2, 3].map(() => createPublicRide(context, owner)));

  const firstPage = await discoverRides({ limit: 2 });
  const lastPage = await discoverRides({ limit: 2, cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds).toEqual(rides.map(({ id }) => id).sort());
});

test('returns 400 for a radius over the limit', async () => {
  expect((await discoverRides({ radiusKm: 501 })).details.fields).toEqual(['radiusKm']);
});
