import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createTokenSchema, createUrlNumberSchema, idSchema } from '../contract/primitives';

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
/** The longer side of a stored photo. The phone resizes to it before uploading. */
export const MAX_PHOTO_SIDE_PX = 2048;

export const PHOTO_SIZES = ['list', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** How a request names photos, in display order. A single photo is an `idSchema`. */
export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT)
  .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'contains a duplicate id');

/** How a response gives a photo, as `photoUrl` or in `photoUrls`; see `parsePhotoUrl`. */
export const photoUrlSchema = z.url();

export const mediaEndpoints = {
  upload: {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP image as the multipart field "file"',
    /** Repeating an `id` returns the first upload. */
    query: z.object({ id: idSchema.optional() }),
    form: {
      contentType: 'multipart/form-data',
      schema: z.object({ file: z.string().meta({ format: 'binary' }) }),
    },
    response: z.object({ id: idSchema, url: photoUrlSchema }),
  },
  download: {
    method: 'get',
    path: '/media/:mediaId',
    summary: 'Get a photo as WebP through its signed URL',
    rawResponse: { statuses: [200], contentType: 'image/webp' },
    params: z.object({ mediaId: idSchema }),
    query: z.object({
      expires: createUrlNumberSchema(z.int()),
      signature: createTokenSchema(100),
      size: z.enum(PHOTO_SIZES).default('full'),
    }),
  },
} as const satisfies Record<string, Endpoint>;
