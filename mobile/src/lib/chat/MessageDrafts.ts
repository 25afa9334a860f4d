import { z } from 'zod';
import { createStore } from 'zustand';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';
import { localPhotoSchema } from '@/lib/media/photo';
import { JsonFile } from '@/storage/JsonFile';

const draftSchema = z.object({ body: z.string(), photos: z.array(localPhotoSchema) });
export type MessageDraft = z.infer<typeof draftSchema>;

const storedDraftsSchema = z.object({
  version: z.literal(1),
  draftsByThreadId: z.record(z.string(), draftSchema),
});
type StoredDrafts = z.infer<typeof storedDraftsSchema>;

export const EMPTY_DRAFT: MessageDraft = { body: '', photos: [] };

/** What the rider has typed and not sent, by thread. It survives leaving the screen and a restart. */
export class MessageDrafts {
  readonly store = createStore<StoredDrafts>(() => ({ version: 1, draftsByThreadId: {} }));
  private readonly file: JsonFile<StoredDrafts>;
  private isWriting = false;

  constructor(files: FileStore) {
    this.file = new JsonFile(files, 'message-drafts.json', storedDraftsSchema);
  }

  async restore(): Promise<void> {
    const stored = await this.file.read();
    if (stored) this.store.setState(stored);
  }

  getDraft(threadId: string): MessageDraft {
    return this.store.getState().draftsByThreadId[threadId] ?? EMPTY_DRAFT;
  }

  updateDraft(threadId: string, changes: Partial<MessageDraft>): void {
    const entries = Object.entries({
      ...this.store.getState().draftsByThreadId,
      [threadId]: { ...this.getDraft(threadId), ...changes },
    }).filter(([, { body, photos }]) => body !== '' || photos.length > 0);
    this.store.setState({ draftsByThreadId: Object.fromEntries(entries) });
    if (!this.isWriting) void this.writeDrafts();
  }

  /** The keystrokes made during one write share the next. */
  private async writeDrafts(): Promise<void> {
    const drafts = this.store.getState();
    this.isWriting = true;
    await this.file.write(drafts).catch((error: unknown) => logError('cannot store drafts', error));
    this.isWriting = false;
    if (drafts !== this.store.getState()) await this.writeDrafts();
  }
}
