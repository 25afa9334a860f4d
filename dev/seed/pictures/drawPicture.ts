import { PICTURE_DRAWERS, type PictureSubject } from './pictureSubjects';
import { AVATAR_SIDE } from './rider';
import { createDocument, PICTURE_HEIGHT, PICTURE_WIDTH } from './svg';

/** Returns an SVG document. */
export function drawPicture(subject: PictureSubject): string {
  return createDocument(
    subject.startsWith('avatar') ? [AVATAR_SIDE, AVATAR_SIDE] : [PICTURE_WIDTH, PICTURE_HEIGHT],
    PICTURE_DRAWERS[subject](),
  );
}
