import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';

import { deleteRideOperation } from '@/lib/rides/rideOperations';

import { FakeFileStore } from '../../../../../dev/fakes/FakeFileStore';
import { createSignedInPhone } from '../../../../test/TestPhone';

const LAUNCH_FILE_PATHS = [
  'recording.jsonl',
  'emergency-contacts.json',
  'alerts.json',
  'check-in.json',
  'tracking-link.json',
  'outbox/1.json',
  'map-regions.json',
  'position-sharing.json',
  'query-cache.json',
];
const DAMAGED_TEXT = '{"version":"?"}';

async function restartWithDamagedFiles(phone, paths = LAUNCH_FILE_PATHS) {
  for (const path of paths)
    phone.disk.set(phone.accountRuntime.files.resolvePath(path), DAMAGED_TEXT);
  await phone.restartApp();
}

async function restartWithUnreadableFiles(phone) {
  const readText = jest
    .spyOn(FakeFileStore.prototype, 'readText')
    .mockImplementation(async (path) => {
      if (path.startsWith('accounts/')) throw new Error(`EIO: cannot read ${path}`);
      return phone.disk.get(path) ?? null;
    });
  await phone.restartApp();
  readText.mockRestore();
}

function enqueueDeletion(phone, rideId) {
  return phone.accountRuntime.outbox.enqueue(deleteRideOperation, rideId, { rideId });
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => void jest.restoreAllMocks());

describe.each([
  ['damaged', restartWithDamagedFiles],
  ['unreadable', restartWithUnreadableFiles],
])('when every file of the account is %s', (_state, restartApp) => {
  async function launchPhone() {
    const phone = await createSignedInPhone();
    await restartApp(phone);
    return phone;
  }

  test('a ride starts with crash detection', async () => {
    const { recorder, safety } = (await launchPhone()).accountRuntime;

    await recorder.start();

    expect(safety.crashMonitor.store.getState().phase).toBe('starting');
  });

  test('an SOS reaches the server', async () => {
    const phone = await launchPhone();

    phone.accountRuntime.safety.alerts.sendSos();
    await phone.accountRuntime.safety.flushRequests();

    expect(phone.api.requests.map(({ body }) => body?.kind)).toContain('sos');
  });
});

test('a damaged outbox entry does not hide the others', async () => {
  const phone = await createSignedInPhone();
  await enqueueDeletion(phone, 'ride-1');
  await enqueueDeletion(phone, 'ride-2');

  await restartWithDamagedFiles(phone, ['outbox/1.json']);

  expect(phone.accountRuntime.outbox.store.getState().entries).toMatchObject([
    { resourceId: 'ride-2' },
  ]);
});

test('a new outbox entry does not overwrite an unreadable one', async () => {
  const phone = await createSignedInPhone();
  await enqueueDeletion(phone, 'ride-1');
  await restartWithUnreadableFiles(phone);

  await enqueueDeletion(phone, 'ride-2');
  await phone.restartApp();

  expect(phone.accountRuntime.outbox.store.getState().entries).toHaveLength(2);
});

test('a new ride does not extend an unreadable one', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  await restartWithUnreadableFiles(phone);

  await phone.accountRuntime.recorder.start();
  const { rideId } = phone.accountRuntime.recorder.store.getState().ride;
  await phone.restartApp();

  expect(phone.accountRuntime.recorder.store.getState().ride.rideId).toBe(rideId);
});

test('a damaged session file leads to sign-in', async () => {
  const phone = await createSignedInPhone();
  phone.disk.set('session.json', DAMAGED_TEXT);

  await phone.restartApp();

  expect(phone.session.store.getState().status).toBe('signedOut');
});
