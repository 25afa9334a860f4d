import { idSchema, recordingEventSchema } from '@kelok/core';
import { z } from 'zod';

import type { FileStore } from '@/device/FileStore';

import { StorageError } from './AccountFileStore';
import { parseCompleteJson } from './JsonFile';

const JOURNAL_PATH = 'recording.jsonl';

const journalEntrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('start'), version: z.literal(1), rideId: idSchema, t: z.number() }),
  z.object({ type: z.literal('stop'), t: z.number() }),
  z.object({ type: z.literal('group_ride'), groupRideId: idSchema, t: z.number() }),
  ...recordingEventSchema.options,
]);
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** Where the raw points of a saved ride stay. */
export function getRidePointsPath(rideId: string): string {
  return `rides/${rideId}.jsonl`;
}

/** The append-only log of the ride in progress, one JSON entry per line. */
export class RecordingJournal {
  private unwrittenText = '';

  constructor(private readonly files: FileStore) {}

  /** Returns false when the storage is full; the entries are then kept for the next append. */
  async appendEntries(entries: readonly JournalEntry[]): Promise<boolean> {
    // The line break comes first, so that an entry never joins a line that a kill left unfinished.
    this.unwrittenText += entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');
    try {
      await this.files.appendText(JOURNAL_PATH, this.unwrittenText);
    } catch (error) {
      if (error instanceof StorageError) return false;
      throw error;
    }
    this.unwrittenText = '';
    return true;
  }

  async readEntries(): Promise<JournalEntry[]> {
    const text = ((await this.files.readText(JOURNAL_PATH)) ?? '') + this.unwrittenText;
    // A failed append can write some of its lines, which the next append then repeats.
    const lines = new Set(text.split('\n'));
    return [...lines].flatMap(
      (line) => journalEntrySchema.safeParse(parseCompleteJson(line)).data ?? [],
    );
  }

  /** Moves away a journal that could not be read at launch, so that a new ride does not extend it. */
  async archiveUnreadable(nowMs: number): Promise<void> {
    if ((await this.files.getByteCount(JOURNAL_PATH)) === 0) return;
    await this.files.moveFile(JOURNAL_PATH, getRidePointsPath(`unreadable-${nowMs}`));
  }

  async archive(rideId: string): Promise<void> {
    await this.appendEntries([]);
    await this.files.moveFile(JOURNAL_PATH, getRidePointsPath(rideId));
    this.unwrittenText = '';
  }

  async delete(): Promise<void> {
    await this.files.deleteFile(JOURNAL_PATH);
    this.unwrittenText = '';
  }
}
