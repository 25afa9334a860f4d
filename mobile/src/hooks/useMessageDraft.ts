import {
  EMPTY_MESSAGE_DRAFT,
  getMessageDraftName,
  messageDraftSchema,
  readMessageDraft,
  updateMessageDraft,
  type MessageDraft,
} from '@/lib/chat/messageDraft';

import { useEnqueueMessage } from './queries/useConversation';
import { useAccountRuntime } from './useAccount';
import { useDraft } from './useDraft';
import { useErrorToast } from './useErrorText';

export function useMessageDraft(threadId: string): MessageDraft {
  const [draft] = useDraft(getMessageDraftName(threadId), messageDraftSchema);
  return draft ?? EMPTY_MESSAGE_DRAFT;
}

/** Returns a function that queues one message for each photo, with the text on the last. */
export function useSendDraft(threadId: string): () => void {
  const { drafts } = useAccountRuntime();
  const enqueueMessage = useEnqueueMessage();
  const showError = useErrorToast();

  /** What cannot be stored returns to the composer, before anything typed since. */
  async function enqueueDraft({ body, photos }: MessageDraft): Promise<void> {
    const [photo, ...laterPhotos] = photos;
    try {
      await enqueueMessage({ threadId, photo, body: laterPhotos.length > 0 ? '' : body.trim() });
    } catch (error) {
      updateMessageDraft(drafts, threadId, {
        photos,
        body: body + readMessageDraft(drafts, threadId).body,
      });
      return showError(error);
    }
    if (laterPhotos.length > 0) await enqueueDraft({ body, photos: laterPhotos });
  }

  return () => {
    const draft = readMessageDraft(drafts, threadId);
    if (draft.body.trim() === '' && draft.photos.length === 0) return;
    updateMessageDraft(drafts, threadId, EMPTY_MESSAGE_DRAFT);
    void enqueueDraft(draft);
  };
}
