import { expect, jest, test } from '@jest/globals';
import { accountEndpoints, rideEndpoints } from '@kelok/core';

import { deleteRideOperation } from '@/lib/rides/rideOperations';

import { createErrorReply } from '../../../../test/FakeApi';
import { createSession, createSignedInPhone, flushPromises } from '../../../../test/TestPhone';

async function expireSession(phone) {
  phone.api.setHandler(accountEndpoints.get, () => createErrorReply('unauthenticated'));
  await expect(phone.accountRuntime.api.call(accountEndpoints.get, {})).rejects.toThrow();
  await flushPromises();
}

test('a 401 ends the session and deletes the token', async () => {
  const phone = await createSignedInPhone();

  await expireSession(phone);

  expect(phone.session.store.getState().status).toBe('expired');
  expect(await phone.services.tokenStore.readToken()).toBeNull();
});

test('a recording continues through a 401', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  await expireSession(phone);
  const fix = phone.services.location.createStationaryFix();

  await phone.services.location.emitFixes([fix]);

  expect(phone.accountRuntime.recorder.store.getState().ride.recording.lastFix).toMatchObject(fix);
});

test('another account neither sees nor sends the outbox of an expired one', async () => {
  const phone = await createSignedInPhone();
  await expireSession(phone);
  await phone.accountRuntime.outbox.enqueue(deleteRideOperation, 'ride-1', { rideId: 'ride-1' });

  await phone.session.signIn(createSession());
  await flushPromises();

  expect(phone.accountRuntime.outbox.store.getState().entries).toEqual([]);
  expect(phone.api.listRequests(rideEndpoints.delete)).toEqual([]);
});

test('an unreadable keychain does not sign out', async () => {
  const phone = await createSignedInPhone();
  await phone.setState({ isOnline: false });
  await phone.restartApp();
  jest
    .spyOn(phone.services.tokenStore, 'readToken')
    .mockRejectedValue(new Error('keychain is locked'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await phone.setState({ isOnline: true });

  await expireSession(phone);

  expect(phone.session.store.getState().status).toBe('signedIn');
});

test('sign-out erases every file, also offline', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  await phone.setState({ isOnline: false });

  await phone.session.signOut();

  expect([...phone.disk.keys()]).toEqual([]);
});

test('sign-out deletes the copy of the last shared file', async () => {
  const { session, services } = await createSignedInPhone();
  await services.shareSheet.shareFile({
    name: 'a.gpx',
    mimeType: 'text/xml',
    content: { text: '' },
  });

  await session.signOut();

  expect(services.shareSheet.store.getState().items).toEqual([]);
});

test('a deletion that gets no reply keeps the rider signed in', async () => {
  const phone = await createSignedInPhone();

  await expect(phone.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(phone.session.store.getState().status).toBe('signedIn');
});

test('a repeated deletion whose first reply was lost erases every file', async () => {
  const phone = await createSignedInPhone();
  await phone.accountRuntime.recorder.start();
  phone.api.setHandler(accountEndpoints.delete, () =>
    createErrorReply('unauthenticated', { isAccountDeleted: true }),
  );

  await phone.session.deleteAccount();

  expect([...phone.disk.keys()]).toEqual([]);
});
