import { PHOTO_SIZES, type PhotoSize, type StoredPhoto } from '@kelok/core';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { ProcessedImage } from './processImage';

export function getObjectKey(mediaId: string, size: PhotoSize): string {
  return `${mediaId}-${size}.webp`;
}

/** A repeated `id` keeps the first image, so that a photo cannot change after others saw it. */
export async function storePhoto(
  { db, clock, mediaStorage }: ServerContext,
  { id, userId }: { id: string; userId: string },
  { contents, ...description }: ProcessedImage,
): Promise<StoredPhoto> {
  const usedAt = clock.now();
  await insertOnce(db, 'media', { id, userId, ...description, usedAt }, 'userId');
  const [row] = await db('media')
    .where({ id })
    .update({ usedAt })
    .returning<(StoredPhoto & { isStored: boolean })[]>('*');
  if (!row) throw new ApiError('unavailable', `photo ${id} was purged during its upload`);
  if (row.isStored) return { id, width: row.width, height: row.height, blurhash: row.blurhash };

  // An outbox can upload a purged id again. This also waits for a deletion that is in progress.
  await db('deleted_media').where({ id }).delete();
  await Promise.all(
    PHOTO_SIZES.map((size) => mediaStorage.writeObject(getObjectKey(id, size), contents[size])),
  );
  await db('media')
    .where({ id })
    .update({ ...description, isStored: true });
  return { id, ...description };
}

export async function readPhoto(
  { mediaStorage }: ServerContext,
  mediaId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const content = await mediaStorage.readObject(getObjectKey(mediaId, size));
  if (!content) throw createNotFoundError('photo', mediaId);
  return content;
}
