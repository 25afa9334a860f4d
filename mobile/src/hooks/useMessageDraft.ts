import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { EMPTY_DRAFT, type MessageDraft } from '@/lib/chat/MessageDrafts';

import { useEnqueueMessage } from './queries/useConversation';
import { useAccountRuntime } from './useAccount';
import { useErrorToast } from './useErrorText';

export function useMessageDraft(threadId: string): MessageDraft {
  const { messageDrafts } = useAccountRuntime();
  return useStore(messageDrafts.store, (state) => state.draftsByThreadId[threadId] ?? EMPTY_DRAFT);
}

/** Returns a function that queues one message for each photo, with the text on the last. */
export function useSendDraft(threadId: string): () => void {
  const { messageDrafts } = useAccountRuntime();
  const enqueueMessage = useEnqueueMessage();
  const showError = useErrorToast();
  const { mutate } = useMutation({
    // Mutations of one scope run in turn, which keeps quick successive messages in order.
    scope: { id: threadId },
    mutationFn: ({ body, photos }: MessageDraft) =>
      enqueueMessage({ threadId, body, photo: photos[0] }),
    onError(error, unsent) {
      const { body, photos } = messageDrafts.getDraft(threadId);
      messageDrafts.updateDraft(threadId, {
        body: unsent.body + body,
        photos: [...photos, ...unsent.photos],
      });
      showError(error);
    },
  });

  return () => {
    const { body, photos } = messageDrafts.getDraft(threadId);
    if (body.trim() === '' && photos.length === 0) return;
    messageDrafts.updateDraft(threadId, EMPTY_DRAFT);
    for (const photo of photos.slice(0, -1)) mutate({ body: '', photos: [photo] });
    mutate({ body: body.trim(), photos: photos.slice(-1) });
  };
}
