import {
  chatEndpoints,
  commentEndpoints,
  groupEndpoints,
  membershipEndpoints,
  postEndpoints,
  postListEndpoints,
} from '@kelok/core';
import { beforeAll, describe, expect, test } from 'vitest';

import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createFollow } from '../../../../../dev/seed/factories/relationships';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { setMembershipState } from '../membershipChanges';
import { startGroupServer } from './startGroupServer';

const {
  context,
  openSocket,
  callApi,
  createScenario,
  getGroup,
  changeMember,
  listIds,
  listNotifications,
} = await startGroupServer();

describe.each([null, 'invited', 'requested', 'removed'])('a follower in the state %s', (state) => {
  let rider, admin, group, params;

  beforeAll(async () => {
    ({ outsider: rider, admin, group } = await createScenario());
    const groupId = group.id;
    if (state) await setMembershipState(context, context.db, { groupId, userId: rider.id }, state);
    await createFollow(context, rider, admin);
    const post = await createPost(context, admin, { groupId, text: `@${rider.username} #secret` });
    await createComment(context, admin, post);
    params = {
      groupId,
      postId: post.id,
      threadId: group.threadId,
      userId: admin.id,
      tag: 'secret',
    };
  });

  test.each([
    ['the feed', postListEndpoints.listFeed],
    ['the posts of the author', postListEndpoints.listByRider],
    ['the comments', commentEndpoints.list],
    ['the tag list', postListEndpoints.listByTag],
    ['the tag search', postListEndpoints.searchTags],
    ['the groups of the author', groupEndpoints.listByRider],
    ['the threads', chatEndpoints.listThreads],
  ])('finds nothing in %s', async (_name, endpoint) => {
    expect(await listIds(rider, endpoint, { params, query: { text: 'secret' } })).toEqual([]);
  });

  test.each([
    ['the post', postEndpoints.get],
    ['a like', postEndpoints.like],
    ['the posts of the group', groupEndpoints.listPosts],
    ['the members', membershipEndpoints.listMembers],
    ['the chat', chatEndpoints.syncThread],
  ])('gets 404 for %s', async (_name, endpoint) => {
    expect((await callApi(rider, endpoint, { params })).status).toBe(404);
  });

  test('does not learn of a mention', async () => {
    const input = { params: { userId: rider.id } };

    expect(await listIds(rider, postListEndpoints.listByMention, input)).toEqual([]);
    expect(await listNotifications(rider)).toEqual([]);
  });

  test('gets neither the code nor the thread', async () => {
    expect(await getGroup(rider, group)).toMatchObject({ invite: null, threadId: null });
  });
});

test('only an admin gets the code of a private group', async () => {
  const { admin, member, group } = await createScenario();

  expect(JSON.stringify(await getGroup(member, group))).not.toContain(group.inviteCode);
  expect((await getGroup(admin, group)).invite.code).toBe(group.inviteCode);
});

test('a profile lists a private group to its owner, and not even to a fellow member', async () => {
  const { admin, member, group } = await createScenario();
  const input = { params: { userId: admin.id } };

  expect(await listIds(admin, groupEndpoints.listByRider, input)).toEqual([group.id]);
  expect(await listIds(member, groupEndpoints.listByRider, input)).toEqual([]);
});

test.each([
  ['private', 0],
  ['public', 1],
])('a rider who leaves a %s group keeps %i mentions from it', async (visibility, expectedCount) => {
  const { admin, member, params } = await createScenario(visibility);
  await createPost(context, admin, { ...params, text: `@${member.username}` });

  await callApi(member, membershipEndpoints.leave, { params });

  expect(await listNotifications(member)).toHaveLength(expectedCount);
});

test('making a group private withdraws its mentions from non-members only', async () => {
  const { admin, member, outsider, group, params } = await createScenario('public');
  await createPost(context, admin, {
    ...params,
    text: `@${member.username} @${outsider.username}`,
  });

  await callApi(admin, groupEndpoints.update, {
    params,
    body: { ...group, visibility: 'private' },
  });

  expect(await listNotifications(outsider)).toEqual([]);
  expect(await listNotifications(member)).toHaveLength(1);
});

test('a removed author hears of no comment or like on their post', async () => {
  const { admin, member, group, params } = await createScenario();
  const post = await createPost(context, member, params);
  await changeMember(admin, group, member, 'remove');

  await createComment(context, admin, post);
  await callApi(admin, postEndpoints.like, { params: { postId: post.id } });

  expect(await listNotifications(member)).toEqual([]);
});

test('the open socket of a removed member gets the removal and no further message', async () => {
  const { admin, member, group } = await createScenario();
  const socket = await openSocket(member);
  await changeMember(admin, group, member, 'remove');

  await createMessage(context, admin, group.threadId);

  // Events arrive in order, so a message would precede this one.
  context.realtime.publish(context.db, [member.id], { type: 'pong' });
  await socket.waitForEvents('pong');
  expect(socket.events.map(({ type }) => type)).toEqual(['ready', 'group_changed', 'pong']);
});
