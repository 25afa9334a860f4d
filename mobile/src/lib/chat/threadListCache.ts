import type { ConversationEvent, Page, Thread } from '@kelok/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { flattenPages, updateCachedPages } from '@/api/pagedQueries';

import { chatQueryKeys } from './chatQueryKeys';
import { refetchActiveQueries } from './refetchActiveQueries';

export function listCachedThreads(queryClient: QueryClient): Thread[] {
  const data = queryClient.getQueryData<InfiniteData<Page<Thread>>>(chatQueryKeys.threads);
  return data ? flattenPages(data) : [];
}

export function updateCachedThread(
  queryClient: QueryClient,
  threadId: string,
  changes: Partial<Thread>,
): void {
  updateCachedPages<Thread>(queryClient, chatQueryKeys.threads, (threads) =>
    threads.map((thread) => (thread.id === threadId ? { ...thread, ...changes } : thread)),
  );
}

/** Returns null when only the server can tell what `event` does to the row. */
function deriveThreadChanges(
  { lastMessage, unreadCount }: Thread,
  event: ConversationEvent,
  accountId: string,
): Partial<Thread> | null {
  if (!lastMessage || event.type === 'message_removed') return null;
  if (event.type === 'read')
    return event.sequence >= lastMessage.sequence ? { unreadCount: 0 } : null;

  const { message } = event;
  if (message.id === lastMessage.id)
    return message.revision > lastMessage.revision ? { lastMessage: message } : {};
  if (message.sequence !== lastMessage.revision + 1) return null;
  return {
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: message.senderId === accountId ? unreadCount : unreadCount + 1,
  };
}

export function applyEventToThreadList(
  queryClient: QueryClient,
  event: ConversationEvent,
  accountId: string,
): void {
  if (event.type === 'read' && event.userId !== accountId) return;

  const thread = listCachedThreads(queryClient).find(({ id }) => id === event.threadId);
  const changes = thread && deriveThreadChanges(thread, event, accountId);
  if (changes) updateCachedThread(queryClient, event.threadId, changes);
  if (!changes || queryClient.isFetching({ queryKey: chatQueryKeys.threads }) > 0) {
    refetchActiveQueries(queryClient, chatQueryKeys.threads);
  }
  const isOwnMessage = 'message' in event && event.message.senderId === accountId;
  if (!isOwnMessage) refetchActiveQueries(queryClient, chatQueryKeys.unreadCount);
}
