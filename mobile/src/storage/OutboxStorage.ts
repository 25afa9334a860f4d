import { SerialQueue } from '@kelok/core';

import type { FileStore } from '@/device/FileStore';
import { outboxEntrySchema, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import { JsonFile } from './JsonFile';

const OUTBOX_DIRECTORY = 'outbox';

/** One file per entry, so that a write never puts another entry at risk. Writes finish in order. */
export class OutboxStorage {
  private readonly queue = new SerialQueue();

  constructor(private readonly files: FileStore) {}

  /** `lastSequence` also counts unreadable entries, so that no new entry overwrites one. */
  async readEntries(): Promise<{ entries: OutboxEntry[]; lastSequence: number }> {
    const fileNames = await this.files.listFileNames(OUTBOX_DIRECTORY);
    const sequences = [...new Set(fileNames.map((name) => Number.parseInt(name, 10)))]
      .filter(Number.isInteger)
      .sort((a, b) => a - b);
    const entries = await Promise.all(
      sequences.map((sequence) => this.getFile(sequence).tryRead()),
    );
    return {
      entries: entries.filter((entry) => entry !== null),
      lastSequence: sequences.at(-1) ?? 0,
    };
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
