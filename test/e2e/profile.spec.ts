import { accountEndpoints, relationshipEndpoints } from '@kelok/core';
import { addDays, subDays } from 'date-fns';

import { createFollow, setPrivacy } from '../../dev/seed/factories/relationships';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

async function getAccount(server, user) {
  return (await server.callApi(user, accountEndpoints.get)).body;
}

test('acceptance 2: a rename 10 days after the last is refused with the date 20 days ahead', async ({
  openPhone,
  server,
  timezoneId,
}) => {
  const now = new Date();
  const user = await createUser(server.context, { usernameChangedAt: subDays(now, 10) });
  const phone = await openPhone(user);
  await phone.tapButton('Your profile');
  await phone.tapButton('Edit profile');

  await phone.getField('Username').fill('another_name');
  await phone.tapButton('Save');

  const expectedDate = addDays(now, 20).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: timezoneId,
  });
  await expect(
    phone.getText(`You can change your username again on ${expectedDate}.`),
  ).toBeVisible();
  expect((await getAccount(server, user)).username).toBe(user.username);
});

test('an edit puts a square photo and the bio on the profile', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, `/rider/${user.id}`);
  await phone.tapButton('Edit profile');
  await phone.getField('About you').fill('Coffee first');
  await phone.tapButton('Add a photo');
  await phone.tapButton('Gallery');
  await phone.tapButton('Use photo');
  await expect(phone.getButton('Change photo')).toBeVisible();

  await phone.tapButton('Save');

  await expect(phone.getByRole('heading', user.username)).toBeVisible();
  await expect(phone.getText('Coffee first')).toBeVisible();
  expect((await getAccount(server, user)).avatarUrl).toMatch(/width=(\d+)&height=\1&/);
});

test('an approved request makes a follower', async ({ openPhone, server }) => {
  const owner = await createUser(server.context);
  await setPrivacy(server.context, owner, { approveFollowers: true });
  const requesterPhone = await openPhone(await createUser(server.context), `/rider/${owner.id}`);
  await requesterPhone.tapButton('Follow');
  await expect(requesterPhone.getButton('Requested')).toBeVisible();
  const phone = await openPhone(owner, `/rider/${owner.id}`);
  await phone.tapButton('1 follow request');

  await phone.tapButton(/^Approve/);

  await phone.tapButton('Back');
  await expect(phone.getButton('1 follower')).toBeVisible();
});

test('a removed follower leaves the list and the count', async ({ openPhone, server }) => {
  const owner = await createUser(server.context);
  await createFollow(server.context, await createUser(server.context), owner);
  const phone = await openPhone(owner, `/rider/${owner.id}`);
  await phone.tapButton('1 follower');

  await phone.tapButton('Remove');
  await phone.tapDialogButton('Remove');

  await expect(phone.getText('Nobody yet')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getButton('0 followers')).toBeVisible();
});

test('a block made on a profile can be lifted in Settings', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const rider = await createUser(server.context);
  const countBlocks = async () =>
    (await server.callApi(user, relationshipEndpoints.listBlocked)).body.items.length;
  const phone = await openPhone(user, `/rider/${rider.id}`);
  await phone.tapButton('More actions');
  await phone.tapButton(`Block ${rider.username}`);
  await phone.tapDialogButton('Block');
  await expect.poll(countBlocks).toBe(1);
  await phone.tapButton('Your profile');
  await phone.tapButton('Settings');
  await phone.tapButton('Blocked riders');

  await phone.tapButton('Unblock');
  await phone.tapDialogButton('Unblock');

  await expect(phone.getText('Nobody is blocked')).toBeVisible();
  await expect.poll(countBlocks).toBe(0);
});

test('a privacy change rolls back offline, and Retry saves it', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user, '/settings/privacy');
  await phone.setState({ isOnline: false });
  await phone.getByRole('radio', 'Only me').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await expect(phone.getByRole('radio', 'Only me')).not.toBeChecked();
  await phone.setState({ isOnline: true });

  await phone.tapButton('Retry');

  await expect
    .poll(async () => (await getAccount(server, user)).privacy.ridesVisibility)
    .toBe('private');
  await expect(phone.getByRole('radio', 'Only me')).toBeChecked();
});

test('profile setup takes a photo before the rider has a username', async ({
  openPhone,
  server,
}) => {
  const user = await createUser(server.context, { username: null });
  const phone = await openPhone(user);
  await phone.getField('Username').fill(`new_${user.id.slice(0, 8)}`);
  await phone.tapButton('Add a photo');
  await phone.tapButton('Camera');
  await phone.tapButton('Use photo');
  await expect(phone.getButton('Change photo')).toBeVisible();

  await phone.tapButton('Let’s ride');

  await expect(phone.getButton('Your profile')).toBeVisible();
  expect((await getAccount(server, user)).avatarUrl).not.toBeNull();
});
