import { randomUUID } from 'node:crypto';

import { mediaEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import type { RateLimit } from '../../http/RateLimiter';
import { readPhoto, storePhoto } from './mediaService';
import { assertValidSignature, signPhotoUrl } from './photoUrls';
import { processUpload } from './processImage';
import { readUploadedFile } from './readUploadedFile';

const UPLOAD_LIMIT: RateLimit = { name: 'photo-upload', maxCount: 200, windowS: 3600 };

export const mediaRoutes = [
  // Profile setup uploads a photo before the rider has the username that a contributor needs.
  defineRoute(
    mediaEndpoints.upload,
    'signedIn',
    async (context, { viewer, query: { id = randomUUID() }, request, response }) => {
      await context.rateLimiter.consume(UPLOAD_LIMIT, viewer.id);
      const image = await processUpload(await readUploadedFile(request, response));
      const photo = await storePhoto(context, { id, userId: viewer.id }, image);
      return { id, url: signPhotoUrl(context, photo) };
    },
  ),
  defineRoute(mediaEndpoints.download, 'public', async (context, { params, query, response }) => {
    assertValidSignature(context, params.mediaId, query);
    const content = await readPhoto(context, params.mediaId, query.size);
    // The signature grants access, whatever the origin of the client that holds it.
    response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type('image/webp').send(content);
  }),
];
