import type { FileStore } from '@/device/FileStore';

import { PHOTO_DIRECTORY } from './localPhotos';
import { isLocalPhoto, type Photo } from './photo';

/** Drops the photos of a draft that `deleteAbandonedPhotos` has deleted since it was stored. */
export async function filterExistingPhotos(
  files: FileStore,
  photos: readonly Photo[],
): Promise<Photo[]> {
  const paths = (await files.listFileNames(PHOTO_DIRECTORY)).map(
    (name) => `${PHOTO_DIRECTORY}/${name}`,
  );
  return photos.filter((photo) => !isLocalPhoto(photo) || paths.includes(photo.path));
}
