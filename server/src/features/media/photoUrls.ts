import { formatPhotoUrl, type StoredPhoto } from '@kelok/core';

import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import { createBase64UrlSignature, isSameSignature } from '../../cryptography';
import { ApiError } from '../../http/ApiError';

/** A URL is the same throughout one window, so a refetch reloads no image. It lasts one more. */
const URL_WINDOW_S = 6 * 3600;
/** 132 bits of the base64url digest. */
const SIGNATURE_LENGTH = 22;

type SigningContext = Pick<ServerContext, 'config' | 'clock'>;

function createUrlSignature(config: Config, mediaId: string, expires: number): string {
  return createBase64UrlSignature(config, `media:${mediaId}:${expires}`).slice(0, SIGNATURE_LENGTH);
}

/** Runs no query. Whoever holds the URL gets the photo, so sign only what the viewer may see. */
export function signPhotoUrl(context: SigningContext, photo: StoredPhoto): string;
export function signPhotoUrl(context: SigningContext, photo: StoredPhoto | null): string | null;
export function signPhotoUrl(
  { config, clock }: SigningContext,
  photo: StoredPhoto | null,
): string | null {
  if (!photo) return null;
  const windowIndex = Math.floor(clock.now().getTime() / 1000 / URL_WINDOW_S);
  const expires = (windowIndex + 2) * URL_WINDOW_S;
  const signature = createUrlSignature(config, photo.id, expires);
  return formatPhotoUrl(config.PUBLIC_URL, photo, { expires, signature });
}

export function signPhotoUrls(context: SigningContext, photos: readonly StoredPhoto[]): string[] {
  return photos.map((photo) => signPhotoUrl(context, photo));
}

export function assertValidSignature(
  { config, clock }: SigningContext,
  mediaId: string,
  { expires, signature }: { expires: number; signature: string },
): void {
  const expected = Buffer.from(createUrlSignature(config, mediaId, expires));
  if (!isSameSignature(Buffer.from(signature), expected)) {
    throw new ApiError('forbidden', 'signature does not match mediaId and expires');
  }
  if (expires * 1000 <= clock.now().getTime()) {
    throw new ApiError('forbidden', `expires is ${expires}, which has passed`);
  }
}
