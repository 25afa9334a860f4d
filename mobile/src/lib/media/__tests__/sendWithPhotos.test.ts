import { beforeEach, expect, test } from '@jest/globals';
import { formatPhotoUrl, mediaEndpoints } from '@kelok/core';

import { RequestError } from '@/api/RequestError';

import { createSignedInPhone } from '../../../../test/TestPhone';
import { deleteAbandonedPhotos, storeLocalPhoto } from '../localPhotos';
import { sendWithPhotos } from '../sendWithPhotos';

const DAY_MS = 86_400_000;

let phone;
let photo;
beforeEach(async () => {
  phone = await createSignedInPhone();
  phone.api.setResponse(mediaEndpoints.upload, {});
  photo = await storeLocalPhoto(phone.accountRuntime, {
    uri: 'data:image/jpeg;base64,AAAA',
    width: 4,
    height: 3,
  });
});

const listFiles = () => phone.accountRuntime.files.listFileNames('photos');
const listUploadedIds = () =>
  phone.api.listRequests(mediaEndpoints.upload).map(({ query }) => query.id);
const sendPhotos = (photos = [photo]) =>
  sendWithPhotos(phone.accountRuntime, photos, async (photoIds) => photoIds);

async function sendAndFail(code) {
  const error = new RequestError(code, code);
  await expect(
    sendWithPhotos(phone.accountRuntime, [photo], () => Promise.reject(error)),
  ).rejects.toBe(error);
}

test('uploads only the local photos and passes every id in order', async () => {
  const stored = { id: 'stored-id', width: 4, height: 3, blurhash: 'K0' };
  const photoUrl = formatPhotoUrl('https://kelok.test', stored, { expires: 1, signature: 'abc' });

  expect(await sendPhotos([photo, photoUrl])).toEqual([photo.id, 'stored-id']);

  expect(listUploadedIds()).toEqual([photo.id]);
});

test('deletes the local file once the write is accepted', async () => {
  await sendPhotos();

  expect(await listFiles()).toEqual([]);
});

test('keeps the local file when the write fails', async () => {
  await sendAndFail('unreachable');

  expect(await listFiles()).toHaveLength(1);
});

test('a retry skips a finished upload', async () => {
  await sendAndFail('unreachable');

  await sendPhotos();

  expect(listUploadedIds()).toEqual([photo.id]);
});

test('a retry repeats an upload that the server has purged', async () => {
  await sendAndFail('photo_not_found');

  await sendPhotos();

  expect(listUploadedIds()).toEqual([photo.id, photo.id]);
});

test('a write can be repeated after its local file was deleted', async () => {
  await sendPhotos();

  expect(await sendPhotos()).toEqual([photo.id]);
});

test.each([
  [29, 1],
  [31, 0],
])('after %i days %i unsubmitted photos remain', async (dayCount, expectedCount) => {
  await phone.advanceTime(dayCount * DAY_MS);

  await deleteAbandonedPhotos(phone.accountRuntime, []);

  expect(await listFiles()).toHaveLength(expectedCount);
});

test('a restart keeps an old photo that a draft refers to', async () => {
  const { files, drafts } = phone.accountRuntime;
  await files.writeText('photos/0-drafted.jpg', 'jpeg');
  await files.writeText('photos/0-abandoned.jpg', 'jpeg');
  drafts.setDraft('post', { photos: [{ path: 'photos/0-drafted.jpg' }] });

  await phone.restartApp();

  expect(await listFiles()).toContain('0-drafted.jpg');
  expect(await listFiles()).not.toContain('0-abandoned.jpg');
});

test('keeps an old photo that an outbox entry refers to', async () => {
  await phone.advanceTime(31 * DAY_MS);

  await deleteAbandonedPhotos(phone.accountRuntime, [{ payload: { photos: [photo] } }]);

  expect(await listFiles()).toHaveLength(1);
});
