import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import type { MediaStorage } from './MediaStorage';

export const diskSettingsSchema = z.object({ MEDIA_DIRECTORY: z.string() });

export class DiskMediaStorage implements MediaStorage {
  constructor(private readonly settings: z.infer<typeof diskSettingsSchema>) {}

  async writeObject(key: string, content: Buffer): Promise<void> {
    const path = this.getPath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async readObject(key: string): Promise<Buffer | null> {
    try {
      return await readFile(this.getPath(key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  deleteObject(key: string): Promise<void> {
    return rm(this.getPath(key), { force: true });
  }

  /** Subdirectories named by the key's first characters keep each directory small. */
  private getPath(key: string): string {
    return join(this.settings.MEDIA_DIRECTORY, key.slice(0, 2), key);
  }
}
