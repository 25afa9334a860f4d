import { PICTURE_SUBJECTS, type PictureSubject } from './pictureSubjects';

export function drawPicture(subject: PictureSubject): string {
  const fill = `hsl(${PICTURE_SUBJECTS.indexOf(subject) * 7}, 40%, 50%)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900"><rect width="1200" height="900" fill="${fill}"/></svg>`;
}
