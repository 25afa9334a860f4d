import { alertEndpoints, listingEndpoints } from '@kelok/core';
import { beforeAll, expect, test } from 'vitest';

import { createPlannedEvent } from '../../../dev/seed/factories/events';
import { addGroupMember, createGroup } from '../../../dev/seed/factories/groups';
import { createListing } from '../../../dev/seed/factories/listings';
import { createMotorcycle, createServiceEntry } from '../../../dev/seed/factories/motorcycles';
import { createComment, createPost } from '../../../dev/seed/factories/posts';
import {
  createBlock,
  createFollow,
  createFollowRequest,
} from '../../../dev/seed/factories/relationships';
import { createDecision, createReport } from '../../../dev/seed/factories/reports';
import { createAlertRequest } from '../../../dev/seed/factories/safety';
import { createPublicRide } from '../../../dev/seed/factories/storedRides';
import { createDirectThread, createMessage } from '../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../dev/seed/factories/users';
import { QueryRecorder } from '../../../dev/server/QueryRecorder';
import { FIX_ORIGIN } from '../../../test/fakes/locationFixes';
import { startTestServer } from '../../test/startTestServer';
import { routes } from '../features';

const ITEM_COUNT = 3;

const recorder = new QueryRecorder();
const { context, callApi } = await startTestServer({}, { middleware: recorder.middleware });
recorder.observeDatabase(context.db);

const viewer = await createUser(context, { role: 'moderator' });
const group = await createGroup(context, viewer);
const post = await createPost(context, viewer);
const motorcycle = await createMotorcycle(context, viewer);

async function addItemToEveryList() {
  const [friend, stranger] = await createUsers(context, 2);
  await createFollow(context, viewer, friend);
  await createFollow(context, friend, viewer);
  await createFollowRequest(context, stranger, viewer);
  await createBlock(context, viewer, await createUser(context));

  await createGroup(context, viewer);
  await addGroupMember(context, group, friend);
  await createPlannedEvent(context, viewer, { groupId: group.id });
  await createMessage(context, friend, group.threadId);
  await createMessage(context, friend, await createDirectThread(context, friend, viewer));

  for (const author of [viewer, friend]) {
    const ride = await createPublicRide(context, author);
    await createPost(context, author, {
      text: `#sunrise @${viewer.username}`,
      rideId: ride.id,
      groupId: group.id,
    });
  }
  await createComment(context, friend, post);

  const listing = await createListing(context, viewer, FIX_ORIGIN);
  await callApi(viewer, listingEndpoints.save, { params: { listingId: listing.id } });
  await callApi(viewer, alertEndpoints.submit, { body: createAlertRequest() });
  await createServiceEntry(context, motorcycle);

  await createReport(context, friend, { targetType: 'user', targetId: stranger.id });
  await createReport(context, stranger, { targetType: 'user', targetId: friend.id });
  await createDecision(
    context,
    viewer,
    { targetType: 'user', targetId: friend.id },
    { type: 'dismiss' },
  );
}

async function countPageQueries(endpoint, limit) {
  const { body } = await callApi(viewer, endpoint, {
    params: {
      userId: viewer.id,
      groupId: group.id,
      threadId: group.threadId,
      postId: post.id,
      motorcycleId: motorcycle.id,
      tag: 'sunrise',
    },
    query: { ...FIX_ORIGIN, radiusKm: 50, limit },
  });
  expect(body.items).toHaveLength(limit);
  return recorder.lastRequestStatements.length;
}

beforeAll(async () => {
  for (let count = 0; count < ITEM_COUNT; count++) await addItemToEveryList();
});

const pagedEndpoints = routes
  .map(({ endpoint }) => endpoint)
  .filter(({ query }) => query?.shape.limit);

test.each(pagedEndpoints)(
  'runs the same number of queries for any page size of $path',
  async (endpoint) => {
    const singleItemQueryCount = await countPageQueries(endpoint, 1);

    expect(singleItemQueryCount).toBeGreaterThan(1);
    expect(await countPageQueries(endpoint, ITEM_COUNT)).toBe(singleItemQueryCount);
  },
);
