import { formatInviteCode, groupEndpoints } from '@kelok/core';

import { createGroup } from '../../dev/seed/factories/groups';
import { createPost } from '../../dev/seed/factories/posts';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';
import { fillCredentials, fillWelcome } from './support/onboardingActions';

async function createPrivateGroup({ context }) {
  const [admin, member] = [await createUser(context), await createUser(context)];
  const name = `Club ${admin.username}`;
  const group = await createGroup(context, admin, {
    name,
    visibility: 'private',
    members: [member],
  });
  const post = await createPost(context, member, { groupId: group.id, text: 'Meet at six.' });
  return { admin, member, outsider: await createUser(context), group, post };
}

test('a rider who enters the code of a private group joins it and sees its posts', async ({
  openPhone,
  server,
}) => {
  const { outsider, group, post } = await createPrivateGroup(server);
  const phone = await openPhone(outsider, '/groups');
  await phone.tapButton('Join with a code');
  await phone.getField('Invitation code').fill(formatInviteCode(group.inviteCode).toLowerCase());

  await phone.tapButton('Join group');

  await expect(phone.getText(post.text)).toBeVisible();
  const { body } = await server.callApi(outsider, groupEndpoints.get, {
    params: { groupId: group.id },
  });
  expect(body.membership.state).toBe('active');
});

test('an invitation link survives a restart and sign-in', async ({ openPhone, server }) => {
  const { outsider, group, post } = await createPrivateGroup(server);
  const phone = await openPhone(null, `/invite/${group.inviteCode}`);
  await fillWelcome(phone);
  await phone.tapButton('Continue');
  await phone.restartApp();
  await fillCredentials(phone, outsider.email);

  await phone.tapButton('Sign in');
  await phone.tapButton('Join group');

  await expect(phone.getText(post.text)).toBeVisible();
});

test('a shared link stops working when the admin replaces the code', async ({
  openPhone,
  server,
}) => {
  const { admin, outsider, group } = await createPrivateGroup(server);
  const adminPhone = await openPhone(admin, `/group/${group.id}/invite`);
  await adminPhone.tapButton('Share code and link');
  const sharedText = await adminPhone.page.evaluate(
    () => window.kelokPhone.services.shareSheet.store.getState().items[0].content.text,
  );

  await adminPhone.tapButton('Get a new code');
  await adminPhone.tapDialogButton('Get a new code');

  await expect(adminPhone.getText(formatInviteCode(group.inviteCode))).toBeHidden();
  const phone = await openPhone(outsider, sharedText.match(/\/invite\/\w+/)[0]);
  await expect(phone.getText('This link no longer works')).toBeVisible();
});

test('an approved request opens a private group that the rider found by search', async ({
  openPhone,
  server,
}) => {
  const { admin, outsider, group, post } = await createPrivateGroup(server);
  const phone = await openPhone(outsider, '/groups');
  await phone.getByRole('radio', 'Discover').click();
  await phone.getByRole('searchbox', 'Search by name or town').fill(admin.username);
  await phone.tapButton(new RegExp(`^${group.name}`));
  await phone.tapButton('Ask to join');
  await expect(phone.getText('This group is private')).toBeVisible();
  const adminPhone = await openPhone(admin, `/group/${group.id}`);

  await adminPhone.tapButton('1 request to join');
  await adminPhone.tapButton(`Approve ${outsider.username}`);

  await expect(phone.getText(post.text)).toBeVisible();
});

test('an invitation accepted in Notifications brings the posts to the feed', async ({
  openPhone,
  server,
}) => {
  const { admin, outsider, group, post } = await createPrivateGroup(server);
  const adminPhone = await openPhone(admin, `/group/${group.id}/invite`);
  await adminPhone.getByRole('searchbox', /^Search/).fill(outsider.username);
  await adminPhone.tapButton('Invite');
  const phone = await openPhone(outsider, '/notifications');

  await phone.tapButton('Accept');

  await phone.tapButton('Back');
  await expect(phone.getText(post.text)).toBeVisible();
});

test('a group created offline takes a post from the composer once it is sent', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await createUser(server.context), '/groups');
  await phone.setState({ isOnline: false });
  await phone.tapButton('New group');
  await phone.getField('Group name').fill('Lagoon Loop');
  await phone.tapButton('Gallery');
  await phone.getButton(/^Remove photo/).waitFor();
  await phone.tapButton('Create group');
  await expect(phone.getText('It goes out when there’s signal')).toBeVisible();
  await phone.setState({ isOnline: true });
  await phone.getButton('Chat').waitFor();
  await phone.restartApp('/compose');

  await phone.tapButton(/^Post to/);
  await phone.getByRole('radio', /^Lagoon Loop/).click();
  await phone.getField('Your post').fill('First ride on Sunday.');
  await phone.tapButton('Post');

  await expect(phone.getText(/^Lagoon Loop · /)).toBeVisible();
});

test('an admin removes the post of a member', async ({ openPhone, server }) => {
  const { admin, group, post } = await createPrivateGroup(server);
  const phone = await openPhone(admin, `/group/${group.id}`);

  await phone.tapButton('Post options');
  await phone.tapButton('Remove post');
  await phone.tapDialogButton('Remove post');

  await expect(phone.getText('No posts yet')).toBeVisible();
  await expect.poll(() => server.context.db('posts').where({ id: post.id })).toEqual([]);
});

test('a removed member loses the group chat that they have open', async ({ openPhone, server }) => {
  const { admin, member, group } = await createPrivateGroup(server);
  const phone = await openPhone(member, `/group/${group.id}`);
  await phone.tapButton('Chat');
  await phone.getField('Message').waitFor();
  const adminPhone = await openPhone(admin, `/group/${group.id}`);
  await adminPhone.getByRole('radio', 'Members').click();

  await adminPhone.tapButton(`Manage ${member.username}`);
  await adminPhone.tapButton('Remove from group');
  await adminPhone.tapDialogButton('Remove');

  await expect(phone.getText('Not available')).toBeVisible();
});
