import { formatInviteCode, groupEndpoints } from '@kelok/core';

import { createLiveRide, createPlannedEvent } from '../../dev/seed/factories/events';
import { createGroup } from '../../dev/seed/factories/groups';
import { createPost } from '../../dev/seed/factories/posts';
import { createEmergencyContact } from '../../dev/seed/factories/safety';
import { createUser } from '../../dev/seed/factories/users';
import { createFix } from '../fakes/locationFixes';
import { expect, test } from './support/fixtures';
import { fillCredentials, fillWelcome } from './support/onboardingActions';
import { holdButton } from './support/safetyActions';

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

test('acceptance 9: the code of a private group makes a member who sees its posts', async ({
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
  await adminPhone.tapButton('Share invitation');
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
  await phone.getByRole('searchbox', 'Name or town').fill(admin.username);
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

test('two riders see each other move from the start of a group ride to its end', async ({
  openPhone,
  server,
}) => {
  const [admin, rider] = [await createUser(server.context), await createUser(server.context)];
  const group = await createGroup(server.context, admin, {
    visibility: 'private',
    members: [rider],
  });
  const event = await createPlannedEvent(server.context, admin, { groupId: group.id });
  const adminPhone = await openPhone(admin, `/event/${event.id}`);
  const riderPhone = await openPhone(rider, `/event/${event.id}`);

  await test.step('the rider sees who is going, and joins', async () => {
    await expect(riderPhone.getButton(admin.username)).toBeVisible();
    await riderPhone.tapButton('Join');
  });

  await test.step('both share once the admin has started the ride', async () => {
    await adminPhone.tapButton('Start ride');
    await adminPhone.tapDialogButton('Start ride');
    for (const phone of [adminPhone, riderPhone]) {
      await phone.moveTo(createFix({ lat: 16.128, lng: 108.121 }));
      await phone.tapButton('Open live map');
      await phone.tapButton('Share my location');
    }
    await expect(adminPhone.getButton(rider.username)).toBeVisible();
    await expect(riderPhone.getButton(admin.username)).toBeVisible();
  });

  await test.step('a signal reaches the other rider', async () => {
    await riderPhone.getByRole('switch', 'Fuel').click();
    await expect(adminPhone.getText(`${rider.username} needs fuel`)).toBeVisible();
  });

  await test.step('a locked phone goes on sharing', async () => {
    await riderPhone.setState({ isForeground: false });
    // A jump would count as the ride's true start, which is hidden.
    const track = Array.from({ length: 136 }, (_, index) =>
      createFix({ lat: 16.128 + index * 0.0002, lng: 108.121, t: index * 1000 }),
    );
    await riderPhone.playTrack(track);
    await riderPhone.advanceTime(10_000);
    await expect(adminPhone.getText('3.0 km from the nearest rider')).toBeVisible();
    await riderPhone.setState({ isForeground: true });
  });

  await test.step('the ride ends for both', async () => {
    await adminPhone.tapButton('2 riders');
    await adminPhone.tapButton('End ride');
    await adminPhone.tapDialogButton('End ride');
    await expect(riderPhone.getText('The group ride has ended')).toBeVisible();
  });

  await test.step('the saved ride has the groupRideId', async () => {
    await riderPhone.tapButton(/^Back to/);
    await riderPhone.tapButton('Stop');
    await riderPhone.tapButton('Save ride');
    await expect
      .poll(() => server.context.db('rides').where({ userId: rider.id }).pluck('groupRideId'))
      .toEqual([event.id]);
  });
});

test("a participant's SOS shows on the live map with its position", async ({
  openPhone,
  server,
}) => {
  const [admin, rider] = [await createUser(server.context), await createUser(server.context)];
  await createEmergencyContact(server.context, rider);
  const ride = await createLiveRide(server.context, admin, { participants: [rider] });
  const adminPhone = await openPhone(admin, `/event/${ride.id}/live`);
  const riderPhone = await openPhone(rider, '/sos');
  const alert = adminPhone.getButton(new RegExp(`^${rider.username} sent an SOS`));

  await holdButton(riderPhone, 'Send SOS', alert);

  await expect(alert).toContainText('16.06780, 108.22080');
});
