import {
  inviteCodeEndpoints,
  MAX_GROUP_COUNT,
  MEMBER_ACTIONS,
  membershipEndpoints,
} from '@kelok/core';
import { expect, test } from 'vitest';

import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { startGroupServer } from './startGroupServer';

const { context, url, callApi, createScenario, changeMember, listIds, listNotifications } =
  await startGroupServer();
const { join, leave, withdraw, listMembers, searchInvitees } = membershipEndpoints;

function joinByCode(rider, code) {
  return callApi(rider, inviteCodeEndpoints.join, { body: { code } });
}

test.each([
  ['public', 'active', 3],
  ['private', 'requested', 2],
])('joining a %s group gives the state %s', async (visibility, state, memberCount) => {
  const { outsider, params } = await createScenario(visibility);

  const { body } = await callApi(outsider, join, { params });

  expect(body).toMatchObject({ membership: { state }, memberCount });
});

test('a repeated join keeps the role of an admin', async () => {
  const { admin, group } = await createScenario();

  expect((await joinByCode(admin, group.inviteCode)).body.membership.role).toBe('admin');
});

test('a request notifies the admin once', async () => {
  const { admin, outsider, group, params } = await createScenario();

  await callApi(outsider, join, { params });
  await callApi(outsider, join, { params });

  expect(await listNotifications(admin)).toMatchObject([
    { type: 'group_request', detail: group.name },
  ]);
});

test('an approval notifies the rider and withdraws the request', async () => {
  const { admin, outsider, group, params } = await createScenario();
  await callApi(outsider, join, { params });

  await changeMember(admin, group, outsider, 'approve');

  expect(await listNotifications(outsider)).toMatchObject([{ type: 'group_approved' }]);
  expect(await listNotifications(admin)).toEqual([]);
});

test.each([
  ['accepting', join, { state: 'active', role: 'member' }],
  ['declining', withdraw, null],
])('%s an invitation answers it', async (_name, endpoint, expectedMembership) => {
  const { admin, outsider, group, params } = await createScenario();
  await changeMember(admin, group, outsider, 'invite');

  const { body } = await callApi(outsider, endpoint, { params });

  expect(body.membership).toEqual(expectedMembership);
  expect(await listNotifications(outsider)).toEqual([]);
});

test('an admin cannot invite a rider who has blocked them', async () => {
  const { admin, outsider, group } = await createScenario();
  await createBlock(context, outsider, admin);

  expect((await changeMember(admin, group, outsider, 'invite')).status).toBe(404);
});

test('the search for invitees gives the membership of each', async () => {
  const { admin, member, params } = await createScenario();

  const { body } = await callApi(admin, searchInvitees, {
    params,
    query: { text: member.username },
  });

  expect(body.items).toMatchObject([{ id: member.id, membership: { state: 'active' } }]);
});

test('a code admits a rider to a private group', async () => {
  const { outsider, group } = await createScenario();

  const { body } = await joinByCode(outsider, group.inviteCode.toLowerCase());

  expect(body.membership.state).toBe('active');
});

test('regenerating the code invalidates the old one', async () => {
  const { admin, outsider, group, params } = await createScenario();

  const { body } = await callApi(admin, inviteCodeEndpoints.regenerate, { params });

  expect((await joinByCode(outsider, group.inviteCode)).body.code).toBe('invite_code_not_found');
  expect((await joinByCode(outsider, body.invite.code)).status).toBe(200);
});

test('after 20 guesses even the right code is refused', async () => {
  const { outsider, group } = await createScenario();
  for (let index = 0; index < 20; index++) {
    await callApi(outsider, inviteCodeEndpoints.findGroup, { params: { code: 'AAAAAAAA' } });
  }

  expect((await joinByCode(outsider, group.inviteCode)).status).toBe(429);
});

test('the invitation page links to the app in the language of the browser', async () => {
  const response = await fetch(`${url}/invite/kmnp-3479`, {
    headers: { 'accept-language': 'id-ID' },
  });

  expect(await response.text()).toContain('<a href="kelok://invite/KMNP3479">Buka di Kelok</a>');
});

test('a removed member can return neither by joining nor with the code', async () => {
  const { admin, member, group, params } = await createScenario('public');

  await changeMember(admin, group, member, 'remove');

  expect((await callApi(member, join, { params })).body.code).toBe('removed_from_group');
  expect((await joinByCode(member, group.inviteCode)).body.code).toBe('removed_from_group');
});

test.each(['leave', 'withdraw'])('%s does not clear a removal', async (name) => {
  const { admin, member, group, params } = await createScenario();
  await changeMember(admin, group, member, 'remove');

  const { body } = await callApi(member, membershipEndpoints[name], { params });

  expect(body.membership.state).toBe('removed');
});

test('a readmitted rider can use the code', async () => {
  const { admin, member, group } = await createScenario();
  await changeMember(admin, group, member, 'remove');

  await changeMember(admin, group, member, 'readmit');

  expect((await joinByCode(member, group.inviteCode)).body.membership.state).toBe('active');
});

test.each(MEMBER_ACTIONS)('a member cannot apply the action %s', async (action) => {
  const { member, outsider, group } = await createScenario();

  expect((await changeMember(member, group, outsider, action)).body.code).toBe('not_group_admin');
});

test('the last admin can neither leave nor step down', async () => {
  const { admin, group, params } = await createScenario();

  expect((await callApi(admin, leave, { params })).body.code).toBe('last_group_admin');
  expect((await changeMember(admin, group, admin, 'demote')).body.code).toBe('last_group_admin');
});

test('of two admins who leave at once, one is refused', async () => {
  const { admin, member, group, params } = await createScenario();
  await changeMember(admin, group, member, 'promote');

  const replies = await Promise.all(
    [admin, member].map((rider) => callApi(rider, leave, { params })),
  );

  expect(replies.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

test('of two admins who remove each other at once, one is refused', async () => {
  const { admin, member, group } = await createScenario();
  await changeMember(admin, group, member, 'promote');

  const replies = await Promise.all([
    changeMember(admin, group, member, 'remove'),
    changeMember(member, group, admin, 'remove'),
  ]);

  expect(replies.map(({ status }) => status).toSorted()).toEqual([204, 403]);
});

test('a block hides a member from the list of everyone but an admin', async () => {
  const { admin, member, params } = await createScenario();
  await createBlock(context, member, admin);

  expect(await listIds(member, listMembers, { params })).toEqual([member.id]);
  expect(await listIds(admin, listMembers, { params })).toContain(member.id);
});

test('a rider at the group limit cannot join another', async () => {
  const { outsider, params } = await createScenario('public');
  await context.db.raw(
    `with added as (
       insert into groups (id, name, description, "locationText", visibility, "inviteCode", "createdAt")
       select gen_random_uuid(), 'Group', '', '', 'public', index, now()
       from generate_series(1, ?) index returning id)
     insert into group_members select id, ?, 'member', 'active', now() from added`,
    [MAX_GROUP_COUNT, outsider.id],
  );

  expect((await callApi(outsider, join, { params })).body.code).toBe('too_many_groups');
});
