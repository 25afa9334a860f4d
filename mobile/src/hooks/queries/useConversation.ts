import { chatEndpoints, getReadSequence, type Conversation } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getAvailableData } from '@/api/getAvailableData';
import { isTransientError } from '@/api/RequestError';
import { useAccountRuntime } from '@/hooks/useAccount';
import { sendMessageOperation, type OutgoingMessage } from '@/lib/chat/chatOperations';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

const MAX_READ_RETRY_COUNT = 5;

/** `conversation` is undefined once the server says that the thread is gone, despite a stored copy. */
export function useConversation(threadId: string): {
  conversation: Conversation | undefined;
  query: UseQueryResult;
} {
  const { chat } = useAccountRuntime();
  const query = useQuery(chat.getConversationOptions(threadId));
  useEffect(() => () => chat.closeConversation(threadId), [chat, threadId]);
  return { conversation: getAvailableData(query), query };
}

export function useOlderMessagesMutation(threadId: string): UseMutationResult<void, Error, void> {
  const { chat } = useAccountRuntime();
  return useMutation({ mutationFn: () => chat.loadOlderMessages(threadId) });
}

export function useUnsentMessages(threadId: string): OutboxEntry<OutgoingMessage>[] {
  return useStore(
    useAccountRuntime().outbox.store,
    useShallow(({ entries }) =>
      selectEntries(entries, sendMessageOperation).filter(
        ({ resourceId }) => resourceId === threadId,
      ),
    ),
  );
}

/** Returns a function that resolves once the message is stored in the outbox. */
export function useEnqueueMessage(): (
  content: Omit<OutgoingMessage, 'id' | 'writtenAt'>,
) => Promise<void> {
  const { outbox, services } = useAccountRuntime();
  return (content) =>
    outbox.enqueue(sendMessageOperation, content.threadId, {
      ...content,
      id: randomUUID(),
      writtenAt: new Date(services.clock.now()).toISOString(),
    });
}

/** Marks the messages as read while the screen is focused and the app is in the foreground. */
export function useMarkRead(
  { thread, messages, readReceipts }: Conversation,
  isFocused: boolean,
): void {
  const { api, chat, services, accountId } = useAccountRuntime();
  const isActive = useStore(services.status, (status) => status.isForeground && status.isOnline);
  const threadId = thread.id;
  const { mutate: markRead } = useMutation({
    async mutationFn(sequence: number) {
      await api.call(chatEndpoints.markRead, { params: { threadId }, body: { sequence } });
      chat.applyEvent({ type: 'read', threadId, userId: accountId, sequence });
    },
    retry: (failureCount, error) => failureCount < MAX_READ_RETRY_COUNT && isTransientError(error),
  });

  const receivedSequence = messages.find(({ senderId }) => senderId !== accountId)?.sequence ?? 0;
  const isDue =
    isFocused && isActive && receivedSequence > getReadSequence(readReceipts, accountId);
  useEffect(() => {
    if (isDue) markRead(receivedSequence);
  }, [isDue, markRead, receivedSequence]);
}
