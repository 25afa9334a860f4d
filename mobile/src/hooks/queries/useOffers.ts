import { chatEndpoints, type Message, type OfferAnswer, type OfferTerms } from '@kelok/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { answerOfferOperation, releaseReservationOperation } from '@/lib/chat/chatOperations';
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

export function useAnswerOfferMutation({
  id: messageId,
  threadId,
}: Message): UseMutationResult<void, Error, OfferAnswer> {
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: (state) =>
      outbox.enqueue(answerOfferOperation, messageId, { threadId, messageId, state }),
    onError: (error) => showError(error),
  });
}

/** Queues the release, with the listing as its outbox resource. */
export function useReleaseReservationMutation(
  listingId: string,
): UseMutationResult<void, Error, void> {
  const { outbox } = useAccountRuntime();
  const showError = useErrorToast();
  return useMutation({
    mutationFn: () => outbox.enqueue(releaseReservationOperation, listingId, { listingId }),
    onError: (error) => showError(error),
  });
}
