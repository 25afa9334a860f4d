import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

/** Each database has its own photo files, which every server on that database shares. */
export function getMediaDirectory(databaseUrl: string): string {
  return join(DATA_DIRECTORY, 'media', new URL(databaseUrl).pathname);
}
