import { relationshipEndpoints as endpoints } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createFollowRequest,
  setPrivacy,
} from '../../../../../dev/seed/factories/relationships';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context, listNotificationTypes } = await startTestServer();

let sari, budi;
beforeEach(async () => {
  sari = await createUser(context);
  budi = await createUser(context);
});

function callForRider(user, endpoint, rider, query) {
  return callApi(user, endpoint, { params: { userId: rider.id }, query });
}

async function listIds(user, endpoint, rider = user) {
  return (await callForRider(user, endpoint, rider)).body.items.map(({ id }) => id);
}

test('a follow appears in the lists of both riders', async () => {
  await callForRider(budi, endpoints.follow, sari);

  expect(await listIds(sari, endpoints.listFollowers)).toEqual([budi.id]);
  expect(await listIds(budi, endpoints.listFollowing)).toEqual([sari.id]);
});

test('concurrent repeats of a follow notify once', async () => {
  await Promise.all([1, 2, 3].map(() => callForRider(budi, endpoints.follow, sari)));

  expect(await listNotificationTypes(sari)).toEqual(['follow']);
});

test('unfollowing withdraws the notification', async () => {
  await callForRider(budi, endpoints.follow, sari);

  await callForRider(budi, endpoints.unfollow, sari);

  expect(await listNotificationTypes(sari)).toEqual([]);
});

test.each(['follow', 'block'])('refuses to %s the caller', async (action) => {
  expect((await callForRider(sari, endpoints[action], sari)).body.code).toBe('invalid_request');
});

test('following a rider who approves followers only sends a request', async () => {
  await setPrivacy(context, sari, { approveFollowers: true });

  const { body } = await callForRider(budi, endpoints.follow, sari);

  expect(body.followState).toBe('requested');
  expect(await listIds(sari, endpoints.listFollowers)).toEqual([]);
  expect(await listIds(sari, endpoints.listRequests)).toEqual([budi.id]);
  expect(await listNotificationTypes(sari)).toEqual(['follow_request']);
});

test('approval turns a request into a follow', async () => {
  await createFollowRequest(context, budi, sari);

  await callForRider(sari, endpoints.approveFollower, budi);

  expect(await listIds(sari, endpoints.listFollowers)).toEqual([budi.id]);
  expect(await listIds(sari, endpoints.listRequests)).toEqual([]);
  expect(await listNotificationTypes(budi)).toEqual(['follow_accepted']);
});

test('approval without a request adds no follower', async () => {
  await callForRider(sari, endpoints.approveFollower, budi);

  expect(await listIds(sari, endpoints.listFollowers)).toEqual([]);
});

test('a follow replaces a request that remains from the time of approval', async () => {
  await createFollowRequest(context, budi, sari);

  await callForRider(budi, endpoints.follow, sari);

  expect(await listIds(sari, endpoints.listRequests)).toEqual([]);
});

test('removing a follower keeps the follow in the other direction', async () => {
  await createFollow(context, budi, sari);
  await createFollow(context, sari, budi);

  await callForRider(sari, endpoints.removeFollower, budi);

  expect(await listIds(sari, endpoints.listFollowers)).toEqual([]);
  expect(await listIds(sari, endpoints.listFollowing)).toEqual([budi.id]);
});

test('follows and requests do not return after a block is lifted', async () => {
  await createFollow(context, sari, budi);
  await createFollowRequest(context, budi, sari);
  await callForRider(sari, endpoints.block, budi);

  await callForRider(sari, endpoints.unblock, budi);

  expect(await listIds(sari, endpoints.listFollowing)).toEqual([]);
  expect(await listIds(sari, endpoints.listRequests)).toEqual([]);
});

test('no follow outlives a concurrent block', async () => {
  const followers = await createUsers(context, 4);

  await Promise.all(
    followers.flatMap((follower) => [
      callForRider(follower, endpoints.follow, sari),
      callForRider(sari, endpoints.block, follower),
    ]),
  );

  expect(await context.db('follows').where({ followeeId: sari.id })).toEqual([]);
});

test.each(['follow', 'listFollowers', 'listFollowing'])(
  '%s returns 404 to a blocked rider',
  async (action) => {
    await createBlock(context, sari, budi);

    expect((await callForRider(budi, endpoints[action], sari)).status).toBe(404);
  },
);

test('a block is listed for the blocker only', async () => {
  await callForRider(sari, endpoints.block, budi);

  expect(await listIds(sari, endpoints.listBlocked)).toEqual([budi.id]);
  expect(await listIds(budi, endpoints.listBlocked)).toEqual([]);
});

test("a third rider's follower list omits a rider who blocked the viewer", async () => {
  const linh = await createUser(context);
  await createFollow(context, sari, linh);
  await createBlock(context, sari, budi);

  expect(await listIds(budi, endpoints.listFollowers, linh)).toEqual([]);
});

test.each([
  ['follow', 403],
  ['block', 204],
])('%s returns %i to a suspended rider', async (action, expected) => {
  const user = await createUser(context, {
    status: 'suspended',
    suspendedUntil: new Date('2999-01-01'),
  });

  expect((await callForRider(user, endpoints[action], sari)).status).toBe(expected);
});

test('followers with equal timestamps page once each', async () => {
  const followers = [budi, await createUser(context), await createUser(context)];
  for (const follower of followers) await createFollow(context, follower, sari);
  await context.db('follows').where({ followeeId: sari.id }).update({ createdAt: new Date() });

  const first = (await callForRider(sari, endpoints.listFollowers, sari, { limit: 2 })).body;
  const second = (
    await callForRider(sari, endpoints.listFollowers, sari, { cursor: first.nextCursor })
  ).body;

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(ids.sort()).toEqual(followers.map(({ id }) => id).sort());
});
