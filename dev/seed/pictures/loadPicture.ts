import { processImage, type ProcessedImage } from '@kelok/server/features/media/processImage';
import sharp from 'sharp';

import { PICTURE_SUBJECTS, type PictureSubject } from './pictureSubjects';

export async function loadPicture(subject: PictureSubject): Promise<ProcessedImage> {
  const background = `hsl(${PICTURE_SUBJECTS.indexOf(subject) * 7}, 40%, 50%)`;
  const image = sharp({ create: { width: 120, height: 90, channels: 3, background } });
  return processImage(await image.png().toBuffer());
}
