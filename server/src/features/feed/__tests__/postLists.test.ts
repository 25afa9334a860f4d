import { randomUUID } from 'node:crypto';

import { postListEndpoints } from '@kelok/core';
import { expect, test } from 'vitest';

import { createGroup } from '../../../../../dev/seed/factories/groups';
import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock, createFollow } from '../../../../../dev/seed/factories/relationships';
import { createRideUpload } from '../../../../../dev/seed/factories/rides';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { createRide } from '../../rides/rideService';
import { listFeed } from '../postLists';

const { callApi, context } = await startTestServer();

/** Inserts posts that all have the same timestamp, and returns their ids. */
async function insertPosts(author, length, columns = {}) {
  const row = { authorId: author.id, text: 'Post', createdAt: context.clock.now(), ...columns };
  const ids = Array.from({ length }, () => randomUUID());
  await context.db('posts').insert(ids.map((id) => ({ ...row, id })));
  return ids;
}

async function listAllIds(viewer, endpoint = postListEndpoints.listFeed, params = undefined) {
  const ids = [];
  let cursor;
  do {
    const query = { limit: 3, ...(cursor && { cursor }) };
    const { body } = await callApi(viewer, endpoint, { params, query });
    ids.push(...body.items.map(({ id }) => id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

async function searchTags(viewer, text) {
  return (await callApi(viewer, postListEndpoints.searchTags, { query: { text } })).body.items;
}

async function createViewerAndAuthor() {
  const [viewer, author] = await createUsers(context, 2);
  await createFollow(context, viewer, author);
  return { viewer, author };
}

test('the feed holds own and followed posts only, newest first', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const ownPost = await createPost(context, viewer);
  await createPost(context, await createUser(context));
  const followedPost = await createPost(context, author);

  expect(await listAllIds(viewer)).toEqual([followedPost.id, ownPost.id]);
});

test('posts with equal timestamps page once each', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const createdAt = context.clock.now();
  const ids = [
    ...(await insertPosts(author, 7, { createdAt })),
    ...(await insertPosts(viewer, 4, { createdAt })),
  ];

  expect((await listAllIds(viewer)).toSorted()).toEqual(ids.toSorted());
});

test('the feed pages past a run of hidden posts', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const ids = await insertPosts(author, 5, { createdAt: '2025-01-01' });
  await insertPosts(author, 30, { hidden: true });

  expect((await listAllIds(viewer)).toSorted()).toEqual(ids.toSorted());
});

test('the feed pages past thousands of posts by other riders', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const [oldId] = await insertPosts(author, 1, { createdAt: '2024-01-01' });
  await insertPosts(await createUser(context), 3100, { createdAt: '2024-01-02' });
  const [newId] = await insertPosts(author, 1);

  expect(await listAllIds(viewer)).toEqual([newId, oldId]);
});

test("a full page of followed riders' posts includes a group post between them", async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const stranger = await createUser(context);
  const { id: groupId } = await createGroup(context, viewer);
  await insertPosts(author, 4, { createdAt: '2025-06-01' });
  const [groupPostId] = await insertPosts(stranger, 1, { createdAt: '2025-06-02', groupId });
  await insertPosts(stranger, 10, { createdAt: '2025-06-03' });

  expect((await listAllIds(viewer))[0]).toBe(groupPostId);
});

test('a feed page takes two queries, whatever its posts hold', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  for (let index = 0; index < 3; index++) {
    const ride = await createRide(context, author, createRideUpload({ visibility: 'public' }));
    const post = await createPost(context, author, {
      rideId: ride.id,
      text: `@${viewer.username}`,
    });
    await createComment(context, viewer, post);
  }

  const queryCount = await context.db.transaction(async (db) => {
    const queries = [];
    db.on('query', (query) => queries.push(query));
    await listFeed({ ...context, db }, viewer.id, { limit: 20 });
    return queries.length;
  });

  expect(queryCount).toBe(2);
});

test.each(['viewer', 'author'])('a block by the %s empties every list', async (blocker) => {
  const { viewer, author } = await createViewerAndAuthor();
  const tag = author.username;
  await createPost(context, author, { text: `#${tag} @${viewer.username}` });

  await createBlock(context, ...(blocker === 'viewer' ? [viewer, author] : [author, viewer]));

  const { listByTag, listByMention } = postListEndpoints;
  expect(await listAllIds(viewer)).toEqual([]);
  expect(await listAllIds(viewer, listByTag, { tag })).toEqual([]);
  expect(await listAllIds(viewer, listByMention, { userId: viewer.id })).toEqual([]);
  expect(await searchTags(viewer, tag)).toEqual([]);
  expect(await searchTags(viewer, '')).not.toContainEqual(expect.objectContaining({ tag }));
});

test('a tag list accepts any case and normal form', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const post = await createPost(context, author, { text: '#đèohảivân' });
  const tag = '#ĐèoHảiVân'.normalize('NFD');

  expect(await listAllIds(viewer, postListEndpoints.listByTag, { tag })).toEqual([post.id]);
});

test.each([
  ['#Phuo', 'phượt'],
  ['ขี่รถ', 'ขี่รถเที่ยว'],
  ['kelok 44', 'kelok44'],
])('a search for %j finds the tag %j', async (text, tag) => {
  const { viewer, author } = await createViewerAndAuthor();
  await createPost(context, author, { text: `#${tag} #other` });
  await createPost(context, author, { text: `#${tag}` });

  expect(await searchTags(viewer, text)).toEqual([{ tag, postCount: 2 }]);
});

test('pages mentions by the time of the mention, and not of its post', async () => {
  const { viewer, author } = await createViewerAndAuthor();
  const postIds = await insertPosts(author, 5);
  for (const id of postIds) await createComment(context, author, { id }, `@${viewer.username}`);

  const ids = await listAllIds(viewer, postListEndpoints.listByMention, { userId: viewer.id });

  expect(ids.sort()).toEqual(postIds.sort());
});
