import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { photoIdsSchema } from '../mediaContract';
import { formatPhotoUrl, parsePhotoUrl } from '../photoUrl';

test('a URL carries a blurhash that contains URL syntax', () => {
  const photo = { id: randomUUID(), width: 2048, height: 1365, blurhash: 'K#$%*+,-.:;=?@[]^_{|}~' };

  const url = formatPhotoUrl('https://kelok.test/api', photo, { expires: 1, signature: 'abc' });

  expect(parsePhotoUrl(url)).toEqual(photo);
});

test.each([
  [5, true],
  [6, false],
])('a list of %i photo ids is valid: %s', (length, expected) => {
  const photoIds = Array.from({ length }, () => randomUUID());

  expect(photoIdsSchema.safeParse(photoIds).success).toBe(expected);
});

test('refuses a photo id that is repeated in another letter case', () => {
  const photoId = randomUUID();

  expect(photoIdsSchema.safeParse([photoId, photoId.toUpperCase()]).success).toBe(false);
});
