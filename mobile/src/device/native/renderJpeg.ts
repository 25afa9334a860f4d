import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { CropRectangle, ImageFile } from '../PhotoService';

/** At this quality even 2048 px of noise takes under half of the 10 MB upload limit. */
const JPEG_QUALITY = 0.8;

export async function renderJpeg(
  uri: string,
  maxSidePx: number,
  crop?: CropRectangle,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded camera photo holds about 50 MB, too much to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    if (crop) context.crop(crop);
    // The picker can report a size of 0, so the size comes from the decoded image.
    const decoded = await context.renderAsync();
    nativeObjects.push(decoded);
    if (Math.max(decoded.width, decoded.height) > maxSidePx) {
      context.resize(decoded.width > decoded.height ? { width: maxSidePx } : { height: maxSidePx });
    }
    const resized = await context.renderAsync();
    nativeObjects.push(resized);
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
