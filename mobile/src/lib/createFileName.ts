/** A Thai letter takes three of the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 50;

/** Turns a rider's text into a name that every file system accepts and that names no other path. */
export function createFileName(title: string, extension: string): string {
  const words = title.replace(/[^\w\u00C0-\uFFFF-]+/g, ' ').trim();
  const stem = Array.from(words).slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem || 'Kelok'}.${extension}`;
}
