import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';

import { JsonFile } from './JsonFile';

/** A value that outlives the process. A change takes effect at once, so a full disk stops nothing. */
export class FileBackedStore<Value> {
  readonly store: StoreApi<{ value: Value }>;
  private readonly file: JsonFile<{ version: 1; value: Value }>;

  constructor(
    files: FileStore,
    private readonly path: string,
    schema: z.ZodType<Value>,
    initialValue: Value,
  ) {
    this.store = createStore(() => ({ value: initialValue }));
    this.file = new JsonFile(files, path, z.object({ version: z.literal(1), value: schema }));
  }

  async restore(): Promise<void> {
    const stored = await this.file.tryRead();
    if (stored) this.store.setState({ value: stored.value });
  }

  getValue(): Value {
    return this.store.getState().value;
  }

  setValue(value: Value): void {
    if (value !== this.getValue()) void this.writeValue(value);
  }

  /** Like `setValue`, and resolves once the write has ended. A failure is logged. */
  writeValue(value: Value): Promise<void> {
    // Queued before subscribers run, because one of them can make the next change.
    const write = this.file
      .write({ version: 1, value })
      .catch((error: unknown) => logError(`cannot store ${this.path}`, error));
    this.store.setState({ value });
    return write;
  }
}
