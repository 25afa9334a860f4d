import { randomUUID } from 'node:crypto';

import {
  chatEndpoints,
  commentEndpoints,
  groupEndpoints,
  postEndpoints,
  postListEndpoints,
} from '@kelok/core';
import { expect, test } from 'vitest';

import { addGroupMember } from '../../../../../dev/seed/factories/groups';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createPost } from '../../../../../dev/seed/factories/posts';
import { createPushToken } from '../../../../../dev/seed/factories/pushTokens';
import { createFollow } from '../../../../../dev/seed/factories/relationships';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { startGroupServer } from './startGroupServer';

const { context, fakes, callApi, createScenario, changeMember, listIds } = await startGroupServer();
const { listFeed } = postListEndpoints;

test('a group post is in the feed of a member who does not follow its author', async () => {
  const { admin, member, group, params } = await createScenario();
  const post = await createPost(context, admin, params);

  const { body } = await callApi(member, listFeed);

  expect(body.items).toMatchObject([{ id: post.id, group: { id: group.id, name: group.name } }]);
});

test('a group post by a followed rider is in the feed once', async () => {
  const { admin, member, params } = await createScenario();
  await createFollow(context, member, admin);
  const post = await createPost(context, admin, params);

  expect(await listIds(member, listFeed)).toEqual([post.id]);
});

test('the feed finds a group post behind thousands of newer posts', async () => {
  const { admin, member, outsider, params } = await createScenario();
  const post = await createPost(context, admin, params);
  await context.db('posts').where({ id: post.id }).update({ createdAt: '2024-01-01' });
  const row = { authorId: outsider.id, text: 'Post', createdAt: '2024-01-02' };
  await context
    .db('posts')
    .insert(Array.from({ length: 3100 }, () => ({ ...row, id: randomUUID() })));

  expect(await listIds(member, listFeed)).toEqual([post.id]);
});

test('a group post is on a page that the scan of the newest posts fills', async () => {
  const { admin, member, outsider, params } = await createScenario();
  for (let index = 0; index < 2; index++) await createPost(context, member);
  const post = await createPost(context, admin, params);
  for (let index = 0; index < 5; index++) await createPost(context, outsider);

  expect(await listIds(member, listFeed, { query: { limit: 1 } })).toEqual([post.id]);
});

test('any rider can read the posts of a public group', async () => {
  const { admin, outsider, params } = await createScenario('public');
  const post = await createPost(context, admin, params);

  expect(await listIds(outsider, groupEndpoints.listPosts, { params })).toEqual([post.id]);
});

test('only a member can post to a public group', async () => {
  const { outsider, params } = await createScenario('public');
  const input = { body: { ...params, id: randomUUID(), text: 'Hello' } };

  expect((await callApi(outsider, postEndpoints.create, input)).body.code).toBe('not_group_member');
});

test.each([
  ['edit', postEndpoints.update],
  ['comment on', commentEndpoints.create],
])('a rider who was removed from a public group cannot %s its posts', async (_name, endpoint) => {
  const { admin, member, group, params } = await createScenario('public');
  const post = await createPost(context, member, params);
  await changeMember(admin, group, member, 'remove');
  const input = { params: { postId: post.id }, body: { id: randomUUID(), text: 'Hello' } };

  expect((await callApi(member, endpoint, input)).body.code).toBe('removed_from_group');
});

test('the photos filter leaves out posts with no photo', async () => {
  const { admin, params } = await createScenario();
  const photoIds = [(await createPhoto(context, admin)).id];
  const post = await createPost(context, admin, { ...params, photoIds });
  await createPost(context, admin, params);

  const ids = await listIds(admin, groupEndpoints.listPosts, {
    params,
    query: { filter: 'photos' },
  });

  expect(ids).toEqual([post.id]);
});

test('an admin can remove the posts of the group and no others', async () => {
  const { admin, member, params } = await createScenario();
  const groupPost = await createPost(context, member, params);
  const otherPost = await createPost(context, member);

  for (const { id: postId } of [groupPost, otherPost]) {
    await callApi(admin, groupEndpoints.removePost, { params: { ...params, postId } });
  }

  expect(await listIds(member, listFeed)).toEqual([otherPost.id]);
});

test('a new member gets the chat with its history, and nothing unread', async () => {
  const { admin, outsider, group } = await createScenario();
  const message = await createMessage(context, admin, group.threadId);

  await addGroupMember(context, group, outsider);

  expect((await callApi(outsider, chatEndpoints.listThreads)).body.items).toMatchObject([
    { group: { name: group.name }, lastMessage: { id: message.id }, unreadCount: 0 },
  ]);
});

test('the push of a chat message names the group', async () => {
  const { admin, member, group } = await createScenario();
  const token = await createPushToken(context, member);

  await createMessage(context, admin, group.threadId, { body: 'Coffee?' });

  await expect
    .poll(() => fakes.push.messages)
    .toMatchObject([{ token, body: `${group.name} · Coffee?` }]);
});
