import { randomUUID } from 'node:crypto';

import { groupEndpoints, groupSchema } from '@kelok/core';
import { expect, test } from 'vitest';

import { createPlannedEvent } from '../../../../../dev/seed/factories/events';
import { addGroupMember, createGroup } from '../../../../../dev/seed/factories/groups';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createPost } from '../../../../../dev/seed/factories/posts';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { appointSuccessors, leaveAllGroups } from '../adminSuccession';
import { startGroupServer } from './startGroupServer';

const { context, callApi, createScenario, getGroup, listIds, listNotifications } =
  await startGroupServer();
const { db } = context;

const FIELDS = {
  name: 'Sunmori',
  description: '',
  locationText: '',
  visibility: 'public',
  coverId: null,
};

test('the founder of a group is its admin', async () => {
  const input = { body: { ...FIELDS, id: randomUUID() } };

  const { body } = await callApi(await createUser(context), groupEndpoints.create, input);

  expect(groupSchema.strict().parse(body).membership).toEqual({ state: 'active', role: 'admin' });
});

test('a repeated creation returns the stored group', async () => {
  const founder = await createUser(context);
  const input = { body: { ...FIELDS, id: randomUUID() } };
  const firstReply = await callApi(founder, groupEndpoints.create, input);

  expect(await callApi(founder, groupEndpoints.create, input)).toEqual(firstReply);
});

test.each([
  ['phuot', { name: 'Hội Phượt' }],
  ['da lat', { locationText: 'Đà Lạt' }],
  ['ขึ้นดอย', { name: 'ก๊วนขึ้นดอยเชียงใหม่' }],
])('a search for %s finds only the group %j', async (text, fields) => {
  const { outsider, admin } = await createScenario();
  const group = await createGroup(context, admin, fields);

  expect(await listIds(outsider, groupEndpoints.search, { query: { text } })).toEqual([group.id]);
});

test('a private group cannot become public', async () => {
  const { admin, params } = await createScenario();

  const { body } = await callApi(admin, groupEndpoints.update, { params, body: FIELDS });

  expect(body.code).toBe('group_stays_private');
});

async function createGroupWithCover() {
  const [founder, otherAdmin] = await createUsers(context, 2);
  const coverId = (await createPhoto(context, founder)).id;
  const group = await createGroup(context, founder, { coverId });
  await addGroupMember(context, group, otherAdmin, 'admin');
  return { founder, otherAdmin, group, coverId };
}

test('an edit keeps the cover that another admin uploaded', async () => {
  const { otherAdmin, group, coverId } = await createGroupWithCover();
  const input = { params: { groupId: group.id }, body: { ...FIELDS, coverId } };

  const { body } = await callApi(otherAdmin, groupEndpoints.update, input);

  expect(body).toMatchObject({ name: FIELDS.name, coverUrl: expect.stringContaining(coverId) });
});

test.each(['update', 'delete', 'removePost'])('a member cannot call %s', async (name) => {
  const { member, params } = await createScenario('public');
  const input = { params: { ...params, postId: randomUUID() }, body: FIELDS };

  expect((await callApi(member, groupEndpoints[name], input)).body.code).toBe('not_group_admin');
});

test('deleting a group deletes its posts and chat', async () => {
  const { admin, member, params } = await createScenario();
  await createPost(context, member, params);

  await callApi(admin, groupEndpoints.delete, { params });

  expect(await db('posts').where({ authorId: member.id })).toEqual([]);
  expect(await db('thread_members').where({ userId: member.id })).toEqual([]);
});

test('deleting a group withdraws the notifications of its posts and events', async () => {
  const { admin, member, params } = await createScenario();
  await createPost(context, admin, { ...params, text: `@${member.username}` });
  await createPlannedEvent(context, admin, params);

  await callApi(admin, groupEndpoints.delete, { params });

  expect(await listNotifications(member)).toEqual([]);
});

test('leaveAllGroups passes a group to its longest-standing member who is not banned', async () => {
  const { admin, member, outsider: successor, group } = await createScenario();
  await db('users').where({ id: member.id }).update({ status: 'banned' });
  await addGroupMember(context, group, successor);
  await addGroupMember(context, group, await createUser(context));

  await db.transaction((transaction) => leaveAllGroups(context, transaction, admin.id));

  expect((await getGroup(successor, group)).isLastAdmin).toBe(true);
});

test('leaveAllGroups deletes a group with no other member', async () => {
  const founder = await createUser(context);
  const group = await createGroup(context, founder);

  await leaveAllGroups(context, db, founder.id);

  expect((await getGroup(founder, group)).code).toBe('not_found');
});

test('leaveAllGroups clears a cover that the rider uploaded', async () => {
  const { founder, otherAdmin, group } = await createGroupWithCover();

  await leaveAllGroups(context, db, founder.id);

  expect((await getGroup(otherAdmin, group)).coverUrl).toBeNull();
});

test('appointSuccessors promotes a member and keeps the former admin', async () => {
  const { admin, member, group } = await createScenario();

  await appointSuccessors(context, db, admin.id);

  expect(await getGroup(member, group)).toMatchObject({
    membership: { role: 'admin' },
    memberCount: 2,
  });
});

test('a group outlives the row of its founder', async () => {
  const { admin, member, group } = await createScenario();

  await db('users').where({ id: admin.id }).delete();

  expect((await getGroup(member, group)).memberCount).toBe(1);
});
