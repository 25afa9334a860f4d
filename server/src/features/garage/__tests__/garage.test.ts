import { randomUUID } from 'node:crypto';

import {
  garageEndpoints as endpoints,
  MAX_MOTORCYCLE_COUNT,
  MAX_REMINDER_COUNT,
  rideEndpoints,
} from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import {
  createMotorcycle,
  createReminder,
  createServiceEntry,
} from '../../../../../dev/seed/factories/motorcycles';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();

const MOTORCYCLE = { make: 'Vespa', model: 'Sprint', year: 2018, photoId: null };
const SERVICE = { kind: 'oil', description: '', date: '2026-03-01', odometerKm: 900 };
const ENTRY = { ...SERVICE, costMinor: 8_500_000_000, currency: 'IDR' };
const REMINDER = { ...SERVICE, intervalKm: 3000, intervalMonths: null };

let owner, motorcycle;
beforeEach(async () => {
  owner = await createUser(context);
  motorcycle = await createMotorcycle(context, owner, { odometerReadingKm: 1000 });
});

function callGarage(endpoint, { user = owner, params, ...input } = {}) {
  const ids = { motorcycleId: motorcycle.id, entryId: randomUUID(), reminderId: randomUUID() };
  return callApi(user, endpoint, { ...input, params: { ...ids, ...params } });
}

async function getMotorcycle({ id } = motorcycle) {
  return (await callGarage(endpoints.list)).body.find((candidate) => candidate.id === id);
}

/** Uploads a ride of 25 km. */
async function uploadRide({ user = owner, motorcycleId } = {}) {
  const body = createRideUpload({ distanceM: 25_000 });
  await callApi(user, rideEndpoints.create, { body });
  if (motorcycleId !== undefined) {
    await callApi(user, endpoints.setRideMotorcycle, {
      params: { rideId: body.id },
      body: { motorcycleId },
    });
  }
  return body;
}

test('a repeated upload advances the odometer once', async () => {
  await callApi(owner, rideEndpoints.create, { body: await uploadRide() });

  expect((await getMotorcycle()).odometerKm).toBe(1025);
});

test('a ride belongs by default to the last motorcycle ridden', async () => {
  const second = await createMotorcycle(context, owner);
  await uploadRide({ motorcycleId: second.id });

  const { id: rideId } = await uploadRide();

  const { body } = await callGarage(endpoints.getRideMotorcycle, { params: { rideId } });
  expect(body.motorcycleId).toBe(second.id);
});

test('a ride on no motorcycle leaves the odometer', async () => {
  await uploadRide({ motorcycleId: null });

  expect((await getMotorcycle()).odometerKm).toBe(1000);
});

test("another rider's ride leaves the odometer", async () => {
  await uploadRide({ user: await createUser(context), motorcycleId: motorcycle.id });

  expect((await getMotorcycle()).odometerKm).toBe(1000);
});

test('a ride counts when it uploads before its motorcycle', async () => {
  const motorcycleId = randomUUID();
  await uploadRide({ motorcycleId });

  const { body } = await callGarage(endpoints.save, { params: { motorcycleId }, body: MOTORCYCLE });

  expect(body.odometerKm).toBe(25);
});

test.each([
  ['before', '2999-01-01T00:00:00Z', 5000],
  ['after', '1960-01-01T00:00:00Z', 5025],
])('a ride that ended %s a correction at %s gives %i km', async (_order, readAt, expected) => {
  await callGarage(endpoints.setOdometer, { body: { odometerKm: 5000, readAt } });

  await uploadRide();

  expect((await getMotorcycle()).odometerKm).toBe(expected);
});

test('deleting a motorcycle keeps its rides', async () => {
  await uploadRide();

  await callGarage(endpoints.delete);

  expect(await getMotorcycle()).toBeUndefined();
  expect((await callApi(owner, rideEndpoints.listOwn)).body.items).toHaveLength(1);
});

test('saving an entry id again replaces the entry', async () => {
  const params = { entryId: randomUUID() };
  await callGarage(endpoints.saveEntry, { params, body: { ...ENTRY, kind: 'chain' } });

  await callGarage(endpoints.saveEntry, { params, body: ENTRY });

  expect((await callGarage(endpoints.listEntries)).body.items).toEqual([
    { ...ENTRY, id: params.entryId },
  ]);
});

test('entries page by date, once each', async () => {
  for (const date of ['2026-01-01', '2026-02-01', '2026-01-01'])
    await createServiceEntry(context, motorcycle, { date });

  const first = (await callGarage(endpoints.listEntries, { query: { limit: 2 } })).body;
  const second = (await callGarage(endpoints.listEntries, { query: { cursor: first.nextCursor } }))
    .body;

  expect([...first.items, ...second.items].map(({ date }) => date)).toEqual([
    '2026-02-01',
    '2026-01-01',
    '2026-01-01',
  ]);
});

test('latestEntries has the newest entry of each kind of work', async () => {
  await createServiceEntry(context, motorcycle, { date: '2026-02-01', description: 'new' });
  await createServiceEntry(context, motorcycle, { date: '2026-01-01', description: 'old' });
  await createServiceEntry(context, motorcycle, { kind: 'other', description: 'battery' });
  await createServiceEntry(context, motorcycle, { kind: 'other', description: 'brakes' });

  const { latestEntries } = await getMotorcycle();

  expect(latestEntries.map(({ description }) => description)).toEqual(['new', 'battery', 'brakes']);
});

test.each([
  [{ intervalKm: null }, 'intervalKm'],
  [{ kind: 'other' }, 'description'],
  [{ date: '0000-01-01' }, 'date'],
])('refuses a reminder with %j', async (fields, expected) => {
  const { body } = await callGarage(endpoints.saveReminder, { body: { ...REMINDER, ...fields } });

  expect(body.details.fields).toEqual([expected]);
});

test.each([
  ['save', 403, MOTORCYCLE],
  ['delete', 204, undefined],
  ['setOdometer', 404, { odometerKm: 1, readAt: '2026-03-01T00:00:00Z' }],
  ['listEntries', 404, undefined],
  ['saveEntry', 404, ENTRY],
  ['deleteEntry', 404, undefined],
  ['saveReminder', 404, REMINDER],
  ['deleteReminder', 404, undefined],
])(
  "%s on another rider's motorcycle returns %i and changes nothing",
  async (name, status, body) => {
    const expected = await getMotorcycle();

    const response = await callGarage(endpoints[name], { user: await createUser(context), body });

    expect(response.status).toBe(status);
    expect(await getMotorcycle()).toEqual(expected);
  },
);

test("refuses another rider's photo", async () => {
  const photo = await createPhoto(context, await createUser(context));

  const { body } = await callGarage(endpoints.save, { body: { ...MOTORCYCLE, photoId: photo.id } });

  expect(body.code).toBe('photo_not_found');
});

test('refuses a motorcycle past the limit', async () => {
  for (let count = 1; count < MAX_MOTORCYCLE_COUNT; count++) await createMotorcycle(context, owner);

  const { body } = await callGarage(endpoints.save, {
    params: { motorcycleId: randomUUID() },
    body: MOTORCYCLE,
  });

  expect(body.code).toBe('too_many_motorcycles');
});

test('refuses a reminder past the limit', async () => {
  for (let count = 0; count < MAX_REMINDER_COUNT; count++)
    await createReminder(context, motorcycle);

  expect((await callGarage(endpoints.saveReminder, { body: REMINDER })).body.code).toBe(
    'too_many_reminders',
  );
});
