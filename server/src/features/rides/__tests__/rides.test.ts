import { rideEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();

function uploadRide(user, upload = createRideUpload()) {
  return callApi(user, rideEndpoints.create, { body: upload });
}

async function listRides(user, query) {
  return (await callApi(user, rideEndpoints.listOwn, { query })).body;
}

async function createUserWithRide() {
  const user = await createUser(context);
  const { body: ride } = await uploadRide(user);
  return { user, ride, params: { rideId: ride.id } };
}

test('returns an uploaded ride unchanged', async () => {
  const user = await createUser(context);
  const upload = createRideUpload();
  upload.elevationsM[3] = null;
  await uploadRide(user, upload);

  const { body } = await callApi(user, rideEndpoints.get, { params: { rideId: upload.id } });

  expect(body).toMatchObject(upload);
});

test('stores one ride for concurrent uploads of one id', async () => {
  const user = await createUser(context);
  const upload = createRideUpload();

  const responses = await Promise.all([1, 2, 3].map(() => uploadRide(user, upload)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await listRides(user)).items).toHaveLength(1);
});

test('a repeated upload does not undo an edit', async () => {
  const { user, ride, params } = await createUserWithRide();
  await callApi(user, rideEndpoints.update, { params, body: { title: 'Edited' } });

  expect((await uploadRide(user, ride)).body.title).toBe('Edited');
});

test('returns 403 for the id of another rider’s ride', async () => {
  const { ride } = await createUserWithRide();

  expect((await uploadRide(await createUser(context), ride)).status).toBe(403);
});

test('returns 400 when the series do not match the polyline', async () => {
  const upload = createRideUpload({ timeOffsetsS: [0] });

  const { body } = await uploadRide(await createUser(context), upload);

  expect(body.message).toContain('timeOffsetsS has 1');
});

test('stores a suspended rider’s upload as private', async () => {
  const user = await createUser(context, { status: 'suspended', suspendedUntil: new Date('2999') });

  const { body } = await uploadRide(user, createRideUpload({ visibility: 'public' }));

  expect(body.visibility).toBe('private');
});

test('pages rides with equal start times once each', async () => {
  const user = await createUser(context);
  const uploads = Array.from({ length: 4 }, () => createRideUpload());
  await Promise.all(uploads.map((upload) => uploadRide(user, upload)));

  const firstPage = await listRides(user, { limit: 2 });
  const lastPage = await listRides(user, { limit: 2, cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(uploads.map(({ id }) => id).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test('returns 400 for a malformed cursor', async () => {
  const body = await listRides(await createUser(context), { cursor: 'abc' });

  expect(body.details.fields).toEqual(['cursor']);
});

test('totals cover only rides since the given time', async () => {
  const { user, ride } = await createUserWithRide();
  await uploadRide(user, createRideUpload({ startedAt: '2020-01-01T00:00:00.000Z' }));

  const { body } = await callApi(user, rideEndpoints.getOwnTotals, {
    query: { since: ride.startedAt },
  });

  expect(body).toEqual({ rideCount: 1, distanceM: ride.distanceM, movingTimeS: ride.movingTimeS });
});

test('deletes an own ride', async () => {
  const { user, params } = await createUserWithRide();

  await callApi(user, rideEndpoints.delete, { params });

  expect((await listRides(user)).items).toEqual([]);
});

test('returns 404 for another rider’s private ride', async () => {
  const { params } = await createUserWithRide();

  const { status } = await callApi(await createUser(context), rideEndpoints.get, { params });

  expect(status).toBe(404);
});

test.each(['update', 'delete'])('another rider cannot %s a ride', async (operation) => {
  const { user, ride, params } = await createUserWithRide();

  await callApi(await createUser(context), rideEndpoints[operation], {
    params,
    body: { title: 'Changed' },
  });

  expect((await callApi(user, rideEndpoints.get, { params })).body).toEqual(ride);
});
