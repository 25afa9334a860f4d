import { z } from 'zod';
import { createStore } from 'zustand';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';

import { JsonFile } from './JsonFile';

/** A value that outlives the process. A change takes effect at once, so a full disk stops nothing. */
export class FileBackedStore<Value> {
  readonly store = createStore<{ value: Value | null }>(() => ({ value: null }));
  private readonly file: JsonFile<{ version: 1; value: Value | null }>;

  constructor(
    files: FileStore,
    private readonly path: string,
    schema: z.ZodType<Value>,
  ) {
    const fileSchema = z.object({ version: z.literal(1), value: schema.nullable() });
    this.file = new JsonFile(files, path, fileSchema);
  }

  async restore(): Promise<void> {
    this.store.setState({ value: (await this.file.tryRead())?.value ?? null });
  }

  getValue(): Value | null {
    return this.store.getState().value;
  }

  setValue(value: Value | null): void {
    if (value === this.getValue()) return;
    // Queued before subscribers run, because one of them can make the next change.
    this.file
      .write({ version: 1, value })
      .catch((error: unknown) => logError(`cannot store ${this.path}`, error));
    this.store.setState({ value });
  }
}
