import { riderEndpoints } from '@kelok/core';
import { beforeEach, expect, test } from 'vitest';

import { createBlock, createFollow } from '../../../../../dev/seed/factories/relationships';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';

const { callApi, context } = await startTestServer();

let viewer;
beforeEach(async () => {
  await context.db('users').delete();
  viewer = await createUser(context, { username: 'viewer', locationText: 'Padang' });
});

function createRider(username, columns) {
  return createUser(context, { username, ...columns });
}

async function listUsernames(endpoint, query) {
  return (await callApi(viewer, endpoint, { query })).body.items.map(({ username }) => username);
}

test.each(['linh', ' @Linh ', 'Linh Đà', 'DANANG', 'ｌｉｎｈ', 'l'])(
  '%j finds linh_danang',
  async (text) => {
    await createRider('linh_danang');

    expect(await listUsernames(riderEndpoints.search, { text })).toEqual(['linh_danang']);
  },
);

test.each(['%', 'l_nh', '\\', "'"])('%j is text and not a pattern', async (text) => {
  await createRider('linh_danang');

  expect(await listUsernames(riderEndpoints.search, { text })).toEqual([]);
});

test('search orders exact, followed, prefix and substring matches', async () => {
  for (const username of ['a_budi', 'budi_minang', 'budi']) await createRider(username);
  await createFollow(context, viewer, await createRider('pak_budi'));

  expect(await listUsernames(riderEndpoints.search, { text: 'budi' })).toEqual([
    'budi',
    'pak_budi',
    'budi_minang',
    'a_budi',
  ]);
});

test('search without text returns the followed riders', async () => {
  await createRider('stranger');
  await createFollow(context, viewer, await createRider('followed'));

  expect(await listUsernames(riderEndpoints.search)).toEqual(['followed']);
});

test.each(['search', 'listSuggested'])('%s omits riders who are not visible', async (name) => {
  await createBlock(context, viewer, await createRider('rider_blocked'));
  await createBlock(context, await createRider('rider_blocker'), viewer);
  await createRider('rider_banned', { status: 'banned' });
  await createRider('rider_visible');

  expect(await listUsernames(riderEndpoints[name], { text: 'rider' })).toEqual(['rider_visible']);
});

test('a page of banned matches does not displace a visible one', async () => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => createRider(`sa_${index}`, { status: 'banned' })),
  );
  await createRider('sari');

  expect(await listUsernames(riderEndpoints.search, { text: 'sa' })).toEqual(['sari']);
});

test.each([{ role: 'moderator' }, { status: 'warned' }, { status: 'suspended' }])(
  'suggestions omit a rider with %j',
  async (columns) => {
    await createRider('newcomer', columns);

    expect(await listUsernames(riderEndpoints.listSuggested)).toEqual([]);
  },
);

test('suggestions order the own town, followees of followees and the rest', async () => {
  const followed = await createRider('followed');
  await createFollow(context, viewer, followed);
  await createRider('newcomer');
  await createFollow(context, followed, await createRider('indirect'));
  await createRider('local', { locationText: 'padang' });

  expect(await listUsernames(riderEndpoints.listSuggested)).toEqual([
    'local',
    'indirect',
    'newcomer',
  ]);
});
