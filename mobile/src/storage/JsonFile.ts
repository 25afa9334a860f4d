import { SerialQueue } from '@kelok/core';
import type { z } from 'zod';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';

/** Returns undefined for text that a kill or a full disk has cut short. */
export function parseCompleteJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/**
 * A JSON value that survives a kill at any point of a write, as either the old or the new value.
 * `schema` must keep accepting what earlier releases wrote, so give a new field a default.
 */
export class JsonFile<Value> {
  private readonly queue = new SerialQueue();
  private readonly temporaryPath: string;

  constructor(
    private readonly files: FileStore,
    private readonly path: string,
    private readonly schema: z.ZodType<Value>,
  ) {
    this.temporaryPath = `${path}.tmp`;
  }

  /** Returns null when no write has completed. */
  read(): Promise<Value | null> {
    return this.queue.runTask(async () => {
      const value =
        parseCompleteJson(await this.files.readText(this.path)) ?? (await this.recoverValue());
      return value === undefined ? null : this.schema.parse(value);
    });
  }

  /** For a file that must not stop the launch: a damaged or unreadable one is logged and gives null. */
  tryRead(): Promise<Value | null> {
    return this.read().catch((error: unknown) => {
      logError(`cannot read ${this.path}`, error);
      return null;
    });
  }

  write(value: Value): Promise<void> {
    return this.queue.runTask(async () => {
      await this.files.writeText(this.temporaryPath, JSON.stringify(value));
      await this.files.moveFile(this.temporaryPath, this.path);
    });
  }

  delete(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.files.deleteFile(this.temporaryPath);
      await this.files.deleteFile(this.path);
    });
  }

  /** Completes a write that was killed before its move, so the next write cannot truncate it. */
  private async recoverValue(): Promise<unknown> {
    const value = parseCompleteJson(await this.files.readText(this.temporaryPath));
    if (value !== undefined) await this.files.moveFile(this.temporaryPath, this.path);
    return value;
  }
}
