import { randomUUID } from 'expo-crypto';

import type { ImageFile } from '@/device/PhotoService';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import type { LocalPhoto } from './photo';

const PHOTO_DIRECTORY = 'photos';
/** How long a photo that is in neither the outbox nor a draft is kept. */
const UNSENT_PHOTO_TTL_MS = 30 * 24 * 3_600_000;

type PhotoContext = Pick<RuntimeContext, 'services' | 'files'>;

/** Moves `image` out of the system's cache, into the account's own files. */
export async function storeLocalPhoto(
  { services, files }: PhotoContext,
  { uri, width, height }: ImageFile,
): Promise<LocalPhoto> {
  const id = randomUUID();
  const path = `${PHOTO_DIRECTORY}/${services.clock.now()}-${id}.jpg`;
  await files.importFile(uri, path);
  return { id, path, width, height };
}

/** Deletes the photos that were picked long ago and that `unsentWork` does not name. */
export async function deleteAbandonedPhotos(
  { services, files }: PhotoContext,
  unsentWork: readonly unknown[],
): Promise<void> {
  const unsentJson = JSON.stringify(unsentWork);
  for (const fileName of await files.listFileNames(PHOTO_DIRECTORY)) {
    const ageMs = services.clock.now() - Number.parseInt(fileName, 10);
    if (ageMs > UNSENT_PHOTO_TTL_MS && !unsentJson.includes(fileName)) {
      await files.deleteFile(`${PHOTO_DIRECTORY}/${fileName}`);
    }
  }
}
