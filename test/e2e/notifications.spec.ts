import { randomUUID } from 'node:crypto';

import { notificationEndpoints, relationshipEndpoints } from '@kelok/core';
import { notifyRiders } from '@kelok/server/features/notifications/notificationService';

import { setPrivacy } from '../../dev/seed/factories/relationships';
import { createUser } from '../../dev/seed/factories/users';
import { expect, test } from './support/fixtures';

async function createFollower(server, user) {
  const follower = await createUser(server.context);
  await server.callApi(follower, relationshipEndpoints.follow, { params: { userId: user.id } });
  return follower;
}

function waitForPushToken({ context }, { sessionId }) {
  return expect.poll(async () => context.db('push_tokens').where({ sessionId })).toHaveLength(1);
}

test('the bell counts a new notification without a refresh', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user);
  await expect(phone.getButton('Notifications')).toBeVisible();

  await createFollower(server, user);

  await expect(phone.getButton('Notifications, 1 unread')).toBeVisible();
});

test('opening the list marks it as read', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  await createFollower(server, user);
  const phone = await openPhone(user);

  await phone.tapButton('Notifications, 1 unread');

  await expect
    .poll(async () => (await server.callApi(user, notificationEndpoints.countUnread)).body)
    .toEqual({ unreadCount: 0 });
  await expect(phone.getByRole('heading', 'New')).toBeVisible();
});

test('a row opens its subject', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const follower = await createFollower(server, user);
  const phone = await openPhone(user, '/notifications');

  await phone.getByRole('link', /started following you/).click();

  await expect(phone.getByRole('heading', follower.username)).toBeVisible();
});

test('a follow request is approved from the list', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  await setPrivacy(server.context, user, { approveFollowers: true });
  const follower = await createFollower(server, user);
  const phone = await openPhone(user, '/notifications');

  await phone.tapButton('Approve');

  await expect(phone.getButton('Approve')).toBeHidden();
  expect(await server.context.db('follows').where({ followerId: follower.id })).toHaveLength(1);
});

test('a tapped push that launches the app opens its subject', async ({ openPhone, server }) => {
  const user = await createUser(server.context);
  const phone = await openPhone(user);
  await waitForPushToken(server, user);
  const follower = await createFollower(server, user);
  await expect.poll(() => server.fakes.push.listMessages(user.id)).toHaveLength(1);
  const [{ payload }] = server.fakes.push.listMessages(user.id);

  await phone.setState({ lastNotificationResponse: { actionId: null, data: payload } });
  await phone.restartApp();

  await expect(phone.getByRole('heading', follower.username)).toBeVisible();
});

test('a toggle changed offline stops that type once the signal returns', async ({
  openPhone,
  server,
}) => {
  const { context, callApi } = server;
  const [user, actor] = [await createUser(context), await createUser(context)];
  const phone = await openPhone(user, '/settings/notifications');
  await expect(phone.page.getByRole('switch', { checked: true })).toHaveCount(7);
  await phone.setState({ isOnline: false });

  await phone.getByRole('switch', 'Likes').click();
  await expect(phone.getByRole('switch', 'Likes')).not.toBeChecked();
  await phone.setState({ isOnline: true });
  await expect
    .poll(async () => (await callApi(user, notificationEndpoints.getPreferences)).body.likes)
    .toBe(false);
  await notifyRiders(context, context.db, {
    type: 'like',
    actorId: actor.id,
    refId: randomUUID(),
    recipientIds: [user.id],
  });

  expect((await callApi(user, notificationEndpoints.list)).body.items).toEqual([]);
});
