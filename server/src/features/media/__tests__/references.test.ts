import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';

import { createPhoto } from '../../../../../dev/seed/factories/photos';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { addPhotoColumn, addPhotoListColumn } from '../../../db/migrations/photoColumns';
import { claimPhotos } from '../claimPhotos';
import { purgeMediaJob } from '../mediaJobs';
import { signPhotoUrl } from '../photoUrls';

const { context, fakes } = await startTestServer();
const { db } = context;
const rider = await createUser(context);
await db.schema.createTable('albums', (table) => table.uuid('id').primary());
await addPhotoColumn(db, 'albums', 'cover');
await addPhotoListColumn(db, 'albums', 'photos');

async function createAlbum(photos, cover = null) {
  const id = randomUUID();
  await db('albums').insert({ id, cover, photos: JSON.stringify(photos) });
  return { id };
}

async function runPurgeAfter(durationMs) {
  fakes.clock.advanceTime(durationMs);
  await purgeMediaJob.handleJob(context, {});
}

async function isDownloadable(photo) {
  return (await fetch(signPhotoUrl(context, photo))).ok;
}

test('claims photos in the requested order', async () => {
  const first = await createPhoto(context, rider);
  const second = await createPhoto(context, rider);

  expect(await claimPhotos(context, rider.id, [second.id, first.id])).toEqual([second, first]);
});

test('refuses to claim the upload of another rider', async () => {
  const photo = await createPhoto(context, await createUser(context));

  await expect(claimPhotos(context, rider.id, [photo.id])).rejects.toMatchObject({
    code: 'photo_not_found',
  });
});

test.each([
  [23, true],
  [25, false],
])('after %i hours an unattached upload exists: %s', async (hours, expected) => {
  const photo = await createPhoto(context, rider);

  await runPurgeAfter(hours * millisecondsInHour);

  expect(await isDownloadable(photo)).toBe(expected);
});

test('keeps an old upload that was claimed just before the purge', async () => {
  const photo = await createPhoto(context, rider);
  fakes.clock.advanceTime(25 * millisecondsInHour);
  await claimPhotos(context, rider.id, [photo.id]);

  await runPurgeAfter(0);

  expect(await isDownloadable(photo)).toBe(true);
});

test('keeps a photo while one of two rows still refers to it', async () => {
  const photo = await createPhoto(context, rider);
  await createAlbum([], photo);
  await db('albums')
    .where(await createAlbum([photo]))
    .delete();

  await runPurgeAfter(25 * millisecondsInHour);

  expect(await isDownloadable(photo)).toBe(true);
});

test('purges only the photo that an edit removed', async () => {
  const kept = await createPhoto(context, rider);
  const removed = await createPhoto(context, rider);
  const album = await createAlbum([kept, removed]);
  await db('albums')
    .where(album)
    .update({ photos: JSON.stringify([kept]) });

  await runPurgeAfter(25 * millisecondsInHour);

  expect(await isDownloadable(kept)).toBe(true);
  expect(await isDownloadable(removed)).toBe(false);
});

test('purges the photo of a deleted row', async () => {
  const photo = await createPhoto(context, rider);
  await db('albums')
    .where(await createAlbum([], photo))
    .delete();

  await runPurgeAfter(25 * millisecondsInHour);

  expect(await isDownloadable(photo)).toBe(false);
});

test('purges every file of a deleted account in the next run', async () => {
  const owner = await createUser(context);
  const photos = await Promise.all(Array.from({ length: 30 }, () => createPhoto(context, owner)));
  await db('users').where({ id: owner.id }).delete();

  await runPurgeAfter(0);

  expect(await Promise.all(photos.map(isDownloadable))).not.toContain(true);
});

test('retries a deletion that the storage refused', async () => {
  const photo = await createPhoto(context, rider);
  const deletion = vi
    .spyOn(context.mediaStorage, 'deleteObject')
    .mockRejectedValue(new Error('timeout'));
  await expect(runPurgeAfter(25 * millisecondsInHour)).rejects.toThrow('timeout');
  deletion.mockRestore();

  await runPurgeAfter(0);

  expect(await isDownloadable(photo)).toBe(false);
});

test('every column that is named for photos counts its references', async () => {
  const { rows } = await db.raw(`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name ~* '(photo|avatar|^cover)(s|ids{0,1}){0,1}$'
      and not exists (
        select from information_schema.triggers
        where event_object_table = table_name
          and trigger_name = 'count_' || column_name || '_references'
      )
  `);

  expect(rows).toEqual([]);
});
