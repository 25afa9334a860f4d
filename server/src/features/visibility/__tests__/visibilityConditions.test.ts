import { rideEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createFollowRequest,
  setPrivacy,
} from '../../../../../dev/seed/factories/relationships';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { canSeeRider } from '../riderVisibility';
import { acceptsMessagesFrom, isVisibleContent, isVisibleRide } from '../visibilityConditions';

const { callApi, context } = await startTestServer();
const { db } = context;
const viewerId = db.ref('viewers.id');

async function createViewers() {
  const viewers = {};
  for (const role of ['owner', 'follower', 'requester', 'stranger', 'blocked', 'blocker']) {
    viewers[role] = await createUser(context);
  }
  await createFollow(context, viewers.follower, viewers.owner);
  await createFollowRequest(context, viewers.requester, viewers.owner);
  await createBlock(context, viewers.owner, viewers.blocked);
  await createBlock(context, viewers.blocker, viewers.owner);
  return viewers;
}

/** Returns the roles of the viewers for whom `query` has a row. */
async function listAudience(viewers, query) {
  const ids = await query.crossJoin('users as viewers').pluck('viewers.id');
  return Object.keys(viewers).filter((role) => ids.includes(viewers[role].id));
}

const OWNER = ['owner'];
const FOLLOWERS = ['owner', 'follower'];
const UNBLOCKED = ['owner', 'follower', 'requester', 'stranger'];

test.each([
  ['public', 'public', UNBLOCKED],
  ['public', 'followers', FOLLOWERS],
  ['public', 'private', OWNER],
  ['followers', 'public', FOLLOWERS],
  ['followers', 'followers', FOLLOWERS],
  ['followers', 'private', OWNER],
  ['private', 'public', OWNER],
  ['private', 'followers', OWNER],
  ['private', 'private', OWNER],
])(
  'a %s ride under ridesVisibility %s is visible to %j',
  async (visibility, ridesVisibility, expected) => {
    const viewers = await createViewers();
    const body = createRideUpload({ visibility });
    await callApi(viewers.owner, rideEndpoints.create, { body });
    await setPrivacy(context, viewers.owner, { ridesVisibility });

    const query = db('rides').where('rides.id', body.id).where(isVisibleRide(viewerId));

    expect(await listAudience(viewers, query)).toEqual(expected);
  },
);

test.each([
  [false, UNBLOCKED],
  [true, OWNER],
])('content whose hidden is %s is visible to %j', async (hidden, expected) => {
  const viewers = await createViewers();
  const content = db.raw('(select ?::uuid as author, ?::boolean as hidden) content', [
    viewers.owner.id,
    hidden,
  ]);

  const query = db
    .from(content)
    .where(isVisibleContent(viewerId, 'content.author', 'content.hidden'));

  expect(await listAudience(viewers, query)).toEqual(expected);
});

test.each([
  ['everyone', UNBLOCKED],
  ['followers', ['follower']],
])('messagesFrom %s accepts %j', async (messagesFrom, expected) => {
  const viewers = await createViewers();
  await setPrivacy(context, viewers.owner, { messagesFrom });

  const query = db('users')
    .where('users.id', viewers.owner.id)
    .where(acceptsMessagesFrom(viewerId, 'users.id'));

  expect(await listAudience(viewers, query)).toEqual(expected);
});

test.each([
  [{ status: 'suspended' }, true],
  [{ status: 'banned' }, false],
  [{ deletedAt: new Date(0) }, false],
  [{ username: null }, false],
])('for a rider with %j, canSeeRider is %s', async (columns, expected) => {
  const viewer = await createUser(context);
  const rider = await createUser(context, columns);

  expect(await canSeeRider(db, viewer.id, rider.id)).toBe(expected);
});
