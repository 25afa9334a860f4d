import type { StoredPhoto } from '@kelok/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';

/** Inside a transaction, pass the transaction as `db`. */
type ClaimContext = Pick<ServerContext, 'db' | 'clock'>;

/**
 * Returns the value for a column made by `addPhotoListColumn`, in the order of `photoIds`. Throws
 * `photo_not_found` unless `userId` uploaded all of them.
 */
export async function claimPhotos(
  { db, clock }: ClaimContext,
  userId: string,
  photoIds: readonly string[],
): Promise<StoredPhoto[]> {
  if (photoIds.length === 0) return [];
  // Renewing usedAt keeps the purge away until the caller has written its row.
  const photos = await db('media')
    .where({ userId, isStored: true })
    .whereIn('id', photoIds)
    .update({ usedAt: clock.now() })
    .returning<StoredPhoto[]>(['id', 'width', 'height', 'blurhash']);

  return photoIds.map((photoId) => {
    const photo = photos.find(({ id }) => id === photoId);
    if (photo) return photo;
    throw new ApiError('photo_not_found', `photo ${photoId} is not an upload of this account`);
  });
}

/** Like `claimPhotos`, for a column made by `addPhotoColumn`. */
export async function claimPhoto(
  context: ClaimContext,
  userId: string,
  photoId: string | null | undefined,
): Promise<StoredPhoto | null> {
  const [photo] = await claimPhotos(context, userId, photoId ? [photoId] : []);
  return photo ?? null;
}
