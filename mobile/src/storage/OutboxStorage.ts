import { SerialQueue } from '@kelok/core';

import type { FileStore } from '@/device/FileStore';
import { outboxEntrySchema, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import { JsonFile } from './JsonFile';

const OUTBOX_DIRECTORY = 'outbox';

/** One file per entry, so that a write never puts another entry at risk. Writes finish in order. */
export class OutboxStorage {
  private readonly queue = new SerialQueue();

  constructor(private readonly files: FileStore) {}

  async readEntries(): Promise<OutboxEntry[]> {
    const fileNames = await this.files.listFileNames(OUTBOX_DIRECTORY);
    const sequences = [...new Set(fileNames.map((name) => Number.parseInt(name, 10)))];
    const entries = await Promise.all(sequences.map((sequence) => this.getFile(sequence).read()));
    return entries.filter((entry) => entry !== null).sort((a, b) => a.sequence - b.sequence);
  }

  writeEntry(entry: OutboxEntry): Promise<void> {
    return this.queue.runTask(() => this.getFile(entry.sequence).write(entry));
  }

  deleteEntry(entry: OutboxEntry): Promise<void> {
    return this.queue.runTask(() => this.getFile(entry.sequence).delete());
  }

  private getFile(sequence: number): JsonFile<OutboxEntry> {
    return new JsonFile(this.files, `${OUTBOX_DIRECTORY}/${sequence}.json`, outboxEntrySchema);
  }
}
