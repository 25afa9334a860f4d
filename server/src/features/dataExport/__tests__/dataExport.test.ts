import { randomBytes } from 'node:crypto';

import { buildEndpointPath, dataExportEndpoints, formatGpx } from '@kelok/core';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createBlock } from '../../../../../dev/seed/factories/relationships';
import { createPublicRide } from '../../../../../dev/seed/factories/storedRides';
import { createDirectThread, createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { readZipEntries } from '../../../../../test/fakes/readZipEntries';
import { startTestServer } from '../../../../test/startTestServer';
import { getObjectKey } from '../../media/mediaService';
import { purgeExportsJob } from '../dataExportJobs';

const { callApi, context, fakes, url } = await startTestServer({ LOG_LEVEL: 'silent' });
const { db, mediaStorage } = context;

afterEach(() => vi.restoreAllMocks());

async function getExport(user) {
  return (await callApi(user, dataExportEndpoints.get)).body.dataExport;
}

async function prepareExport(user) {
  await callApi(user, dataExportEndpoints.create);
  await expect.poll(async () => (await getExport(user)).state).not.toBe('preparing');
  return getExport(user);
}

function requestArchive(user, { id: exportId }, headers = {}) {
  return fetch(url + buildEndpointPath(dataExportEndpoints.download, { exportId }), {
    headers: { ...headers, authorization: `Bearer ${user.token}` },
  });
}

async function downloadBytes(user, dataExport, headers) {
  return Buffer.from(await (await requestArchive(user, dataExport, headers)).arrayBuffer());
}

async function downloadEntries(user) {
  return readZipEntries(await downloadBytes(user, await prepareExport(user)));
}

/** Its size makes the archive span three stored parts. */
async function createLargePhoto(user) {
  const { id } = await createPhoto(context, user);
  const content = randomBytes(2_500_000);
  await mediaStorage.writeObject(getObjectKey(id, 'full'), content);
  return { id, content };
}

describe('the archive', () => {
  test('holds the profile without the password hash', async () => {
    const user = await createUser(context);

    const json = String((await downloadEntries(user)).get('data/users.json'));

    expect(JSON.parse(json)).toMatchObject([{ email: user.email, birthDate: '1994-03-12' }]);
    expect(json).not.toContain(user.passwordHash);
  });

  test('holds a ride as untrimmed GPX', async () => {
    const user = await createUser(context);
    const ride = await createPublicRide(context, user);

    const gpx = (await downloadEntries(user)).get(
      `rides/${ride.startedAt.slice(0, 10)}-${ride.id}.gpx`,
    );

    expect(String(gpx)).toBe(formatGpx(ride.title, ride, ride.startedAt));
  });

  test('holds a photo at full size', async () => {
    const user = await createUser(context);
    const photo = await createLargePhoto(user);

    const content = (await downloadEntries(user)).get(`photos/${photo.id}.webp`);

    expect(content.equals(photo.content)).toBe(true);
  });

  test('holds every row of a table that takes several fetches', async () => {
    const user = await createUser(context);
    await db.raw(`insert into achievements select ?, n, now() from generate_series(1, 250) n`, [
      user.id,
    ]);

    const json = (await downloadEntries(user)).get('data/achievements.json');

    expect(JSON.parse(json)).toHaveLength(250);
  });

  test("holds both sides of a chat, without the peer's hidden message", async () => {
    const [user, peer] = await createUsers(context, 2);
    const threadId = await createDirectThread(context, user, peer);
    await createMessage(context, user, threadId, { body: 'ไปปายไหม' });
    await createMessage(context, peer, threadId, { body: 'Yes' });
    const { id } = await createMessage(context, peer, threadId, { body: 'Hidden' });
    await db('messages').where({ id }).update({ hidden: true });

    const json = (await downloadEntries(user)).get('data/messages.json');

    expect(JSON.parse(json)).toMatchObject([
      { sender: user.username, body: 'ไปปายไหม' },
      { sender: peer.username, body: 'Yes' },
    ]);
  });

  test("holds a notification without the other rider's text", async () => {
    const [user, commenter] = await createUsers(context, 2);
    await createComment(context, commenter, await createPost(context, user), 'My number is 0812');

    const json = String((await downloadEntries(user)).get('data/notifications.json'));

    expect(json).toContain(commenter.username);
    expect(json).not.toContain('My number');
  });

  test('holds neither the block nor the messages of a rider who blocked its owner', async () => {
    const [user, peer] = await createUsers(context, 2);
    await createMessage(context, peer, await createDirectThread(context, user, peer));
    await createBlock(context, peer, user);

    const entries = await downloadEntries(user);

    expect(JSON.parse(entries.get('data/blocks.json'))).toEqual([]);
    expect(JSON.parse(entries.get('data/messages.json'))).toEqual([]);
  });
});

test('a byte range can span two stored parts', async () => {
  const user = await createUser(context);
  await createLargePhoto(user);
  const dataExport = await prepareExport(user);

  const bytes = await downloadBytes(user, dataExport, { range: 'bytes=1048570-1048579' });

  expect(bytes).toEqual((await downloadBytes(user, dataExport)).subarray(1_048_570, 1_048_580));
});

test("returns 404 for another rider's archive", async () => {
  const dataExport = await prepareExport(await createUser(context));

  expect((await requestArchive(await createUser(context), dataExport)).status).toBe(404);
});

test('a new archive replaces the previous one', async () => {
  const user = await createUser(context);
  const previousExport = await prepareExport(user);

  await prepareExport(user);

  expect((await requestArchive(user, previousExport)).status).toBe(404);
});

test.each(['readObject', 'writeObject'])(
  'one failure of %s leaves the archive complete',
  async (methodName) => {
    const user = await createUser(context);
    const photo = await createLargePhoto(user);
    vi.spyOn(mediaStorage, methodName).mockRejectedValueOnce(new Error('status 503 (SlowDown)'));

    const content = (await downloadEntries(user)).get(`photos/${photo.id}.webp`);

    expect(content.equals(photo.content)).toBe(true);
  },
);

test('an unreadable photo fails the export instead of leaving it incomplete', async () => {
  const user = await createUser(context);
  await createPhoto(context, user);
  vi.spyOn(mediaStorage, 'readObject').mockRejectedValue(new Error('storage is unreachable'));

  expect((await prepareExport(user)).state).toBe('failed');
});

test('the files of an archive are purged after three days', async () => {
  const { id } = await prepareExport(await createUser(context));
  expect(await mediaStorage.readObject(`${id}-0.part`)).not.toBeNull();
  fakes.clock.advanceTime(3 * 86_400_000);

  await purgeExportsJob.handleJob(context);

  expect(await mediaStorage.readObject(`${id}-0.part`)).toBeNull();
});
