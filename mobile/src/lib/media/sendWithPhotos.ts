import { mediaEndpoints } from '@kelok/core';

import { hasErrorCode } from '@/api/RequestError';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';
import { clearUploadProgress, isUploadComplete, setUploadProgress } from '@/store/photoUploadStore';

import { getPhotoId, isLocalPhoto, type LocalPhoto, type Photo } from './photo';

/** A typical photo of 600 kB takes about four minutes on a 2G link. */
const UPLOAD_TIMEOUT_MS = 600_000;
/** The rest of the progress stands for the server's reply. */
const MAX_TRANSFER_PROGRESS = 0.95;

type UploadContext = Pick<RuntimeContext, 'api' | 'files'>;

async function uploadPhoto({ api, files }: UploadContext, { id, path }: LocalPhoto): Promise<void> {
  if (isUploadComplete(id)) return;
  const part = await files.createFormPart(path, 'image/jpeg');
  // An earlier write has sent the photo and deleted its file.
  if (!part) return;

  const data = new FormData();
  data.append('file', part);
  try {
    setUploadProgress(id, 0);
    await api.call(
      mediaEndpoints.upload,
      { query: { id } },
      {
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => {
          if (!isUploadComplete(id)) setUploadProgress(id, progress * MAX_TRANSFER_PROGRESS);
        },
      },
    );
    setUploadProgress(id, 1);
  } catch (error) {
    clearUploadProgress([id]);
    throw error;
  }
}

/** For an operation's `discard`. It ignores photos that are on the server. */
export async function discardPhotos(
  { files }: Pick<RuntimeContext, 'files'>,
  photos: readonly Photo[],
): Promise<void> {
  clearUploadProgress(photos.map(getPhotoId));
  await Promise.all(photos.filter(isLocalPhoto).map(({ path }) => files.deleteFile(path)));
}

/**
 * For an operation's `send`, or a mutation: uploads the local photos, calls `sendRequest` with the
 * ids of all `photos`, then deletes the local files. A retry skips the uploads that have finished.
 */
export async function sendWithPhotos<Result>(
  context: UploadContext,
  photos: readonly Photo[],
  sendRequest: (photoIds: string[]) => Promise<Result>,
): Promise<Result> {
  for (const photo of photos.filter(isLocalPhoto)) await uploadPhoto(context, photo);
  const photoIds = photos.map(getPhotoId);
  try {
    const result = await sendRequest(photoIds);
    await discardPhotos(context, photos);
    return result;
  } catch (error) {
    // The server has purged an upload that waited too long, so Retry must send it again.
    if (hasErrorCode(error, 'photo_not_found')) clearUploadProgress(photoIds);
    throw error;
  }
}
