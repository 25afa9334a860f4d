import { chatEndpoints, type OfferTerms } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { listCachedThreads } from '@/lib/chat/threadListCache';

import { useEnqueueMessage } from './useConversation';

/** Resolves to the id of the thread with the listing's seller, after queueing the offer if given. */
export function useOpenListingThreadMutation(
  listingId: string,
): UseMutationResult<string, Error, OfferTerms | null> {
  const { api, queryClient } = useAccountRuntime();
  const enqueueMessage = useEnqueueMessage();
  return useMutation({
    async mutationFn(offer) {
      const threadId =
        listCachedThreads(queryClient).find(({ listing }) => listing?.id === listingId)?.id ??
        (await api.call(chatEndpoints.openListingThread, { params: { listingId } })).threadId;
      if (offer) await enqueueMessage({ threadId, body: '', offer });
      return threadId;
    },
  });
}
