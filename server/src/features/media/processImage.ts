import { MAX_PHOTO_SIDE_PX, SerialQueue, type PhotoSize, type StoredPhoto } from '@kelok/core';
import { encode as encodeBlurhash } from 'blurhash';
import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../../http/ApiError';

/** Admits an unresized 24-megapixel photo, and bounds the memory of one decode. */
const MAX_INPUT_SIDE_PX = 6000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const BLURHASH_SIDE_PX = 16;
const BLURHASH_COMPONENT_COUNT = 3;
const ENCODINGS: Record<PhotoSize, { sidePx: number; quality: number }> = {
  list: { sidePx: 800, quality: 66 },
  full: { sidePx: MAX_PHOTO_SIDE_PX, quality: 80 },
};

export interface ProcessedImage extends Omit<StoredPhoto, 'id'> {
  contents: Record<PhotoSize, Buffer>;
}

/** Keeps uploads away from every other decoder in libvips, such as SVG's. It is process-wide. */
export function restrictImageDecoders(): void {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
  });
}

function throwUnreadable(error: Error): never {
  throw new ApiError('photo_unreadable', `file cannot be decoded: ${error.message}`);
}

/** Reads only the header, so that a refusal costs no decode. */
async function checkHeader(input: Buffer): Promise<void> {
  if (input.length === 0) throw new ApiError('photo_unreadable', 'file is empty');
  const { format, width, height } = await sharp(input, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError(
      'photo_unreadable',
      `file is ${format}; the accepted formats are ${ACCEPTED_FORMATS.join(', ')}`,
    );
  }
  if (Math.max(width, height) > MAX_INPUT_SIDE_PX) {
    throw new ApiError(
      'photo_too_large',
      `file is ${width}x${height} px; the maximum side is ${MAX_INPUT_SIDE_PX} px`,
    );
  }
}

/** sharp writes no EXIF, XMP or ICC data unless it is asked to. */
function createEncoder(input: Buffer, size: PhotoSize): Sharp {
  const { sidePx, quality } = ENCODINGS[size];
  return sharp(input)
    .autoOrient()
    .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality });
}

async function createBlurhash(image: Buffer): Promise<string> {
  const pixels = await sharp(image)
    .resize(BLURHASH_SIDE_PX, BLURHASH_SIDE_PX, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encodeBlurhash(
    new Uint8ClampedArray(pixels),
    BLURHASH_SIDE_PX,
    BLURHASH_SIDE_PX,
    BLURHASH_COMPONENT_COUNT,
    BLURHASH_COMPONENT_COUNT,
  );
}

export async function processImage(input: Buffer): Promise<ProcessedImage> {
  await checkHeader(input);
  const [full, list] = await Promise.all([
    createEncoder(input, 'full').toBuffer({ resolveWithObject: true }),
    createEncoder(input, 'list').toBuffer(),
  ]).catch(throwUnreadable);
  return {
    width: full.info.width,
    height: full.info.height,
    blurhash: await createBlurhash(list),
    contents: { list, full: full.data },
  };
}

const uploadQueue = new SerialQueue();

/**
 * One image at a time, on two of Node's four pool threads. The others stay free for response
 * compression and for the DNS lookup that precedes an emergency text.
 */
export function processUpload(input: Buffer): Promise<ProcessedImage> {
  return uploadQueue.runTask(() => processImage(input));
}
