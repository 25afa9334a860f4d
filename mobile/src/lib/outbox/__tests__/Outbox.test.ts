import { expect, jest, test } from '@jest/globals';
import { rideEndpoints } from '@kelok/core';

import { createRideOperation, deleteRideOperation } from '@/lib/rides/rideOperations';
import { StorageError } from '@/storage/AccountFileStore';

import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createErrorReply } from '../../../../test/FakeApi';
import { createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

async function enqueueDeletion(phone, rideId = 'ride-1') {
  await phone.accountRuntime.outbox.enqueue(deleteRideOperation, rideId, { rideId });
  await flushPromises();
}

function listEntries(phone) {
  return phone.accountRuntime.outbox.store.getState().entries;
}

test('sends an entry stored offline after a restart and a reconnection', async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse(rideEndpoints.delete);
  await phone.setState({ isOnline: false });
  await enqueueDeletion(phone);
  await phone.restartApp();

  await phone.setState({ isOnline: true });

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(1);
});

test('does not resend an accepted entry after a restart', async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse(rideEndpoints.delete);
  await enqueueDeletion(phone);

  await phone.restartApp();

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(1);
});

test.each([
  ['no reply', () => Promise.reject(new Error('timeout'))],
  ['a 500', () => createErrorReply('internal_error')],
  ['a 429', () => createErrorReply('rate_limited')],
  ['a 408', () => ({ status: 408, data: '' })],
  ['a captive portal’s page', () => ({ status: 200, data: '<html>' })],
])('retries after %s', async (_description, createReply) => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.delete, createReply);
  await enqueueDeletion(phone);

  await phone.advanceTime(2000);

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(2);
});

test('waits for retryAfterS', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.delete, () =>
    createErrorReply('rate_limited', { retryAfterS: 90 }),
  );
  await enqueueDeletion(phone);

  await phone.advanceTime(60_000);

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(1);
});

test('retries on a fix while timers are held', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  await enqueueDeletion(phone);
  await phone.setState({ isForeground: false });
  await phone.advanceTime(2000);

  await phone.services.location.emitFixes([phone.services.location.createStationaryFix()]);
  await flushPromises();

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(2);
});

test('keeps a refused entry with its reason across a restart', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.delete, () => createErrorReply('forbidden'));
  await enqueueDeletion(phone);

  await phone.restartApp();

  expect(listEntries(phone)).toMatchObject([{ failure: { code: 'forbidden' } }]);
});

test('Retry sends a refused entry again', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.delete, () => createErrorReply('forbidden'));
  await enqueueDeletion(phone);
  phone.api.setResponse(rideEndpoints.delete);

  await phone.accountRuntime.outbox.retryEntry(listEntries(phone)[0]);
  await flushPromises();

  expect(listEntries(phone)).toEqual([]);
});

test('a refused entry holds up its own resource only', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.create, () => createErrorReply('invalid_request'));
  await phone.accountRuntime.outbox.enqueue(createRideOperation, 'ride-1', createRideUpload());

  await enqueueDeletion(phone, 'ride-1');
  await enqueueDeletion(phone, 'ride-2');

  expect(phone.api.listRequests(rideEndpoints.delete)).toMatchObject([{ path: '/rides/ride-2' }]);
});

test('Discard sends the entries that the refused one held up', async () => {
  const phone = await createSignedInPhone();
  phone.api.setHandler(rideEndpoints.create, () => createErrorReply('invalid_request'));
  await phone.accountRuntime.outbox.enqueue(createRideOperation, 'ride-1', createRideUpload());
  await enqueueDeletion(phone, 'ride-1');

  await phone.accountRuntime.outbox.discardEntry(listEntries(phone)[0]);
  await flushPromises();

  expect(phone.api.listRequests(rideEndpoints.delete)).toHaveLength(1);
});

test('keeps the order of overlapping enqueue calls when the first write is slower', async () => {
  const phone = await createSignedInPhone();
  const { files } = phone.accountRuntime;
  jest.spyOn(files, 'writeText').mockImplementationOnce(async (path, text) => {
    await flushPromises();
    await files.writeText(path, text);
  });

  await Promise.all([enqueueDeletion(phone, 'ride-1'), enqueueDeletion(phone, 'ride-2')]);

  expect(listEntries(phone).map(({ resourceId }) => resourceId)).toEqual(['ride-1', 'ride-2']);
});

test('enqueue rejects when the storage is full', async () => {
  const phone = await createSignedInPhone();
  await phone.setState({ isStorageFull: true });

  await expect(enqueueDeletion(phone)).rejects.toThrow(StorageError);
});
