import { rideEndpoints } from '@kelok/core';

import { createByteSource } from '../../../../../test/fakes/createByteSource';
import { createGpx } from '../../../../../test/fakes/createGpx';
import { createWindingFixes } from '../../../../../test/fakes/locationFixes';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { importDocument } from '../importDocument';

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

const TRACKS = [createWindingFixes(400)];
const RIDE_GPX = createGpx(TRACKS);
const ROUTE_GPX = createGpx(TRACKS, { hasTimes: false });

function importFile(phone, xml, options = {}) {
  const document = { ...createByteSource(Buffer.from(xml)), name: 'SUNDAY.GPX', close: jest.fn() };
  return importDocument(phone.accountRuntime, document, {
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...options,
  });
}

function listQueuedPayloads(phone) {
  return phone.accountRuntime.outbox.store.getState().entries.map(({ payload }) => payload);
}

/** Makes every step take longer than the import may block. */
function slowDownPhone({ services }) {
  let nowMs = services.clock.now();
  jest.spyOn(services.clock, 'now').mockImplementation(() => (nowMs += 50));
}

test('queues a file with times as a private ride', async () => {
  const phone = await createSignedInPhone();

  await importFile(phone, RIDE_GPX);

  expect(listQueuedPayloads(phone)).toMatchObject([
    { title: 'Logged ride', visibility: 'private' },
  ]);
});

test('keeps a file without times as a saved route, and uploads nothing', async () => {
  const phone = await createSignedInPhone();

  const { id } = await importFile(phone, ROUTE_GPX);
  await phone.restartApp();

  expect(await phone.accountRuntime.routes.readRoute(id)).toMatchObject({ title: 'Logged ride' });
  expect(listQueuedPayloads(phone)).toEqual([]);
});

test.each([
  ['ride', RIDE_GPX],
  ['route', ROUTE_GPX],
])('a second import of a %s adds nothing', async (_kind, xml) => {
  const phone = await createSignedInPhone();
  const first = await importFile(phone, xml);

  expect(await importFile(phone, xml)).toEqual({ ...first, isNew: false });
});

test('does not upload a ride that the server already has', async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse(rideEndpoints.get, {});

  await importFile(phone, RIDE_GPX);

  expect(listQueuedPayloads(phone)).toEqual([]);
});

test('two accounts get different ids for one file', async () => {
  const first = await importFile(await createSignedInPhone(), RIDE_GPX);
  const second = await importFile(await createSignedInPhone(), RIDE_GPX);

  expect(second.id).not.toBe(first.id);
});

test.each([
  ['', 'SUNDAY'],
  ['🏍'.repeat(90), '🏍'.repeat(80)],
])('the track name %j gives the title %j', async (name, title) => {
  const phone = await createSignedInPhone();

  await importFile(phone, createGpx(TRACKS, { name }));

  expect(listQueuedPayloads(phone)).toMatchObject([{ title }]);
});

test('reports progress between steps', async () => {
  const phone = await createSignedInPhone();
  slowDownPhone(phone);
  const onProgress = jest.fn();

  await importFile(phone, ROUTE_GPX, { onProgress });

  expect(onProgress.mock.calls.length).toBeGreaterThan(3);
});

test('a cancel that arrives between steps adds nothing', async () => {
  const phone = await createSignedInPhone();
  slowDownPhone(phone);
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  await importFile(phone, RIDE_GPX, { signal: controller.signal });

  expect(listQueuedPayloads(phone)).toEqual([]);
});
