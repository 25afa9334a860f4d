import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { processImage, type ProcessedImage } from '@kelok/server/features/media/processImage';
import sharp from 'sharp';

import { DATA_DIRECTORY } from '../../server/dataDirectories';
import { drawPicture } from './drawPicture';
import type { PictureSubject } from './pictureSubjects';

const CACHE_DIRECTORY = join(DATA_DIRECTORY, 'pictures');

/** A file named after `subject` in `SEED_PHOTO_DIRECTORY` replaces the illustration. */
async function readSource(subject: PictureSubject): Promise<Buffer> {
  const directory = process.env.SEED_PHOTO_DIRECTORY;
  const fileName =
    directory && (await readdir(directory)).find((name) => parse(name).name === subject);
  return directory && fileName
    ? readFile(join(directory, fileName))
    : Buffer.from(drawPicture(subject));
}

/** Encoding takes most of the seed's time, so its result is cached by the source's hash. */
export async function loadPicture(subject: PictureSubject): Promise<ProcessedImage> {
  const source = await readSource(subject);
  const cachePath = join(CACHE_DIRECTORY, createHash('sha256').update(source).digest('hex'));
  if (existsSync(cachePath)) return deserialize(await readFile(cachePath)) as ProcessedImage;

  const image = await processImage(
    await sharp(source).autoOrient().png({ compressionLevel: 0 }).toBuffer(),
  );
  // Parallel test workers share the cache, and must not read a partly written file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, serialize(image));
  await rename(temporaryPath, cachePath);
  return image;
}
