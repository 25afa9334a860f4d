import { randomUUID } from 'node:crypto';

import type { StoredPhoto } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { storePhoto } from '@kelok/server/features/media/mediaService';
import { processImage, type ProcessedImage } from '@kelok/server/features/media/processImage';
import sharp, { type Sharp } from 'sharp';

import { loadPicture } from '../pictures/loadPicture';
import type { PictureSubject } from '../pictures/pictureSubjects';
import type { Rider } from './users';

let plainImage: Promise<ProcessedImage> | undefined;

export function createPlainImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#FFB627' } });
}

/** Stores a tiny, unattached upload. Send its `id` to the API, or write it to a photo column. */
export async function createPhoto(context: ServerContext, owner: Rider): Promise<StoredPhoto> {
  plainImage ??= createPlainImage().jpeg().toBuffer().then(processImage);
  return storePhoto(context, { id: randomUUID(), userId: owner.id }, await plainImage);
}

/** Like `createPhoto`, with a picture of `subject`; for the seed and for screenshots. */
export async function createSeedPhoto(
  context: ServerContext,
  owner: Rider,
  subject: PictureSubject,
): Promise<StoredPhoto> {
  return storePhoto(context, { id: randomUUID(), userId: owner.id }, await loadPicture(subject));
}
