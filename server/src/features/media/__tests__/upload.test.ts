import { randomUUID } from 'node:crypto';

import { getSizedPhotoUrl, MAX_PHOTO_BYTE_COUNT, mediaEndpoints, parsePhotoUrl } from '@kelok/core';
import { decode as decodeBlurhash } from 'blurhash';
import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';

import { createPlainImage } from '../../../../../dev/seed/factories/photos';
import { createUser } from '../../../../../dev/seed/factories/users';
import { startTestServer } from '../../../../test/startTestServer';
import { restrictImageDecoders } from '../processImage';

const { context, url, fakes, callApi } = await startTestServer();
const rider = await createUser(context);
const JPEG = await createPlainImage(400, 300).jpeg().toBuffer();
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
restrictImageDecoders();
afterAll(() => sharp.unblock({ operation: ['VipsForeignLoad'] }));

async function uploadFile(content, { user = rider, id = randomUUID() } = {}) {
  const body = new FormData();
  body.append('file', new Blob([content], { type: 'image/jpeg' }));
  const headers = user ? { authorization: `Bearer ${user.token}` } : {};
  const response = await fetch(`${url}/media?id=${id}`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

async function fetchMetadata(photoUrl) {
  return sharp(await (await fetch(photoUrl)).arrayBuffer()).metadata();
}

test.each(['jpeg', 'png', 'webp'])('stores a %s upload as WebP', async (format) => {
  const { body } = await uploadFile(await createPlainImage().toFormat(format).toBuffer());

  expect(await fetchMetadata(body.url)).toMatchObject({ format: 'webp', width: 64, height: 48 });
});

test('the placeholder has the colour of the photo', async () => {
  const create = { width: 64, height: 48, channels: 3, background: 'red' };

  const { body } = await uploadFile(await sharp({ create }).png().toBuffer());

  const [red, green, blue] = decodeBlurhash(parsePhotoUrl(body.url).blurhash, 1, 1);
  expect(red).toBeGreaterThan(240);
  expect(Math.max(green, blue)).toBeLessThan(15);
});

test.each([
  ['greyscale', (image) => image.toColourspace('b-w').jpeg()],
  ['CMYK', (image) => image.toColourspace('cmyk').jpeg()],
  ['transparent', (image) => image.ensureAlpha(0.5).png()],
])('stores a %s image as opaque RGB', async (_kind, convertImage) => {
  const { body } = await uploadFile(await convertImage(createPlainImage()).toBuffer());

  expect(await fetchMetadata(body.url)).toMatchObject({ space: 'srgb', channels: 3 });
});

test.each([
  ['full', 2048],
  ['list', 800],
])('limits the %s size to %i px', async (size, width) => {
  const { body } = await uploadFile(await createPlainImage(3000, 750).jpeg().toBuffer());

  expect(await fetchMetadata(getSizedPhotoUrl(body.url, size))).toMatchObject({
    width,
    height: width / 4,
  });
});

test('applies the EXIF orientation', async () => {
  const sideways = createPlainImage(400, 300).withMetadata({ orientation: 6 });

  const { body } = await uploadFile(await sideways.jpeg().toBuffer());

  expect(await fetchMetadata(body.url)).toMatchObject({ width: 300, height: 400 });
  expect(parsePhotoUrl(body.url)).toMatchObject({ width: 300, height: 400 });
});

test.each(['list', 'full'])('strips the GPS position from the %s size', async (size) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '16/1 3/1 0/1' } };
  const original = await createPlainImage().withExif(exif).jpeg().toBuffer();

  const { body } = await uploadFile(original);

  expect(await sharp(original).metadata()).toHaveProperty('exif');
  expect(await fetchMetadata(getSizedPhotoUrl(body.url, size))).not.toHaveProperty('exif');
});

test.each([
  ['text', Buffer.from('not an image')],
  ['an empty file', Buffer.alloc(0)],
  ['a truncated JPEG', JPEG.subarray(0, JPEG.length / 2)],
  ['SVG', SVG],
])('returns 415 for %s', async (_kind, content) => {
  expect(await uploadFile(content)).toMatchObject({
    status: 415,
    body: { code: 'photo_unreadable' },
  });
});

test('restrictImageDecoders disables the SVG decoder', async () => {
  await expect(sharp(SVG).metadata()).rejects.toThrow('unsupported image format');
});

test('returns 413 for oversized dimensions without decoding the pixels', async () => {
  const image = await createPlainImage(6001, 200).jpeg().toBuffer();

  const { status, body } = await uploadFile(image.subarray(0, 1000));

  expect(status).toBe(413);
  expect(body.message).toBe('file is 6001x200 px; the maximum side is 6000 px');
});

test.each([
  [MAX_PHOTO_BYTE_COUNT, 200],
  [MAX_PHOTO_BYTE_COUNT + 1, 413],
])('a file of %i bytes gets status %i', async (byteCount, expectedStatus) => {
  expect((await uploadFile(Buffer.concat([JPEG], byteCount))).status).toBe(expectedStatus);
});

test('returns 400 for a body that is not multipart', async () => {
  expect((await callApi(rider, mediaEndpoints.upload, { body: {} })).status).toBe(400);
});

test('returns 401 without a session', async () => {
  expect((await uploadFile(JPEG, { user: null })).status).toBe(401);
});

test('keeps the first image when an id is uploaded again', async () => {
  const { body: first } = await uploadFile(JPEG);

  const { body } = await uploadFile(await createPlainImage().jpeg().toBuffer(), { id: first.id });

  expect(await fetchMetadata(body.url)).toMatchObject({ width: 400 });
});

test('completes an upload whose first attempt could not be stored', async () => {
  const id = randomUUID();
  vi.spyOn(context.logger, 'error').mockImplementationOnce(() => undefined);
  vi.spyOn(context.mediaStorage, 'writeObject').mockRejectedValueOnce(new Error('disk is full'));
  await uploadFile(JPEG, { id });

  const { body } = await uploadFile(JPEG, { id });

  expect((await fetch(getSizedPhotoUrl(body.url, 'list'))).status).toBe(200);
});

test('returns 403 for an id that another rider uploaded', async () => {
  const { body } = await uploadFile(JPEG, { user: await createUser(context) });

  expect((await uploadFile(JPEG, { id: body.id })).status).toBe(403);
});

test.each([
  [5.9, 200],
  [12, 403],
])('after %d hours a URL gets status %i', async (hours, expectedStatus) => {
  const { body } = await uploadFile(JPEG);

  fakes.clock.advanceTime(hours * 3_600_000);

  expect((await fetch(body.url)).status).toBe(expectedStatus);
});

test('returns 403 when the expiry of a URL is changed', async () => {
  const { body } = await uploadFile(JPEG);

  expect((await fetch(body.url.replace('expires=', 'expires=1'))).status).toBe(403);
});

test('returns 403 for the signature of another photo', async () => {
  const { body: first } = await uploadFile(JPEG);
  const { body: second } = await uploadFile(JPEG);

  expect((await fetch(first.url.replace(first.id, second.id))).status).toBe(403);
});
