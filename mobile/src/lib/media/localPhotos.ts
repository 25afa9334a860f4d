import { randomUUID } from 'expo-crypto';

import type { ImageFile } from '@/device/PhotoService';
import type { OutboxContext, OutboxEntry } from '@/lib/outbox/outboxEntry';

import type { LocalPhoto } from './photo';

export const PHOTO_DIRECTORY = 'photos';
/** How long a photo outside the outbox is kept, for a draft that may still use it. */
const UNSENT_PHOTO_TTL_MS = 30 * 24 * 3_600_000;

type PhotoContext = Pick<OutboxContext, 'services' | 'files'>;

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

/** Deletes the photos that were picked long ago and never submitted. */
export async function deleteAbandonedPhotos(
  { services, files }: PhotoContext,
  outboxEntries: readonly OutboxEntry[],
): Promise<void> {
  const outboxJson = JSON.stringify(outboxEntries);
  for (const fileName of await files.listFileNames(PHOTO_DIRECTORY)) {
    const ageMs = services.clock.now() - Number.parseInt(fileName, 10);
    if (ageMs > UNSENT_PHOTO_TTL_MS && !outboxJson.includes(fileName)) {
      await files.deleteFile(`${PHOTO_DIRECTORY}/${fileName}`);
    }
  }
}
