import {
  appendOlderMessages,
  applyConversationEvent,
  applyThreadSync,
  chatEndpoints,
  hasRevisionGap,
  type Conversation,
  type ConversationEvent,
} from '@kelok/core';
import {
  matchQuery,
  type QueryClient,
  type QueryFilters,
  type UseQueryOptions,
} from '@tanstack/react-query';

import type { ApiClient } from '@/api/ApiClient';
import { isTransientError } from '@/api/RequestError';
import { listingQueryKeys } from '@/lib/market/listingQueryKeys';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';

import { chatQueryKeys } from './chatQueryKeys';
import { refetchActiveQueries } from './refetchActiveQueries';
import { applyEventToThreadList } from './threadListCache';

const CONVERSATION_EVENT_TYPES = [
  'message',
  'offer',
  'offer_state',
  'message_removed',
  'read',
] as const;
/** Finds a message whose server process died between its commit and its event. */
const POLL_INTERVAL_MS = 60_000;
/** After a failed sync, and on a network that carries requests but no socket. */
const DEGRADED_POLL_INTERVAL_MS = 5000;

interface ChatContext {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  realtime: RealtimeClient;
}

/** Keeps the cached threads and conversations equal to the server's, from events and by catching up. */
export class ChatSync {
  /** Open threads that have been loaded in full, and since then need only the changes. */
  private readonly loadedThreadIds = new Set<string>();
  private readonly eventBuffers = new Set<ConversationEvent[]>();

  constructor(private readonly context: ChatContext) {
    const { realtime } = context;
    for (const type of CONVERSATION_EVENT_TYPES)
      realtime.subscribe(type, (event) => this.applyEvent(event));
    realtime.subscribe('thread_changed', ({ threadId }) => this.handleThreadChange(threadId));
    realtime.subscribe('visibility_changed', () => this.handleVisibilityChange());
    realtime.subscribe('ready', () => this.catchUp());
  }

  getConversationOptions(threadId: string): UseQueryOptions<Conversation> {
    const { realtime } = this.context;
    return {
      queryKey: chatQueryKeys.conversation(threadId),
      queryFn: () => this.fetchConversation(threadId),
      staleTime: 0,
      // It compares by index, so one new message would give every other message a new identity.
      structuralSharing: false,
      refetchInterval: ({ state }) => {
        if (state.error) return isTransientError(state.error) && DEGRADED_POLL_INTERVAL_MS;
        // An event clears `error`, but not the reason for which the last fetch failed.
        const isHealthy = realtime.store.getState().isConnected && !state.fetchFailureReason;
        return isHealthy ? POLL_INTERVAL_MS : DEGRADED_POLL_INTERVAL_MS;
      },
    };
  }

  /** The next opening loads the thread in full, which renews photo URLs and applies new blocks. */
  closeConversation(threadId: string): void {
    this.loadedThreadIds.delete(threadId);
  }

  async loadOlderMessages(threadId: string): Promise<void> {
    const cursor = this.getConversation(threadId)?.nextCursor;
    if (!cursor) return;
    const [page, events] = await this.bufferEvents(
      threadId,
      this.context.api.call(chatEndpoints.listMessages, {
        params: { threadId },
        query: { cursor },
      }),
    );
    const stored = this.getConversation(threadId);
    if (stored?.nextCursor !== cursor) return;
    // The page may predate an answered offer or a removal, whose event found no message to change.
    if (events.some(({ type }) => type === 'offer_state' || type === 'message_removed')) {
      return this.loadOlderMessages(threadId);
    }
    this.setConversation(threadId, appendOlderMessages(stored, page));
  }

  /** Takes events from the socket, and the replies to this phone's own writes. */
  applyEvent(event: ConversationEvent): void {
    const { queryClient, accountId } = this.context;
    const { threadId } = event;
    for (const buffer of this.eventBuffers) buffer.push(event);
    applyEventToThreadList(queryClient, event, accountId);

    const stored = this.getConversation(threadId);
    if (!stored) return;
    this.setConversation(threadId, applyConversationEvent(stored, event));
    if (hasRevisionGap(stored, event))
      refetchActiveQueries(queryClient, chatQueryKeys.conversation(threadId));
  }

  handleThreadChange(threadId: string): void {
    const { queryClient } = this.context;
    this.catchUp(threadId);
    // A seller gets one event for each buyer, and the default refetch would send a request for each.
    void queryClient.invalidateQueries({ queryKey: listingQueryKeys.all, refetchType: 'none' });
    refetchActiveQueries(queryClient, listingQueryKeys.all);
  }

  /** Fetches the list, the badge and the changes of `threadId`, or of every open thread. */
  catchUp(threadId?: string): void {
    const { threads, unreadCount, conversations, conversation } = chatQueryKeys;
    for (const queryKey of [
      threads,
      unreadCount,
      threadId ? conversation(threadId) : conversations,
    ]) {
      refetchActiveQueries(this.context.queryClient, queryKey);
    }
  }

  getConversation(threadId: string): Conversation | undefined {
    return this.context.queryClient.getQueryData(chatQueryKeys.conversation(threadId));
  }

  setConversation(threadId: string, conversation: Conversation): void {
    this.context.queryClient.setQueryData(chatQueryKeys.conversation(threadId), conversation);
  }

  /** A block changes what every feature shows, and no revision records it. */
  private handleVisibilityChange(): void {
    this.loadedThreadIds.clear();
    void this.reloadQueries({});
  }

  private async reloadQueries(filters: QueryFilters): Promise<void> {
    const { queryClient } = this.context;
    // Invalidation alone joins a query's first request, whose reply may predate the change.
    await queryClient.cancelQueries({ ...filters, type: 'active' });
    await queryClient.invalidateQueries(filters);
  }

  private async fetchConversation(threadId: string): Promise<Conversation> {
    const { api, queryClient } = this.context;
    const state = queryClient.getQueryState<Conversation>(chatQueryKeys.conversation(threadId));
    // Another feature invalidates the query when visibility changes, which no revision records.
    // React Query sets the same flag after a failed fetch, which must not drop the loaded pages.
    const isOutdated = state?.isInvalidated && state.status !== 'error';
    const canCatchUp = this.loadedThreadIds.has(threadId) && !isOutdated;
    if (!canCatchUp) this.loadedThreadIds.delete(threadId);
    const query = { afterRevision: canCatchUp ? state?.data?.revision : undefined };
    const [sync, events] = await this.bufferEvents(
      threadId,
      api.call(chatEndpoints.syncThread, { params: { threadId }, query }),
    );
    this.loadedThreadIds.add(threadId);
    // The peer's block can predate the socket, in which case no `visibility_changed` reported it.
    if (sync.sendRestriction === 'unavailable' && state?.data?.sendRestriction !== 'unavailable') {
      const conversations = { queryKey: chatQueryKeys.conversations };
      void this.reloadQueries({ predicate: (other) => !matchQuery(conversations, other) });
    }
    return events.reduce(
      applyConversationEvent,
      applyThreadSync(this.getConversation(threadId), sync),
    );
  }

  /** Returns the reply with the events that arrived while it was awaited, which it may not include. */
  private async bufferEvents<Reply>(
    threadId: string,
    request: Promise<Reply>,
  ): Promise<[Reply, ConversationEvent[]]> {
    const buffer: ConversationEvent[] = [];
    this.eventBuffers.add(buffer);
    const reply = await request.finally(() => this.eventBuffers.delete(buffer));
    return [reply, buffer.filter((event) => event.threadId === threadId)];
  }
}
