import { nativePhotos } from '@/device/native/nativePhotos';

import type { FakeGallery } from '../fakes/FakePhotoService';
import { drawPicture } from '../seed/pictures/drawPicture';
import type { PictureSubject } from '../seed/pictures/pictureSubjects';

const SAMPLE_SUBJECTS: PictureSubject[] = [
  'ride_mountain_view',
  'road_coast_sunset',
  'bike_red_sport',
  'road_rice_terraces',
  'gear_helmet',
  'scooter_vespa_blue',
];

async function readDataUrl(uri: string): Promise<string> {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(uri)).blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  return String(reader.result);
}

/** Expo's picker and manipulator have browser implementations, so the real adapter runs here. */
export const browserGallery: FakeGallery = {
  getSampleUri(index) {
    const subject = SAMPLE_SUBJECTS[index % SAMPLE_SUBJECTS.length] as PictureSubject;
    return `data:image/svg+xml,${encodeURIComponent(drawPicture(subject))}`;
  },
  pickOwnImages: (maxCount) => nativePhotos.pickImages('library', maxCount),
  async renderJpeg(uri, maxSidePx, crop) {
    const image = await nativePhotos.renderJpeg(uri, maxSidePx, crop);
    return { ...image, uri: await readDataUrl(image.uri) };
  },
};
