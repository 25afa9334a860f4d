import type { PhotoSize } from './mediaContract';

/** What a row stores of a photo, which is enough to lay it out before it loads. */
export interface StoredPhoto {
  id: string;
  width: number;
  height: number;
  blurhash: string;
}

const PHOTO_URL_PATTERN = /\/media\/([\w-]+)\?width=(\d+)&height=(\d+)&blurhash=([^&]+)&/;

/** The URL carries the photo's description, so that a response needs only one string per photo. */
export function formatPhotoUrl(
  baseUrl: string,
  { id, width, height, blurhash }: StoredPhoto,
  { expires, signature }: { expires: number; signature: string },
): string {
  const description = `width=${width}&height=${height}&blurhash=${encodeURIComponent(blurhash)}`;
  return `${baseUrl}/media/${id}?${description}&expires=${expires}&signature=${signature}`;
}

export function parsePhotoUrl(photoUrl: string): StoredPhoto {
  const [, id, width, height, blurhash] = PHOTO_URL_PATTERN.exec(photoUrl) ?? [];
  if (!id || !blurhash) throw new Error('photoUrl was not made by formatPhotoUrl');
  return {
    id,
    width: Number(width),
    height: Number(height),
    blurhash: decodeURIComponent(blurhash),
  };
}

export function getSizedPhotoUrl(photoUrl: string, size: PhotoSize): string {
  return `${photoUrl}&size=${size}`;
}
