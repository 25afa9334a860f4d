import { PHOTO_SIZES } from '@kelok/core';
import { expect, test } from 'vitest';

import { createGroup } from '../../../../../dev/seed/factories/groups';
import { createListing } from '../../../../../dev/seed/factories/listings';
import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createComment, createPost } from '../../../../../dev/seed/factories/posts';
import { createReport } from '../../../../../dev/seed/factories/reports';
import { createPublicRide } from '../../../../../dev/seed/factories/storedRides';
import { createMessage } from '../../../../../dev/seed/factories/threads';
import { createUser, createUsers } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { startExport } from '../../dataExport/dataExportService';
import { getObjectKey } from '../../media/mediaService';
import { purgeMediaJob } from '../../media/mediaJobs';
import { deleteAccount } from '../deleteAccount';
import { purgeAccountsJob } from '../purgeAccountsJob';

const { context, fakes } = await startTestServer();
const { db, mediaStorage } = context;

async function deleteAndPurge(user) {
  await deleteAccount(context, user.id);
  fakes.clock.advanceTime(11 * 60_000);
  await purgeAccountsJob.handleJob(context);
  await purgeMediaJob.handleJob(context);
}

async function listTablesMatching(pattern) {
  const matchingTables = [];
  for (const tableName of await db('pg_tables')
    .where({ schemaname: 'public' })
    .pluck('tablename')) {
    const rows = await db({ record: tableName }).whereRaw('record::text ~ ?', [pattern]);
    if (rows.length > 0) matchingTables.push(tableName);
  }
  return matchingTables;
}

test("leaves no row with the rider's id, username or e-mail address", async () => {
  const [user, other] = await createUsers(context, 2);
  const group = await createGroup(context, user, { members: [other] });
  const listing = await createListing(context, user);
  await createMessage(context, user, group.threadId);
  await createPublicRide(context, user);
  await createComment(context, user, await createPost(context, other));
  await createReport(context, other, { targetType: 'listing', targetId: listing.id });

  await deleteAndPurge(user);

  expect(await listTablesMatching(`${user.id}|${user.username}|${user.email}`)).toEqual([]);
  expect(await listTablesMatching(other.id)).toEqual(expect.arrayContaining(['users', 'posts']));
});

test("deletes the files of the rider's photos", async () => {
  const user = await createUser(context);
  const photo = await createPhoto(context, user);
  await createPost(context, user, { photoIds: [photo.id] });

  await deleteAndPurge(user);

  for (const size of PHOTO_SIZES) {
    expect(await mediaStorage.readObject(getObjectKey(photo.id, size))).toBeNull();
  }
});

test("deletes the files of the rider's archive", async () => {
  const user = await createUser(context);
  const partKey = `${(await startExport(context, user.id)).id}-0.part`;
  await expect.poll(() => mediaStorage.readObject(partKey)).not.toBeNull();

  await deleteAndPurge(user);

  expect(await mediaStorage.readObject(partKey)).toBeNull();
});

test("keeps the other members' messages in a group chat", async () => {
  const [user, member] = await createUsers(context, 2);
  const { threadId } = await createGroup(context, user, { members: [member] });
  await createMessage(context, member, threadId);
  await createMessage(context, user, threadId);

  await deleteAndPurge(user);

  expect(await db('messages').where({ threadId }).pluck('senderId')).toEqual([member.id]);
});

test('deletes the token hashes within 30 days', async () => {
  await deleteAccount(context, (await createUser(context)).id);
  fakes.clock.advanceTime(29 * 86_400_000);

  await purgeAccountsJob.handleJob(context);

  expect(await db('deleted_account_tokens')).toEqual([]);
});
