import { chatEndpoints, offerEndpoints, type OfferAnswer, type OfferTerms } from '@kelok/core';

import { isTransientError } from '@/api/RequestError';
import { listingQueryKeys } from '@/lib/market/listingQueryKeys';
import type { LocalPhoto } from '@/lib/media/photo';
import { discardPhotos, sendWithPhotos } from '@/lib/media/sendWithPhotos';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import type { ChatSync } from './ChatSync';
import { updateCachedThread } from './threadListCache';

export interface OutgoingMessage {
  id: string;
  threadId: string;
  body: string;
  photo?: LocalPhoto;
  offer?: OfferTerms;
  /** By the phone's clock; it dates the message until the server has it. */
  writtenAt: string;
}

/** A refusal means that the thread on screen is outdated, as after a block or a sale. */
function createRefusalHandler(chat: ChatSync, threadId: string): (error: unknown) => never {
  return (error) => {
    if (!isTransientError(error)) chat.catchUp(threadId);
    throw error;
  };
}

/** The resource is the thread, so that its messages arrive in the order written. */
export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  type: 'chat.sendMessage',
  async send({ id, threadId, body, photo, offer }, context) {
    const { api, chat } = context;
    await sendWithPhotos(context, photo ? [photo] : [], async ([photoId]) => {
      const message = await api
        .call(chatEndpoints.sendMessage, {
          params: { threadId },
          body: { id, body, photoId, offer },
        })
        .catch(createRefusalHandler(chat, threadId));
      chat.applyEvent({ type: 'message', threadId, message });
    });
  },
  discard: ({ photo }, context) => discardPhotos(context, photo ? [photo] : []),
};

export const answerOfferOperation: OutboxOperation<{
  threadId: string;
  messageId: string;
  state: OfferAnswer;
}> = {
  type: 'chat.answerOffer',
  async send({ threadId, messageId, state }, { api, chat }) {
    const message = await api
      .call(offerEndpoints.answer, { params: { messageId }, body: { state } })
      .catch(createRefusalHandler(chat, threadId));
    chat.applyEvent({ type: 'offer_state', threadId, message });
    chat.handleThreadChange(threadId);
  },
};

export const releaseReservationOperation: OutboxOperation<{ listingId: string }> = {
  type: 'chat.releaseReservation',
  async send(params, { api, queryClient }) {
    await api.call(offerEndpoints.releaseReservation, { params });
    await queryClient.invalidateQueries({ queryKey: listingQueryKeys.all });
  },
};

export const setMutedOperation: OutboxOperation<{ threadId: string; isMuted: boolean }> = {
  type: 'chat.setMuted',
  async send({ threadId, isMuted }, { api, chat, queryClient }) {
    await api.call(chatEndpoints.setMuted, { params: { threadId }, body: { isMuted } });
    const stored = chat.getConversation(threadId);
    if (stored)
      chat.setConversation(threadId, { ...stored, thread: { ...stored.thread, isMuted } });
    updateCachedThread(queryClient, threadId, { isMuted });
    chat.catchUp(threadId);
  },
};

export const chatOperations = [
  sendMessageOperation,
  answerOfferOperation,
  releaseReservationOperation,
  setMutedOperation,
];
