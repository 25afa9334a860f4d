import { z } from 'zod';

import { localPhotoSchema } from '@/lib/media/photo';
import type { DraftStore } from '@/storage/DraftStore';

export const messageDraftSchema = z.object({ body: z.string(), photos: z.array(localPhotoSchema) });
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const EMPTY_MESSAGE_DRAFT: MessageDraft = { body: '', photos: [] };

export function getMessageDraftName(threadId: string): string {
  return `message/${threadId}`;
}

export function readMessageDraft(drafts: DraftStore, threadId: string): MessageDraft {
  const storedDraft = drafts.store.getState()[getMessageDraftName(threadId)];
  return messageDraftSchema.safeParse(storedDraft).data ?? EMPTY_MESSAGE_DRAFT;
}

export function updateMessageDraft(
  drafts: DraftStore,
  threadId: string,
  changes: Partial<MessageDraft>,
): void {
  const draft = { ...readMessageDraft(drafts, threadId), ...changes };
  const isEmpty = draft.body === '' && draft.photos.length === 0;
  drafts.setDraft(getMessageDraftName(threadId), isEmpty ? undefined : draft);
}
