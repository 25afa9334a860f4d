import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createFollow } from '../../../../../dev/seed/factories/relationships';
import { createDirectThread, createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { readZipEntries } from '../../../../../test/fakes/readZipEntries';
import { startTestServer } from '../../../../test/startTestServer';
import { runAccountCommand } from '../runAccountCommand';
import { getUser, updateUser } from '../userQueries';

const { context, databaseUrl } = await startTestServer();
const directory = await mkdtemp(join(tmpdir(), 'kelok-account-'));
const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: directory };
afterAll(() => rm(directory, { recursive: true }));

test.each(['users', 'follows', 'messages'])(
  "export writes a banned rider's %s",
  async (tableName) => {
    const [user, peer] = await createUsers(context, 2);
    await createFollow(context, user, peer);
    await createMessage(context, user, await createDirectThread(context, user, peer));
    await updateUser(context.db, user.id, { status: 'banned' });
    const zipPath = join(directory, 'archive.zip');

    await runAccountCommand(['export', user.username, user.email, zipPath], environment);

    const entries = await readZipEntries(await readFile(zipPath));
    expect(JSON.parse(entries.get(`data/${tableName}.json`))).toHaveLength(1);
  },
);

test("delete ends a banned rider's account", async () => {
  const { id, username, email } = await createUser(context, { status: 'banned' });

  await runAccountCommand(['delete', username, email], environment);

  await expect.poll(async () => (await getUser(context.db, id)).deletedAt).not.toBeNull();
});

test("refuses an address that is not the account's", async () => {
  const { username } = await createUser(context);

  await expect(
    runAccountCommand(['delete', username, 'stranger@kelok.test'], environment),
  ).rejects.toThrow('not stranger@kelok.test');
});

test("refuses an export from a storage that lacks the server's photos", async () => {
  const user = await createUser(context);
  await createPhoto(context, user);
  onTestFinished(() => context.db('media').delete());
  const zipPath = join(directory, 'archive.zip');

  await expect(
    runAccountCommand(['export', user.username, user.email, zipPath], environment),
  ).rejects.toThrow("Use the server's MEDIA_DIRECTORY");
});

test('refuses an export with no path', async () => {
  const { username, email } = await createUser(context);

  await expect(runAccountCommand(['export', username, email], environment)).rejects.toThrow(
    'Usage',
  );
});
