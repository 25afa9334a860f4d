import { accountEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, fakes } = await startTestServer();

function updateProfile(user, body) {
  return callApi(user, accountEndpoints.update, { body });
}

test('normalizes a typed username', async () => {
  const user = await createUser(context, { username: null });

  expect((await updateProfile(user, { username: ' @Budi_88 ' })).body.username).toBe('budi_88');
});

test('refuses a username that is taken in another case', async () => {
  await createUser(context, { username: 'sari' });
  const user = await createUser(context);

  expect((await updateProfile(user, { username: 'SARI' })).body.code).toBe('username_taken');
});

test('the first username does not start the 30-day interval', async () => {
  const user = await createUser(context, { username: null });
  await updateProfile(user, { username: 'first_choice' });

  expect((await updateProfile(user, { username: 'second_choice' })).status).toBe(200);
});

test('refuses a rename within 30 days, with the next allowed time', async () => {
  const user = await createUser(context, { usernameChangedAt: new Date('2026-06-01T03:00:00Z') });
  fakes.clock.setTime('2026-06-11T03:00:00Z');

  const { body } = await updateProfile(user, { username: 'renamed' });

  expect(body).toMatchObject({
    code: 'username_change_too_soon',
    details: { nextAllowedAt: '2026-07-01T03:00:00.000Z' },
  });
});

test('an unchanged username is not a rename', async () => {
  const user = await createUser(context, { usernameChangedAt: new Date() });

  const { body } = await updateProfile(user, { username: user.username, bio: 'Coffee first' });

  expect(body.bio).toBe('Coffee first');
});

test('a suspension ends at suspendedUntil', async () => {
  const user = await createUser(context, { status: 'suspended', suspendedUntil: new Date(0) });

  expect((await callApi(user, accountEndpoints.get)).body.status).toBe('active');
});

test('a privacy change keeps the other settings', async () => {
  const user = await createUser(context);
  await updateProfile(user, { privacy: { ridesVisibility: 'private' } });

  const { body } = await updateProfile(user, { privacy: { approveFollowers: true } });

  expect(body.privacy).toEqual({
    ridesVisibility: 'private',
    messagesFrom: 'everyone',
    approveFollowers: true,
  });
});

test.each([
  [{ bio: 'Coffee first' }, expect.any(String)],
  [{ avatarId: null }, null],
])('after the change %j, avatarUrl is %o', async (changes, expected) => {
  const user = await createUser(context);
  await updateProfile(user, { avatarId: (await createPhoto(context, user)).id });

  expect((await updateProfile(user, changes)).body.avatarUrl).toEqual(expected);
});

test("refuses another rider's photo as the avatar", async () => {
  const photo = await createPhoto(context, await createUser(context));

  const { body } = await updateProfile(await createUser(context), { avatarId: photo.id });

  expect(body.code).toBe('photo_not_found');
});

test.each([
  [{ bio: 'Coffee first' }, 403],
  [{ language: 'th' }, 200],
  [{ privacy: { messagesFrom: 'followers' } }, 200],
])('the change %j returns %i to a suspended rider', async (changes, expected) => {
  const user = await createUser(context, {
    status: 'suspended',
    suspendedUntil: new Date('2999-01-01'),
  });

  expect((await updateProfile(user, changes)).status).toBe(expected);
});
