import { chatEndpoints, type Thread } from '@kelok/core';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { sendMessageOperation, setMutedOperation } from '@/lib/chat/chatOperations';
import { chatQueryKeys } from '@/lib/chat/chatQueryKeys';
import { listCachedThreads } from '@/lib/chat/threadListCache';
import { indexById } from '@/lib/indexById';
import { selectEntries } from '@/lib/outbox/outboxEntry';

/** Events update cached threads in place. One with only unsent messages has no time, and leads. */
function sortThreads(threads: readonly Thread[]): Thread[] {
  const getTimeMs = ({ lastMessageAt }: Thread): number =>
    lastMessageAt ? Date.parse(lastMessageAt) : Number.MAX_SAFE_INTEGER;
  const threadsById = indexById(threads);
  return [...threadsById.values()].sort((a, b) => getTimeMs(b) - getTimeMs(a));
}

/** `threads` includes a new thread whose first message is still in the outbox. */
export function useThreadList(): { threads: Thread[]; query: UseInfiniteQueryResult } {
  const { api, chat } = useAccountRuntime();
  const query = usePagedQuery({
    queryKey: chatQueryKeys.threads,
    queryFn: ({ pageParam }) =>
      api.call(chatEndpoints.listThreads, { query: { cursor: pageParam } }),
    staleTime: 0,
  });
  const unsentThreads = selectEntries(useOutboxEntries(), sendMessageOperation).flatMap(
    ({ payload }) => chat.getConversation(payload.threadId)?.thread ?? [],
  );
  return { threads: sortThreads([...unsentThreads, ...(query.data ?? [])]), query };
}

export function useUnreadThreadCount(): number {
  const { api } = useAccountRuntime();
  const { data } = useQuery({
    queryKey: chatQueryKeys.unreadCount,
    queryFn: () => api.call(chatEndpoints.countUnreadThreads, {}),
    staleTime: 0,
  });
  return data?.threadCount ?? 0;
}

/** Needs no signal when the thread is in the stored list. */
export function useDirectThreadQuery(userId: string): UseQueryResult<{ threadId: string }> {
  const { api, queryClient } = useAccountRuntime();
  return useQuery({
    queryKey: chatQueryKeys.directThread(userId),
    queryFn: () => api.call(chatEndpoints.openDirectThread, { params: { userId } }),
    initialData: () => {
      const thread = listCachedThreads(queryClient).find(
        ({ kind, peer }) => kind === 'direct' && peer?.id === userId,
      );
      return thread && { threadId: thread.id };
    },
    staleTime: Infinity,
  });
}

/** Includes a change that is still in the outbox. */
export function useIsMuted(thread: Thread): boolean {
  const pendingValue = useStore(
    useAccountRuntime().outbox.store,
    ({ entries }) =>
      selectEntries(entries, setMutedOperation)
        .filter(({ payload }) => payload.threadId === thread.id)
        .at(-1)?.payload.isMuted,
  );
  return pendingValue ?? thread.isMuted;
}
