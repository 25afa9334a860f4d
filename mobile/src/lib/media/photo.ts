import { parsePhotoUrl, photoUrlSchema } from '@kelok/core';
import { z } from 'zod';

export const localPhotoSchema = z.object({
  /** Becomes the media id. */
  id: z.string(),
  /** In the account's `FileStore`. */
  path: z.string(),
  width: z.number(),
  height: z.number(),
});
/** A picked photo that is still on the phone. It can be stored in a draft or an outbox payload. */
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export const photoSchema = z.union([photoUrlSchema, localPhotoSchema]);
/** What every photo component takes: a `photoUrl` from the server, or a `LocalPhoto`. */
export type Photo = z.infer<typeof photoSchema>;

export function isLocalPhoto(photo: Photo): photo is LocalPhoto {
  return typeof photo !== 'string';
}

export function getPhotoId(photo: Photo): string {
  return isLocalPhoto(photo) ? photo.id : parsePhotoUrl(photo).id;
}

/** Width over height, limited so that neither a panorama nor a screenshot takes over a list. */
export function getDisplayAspectRatio(photo: Photo): number {
  const { width, height } = isLocalPhoto(photo) ? photo : parsePhotoUrl(photo);
  return Math.min(16 / 9, Math.max(4 / 5, width / height));
}
