import { commentEndpoints, type PostComment } from '@kelok/core';
import {
  useMutation,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  commentOperations,
  createCommentOperation,
  deleteCommentOperation,
  updateCommentOperation,
} from '@/lib/feed/commentOperations';
import { feedQueryKeys } from '@/lib/feed/feedQueryKeys';
import { mergePendingComments } from '@/lib/feed/pendingContent';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

/** One outbox resource per post keeps comments in the order in which they were written. */
function getResourceId(postId: string): string {
  return `comments:${postId}`;
}

function selectCommentEntries(entries: readonly OutboxEntry[], commentId: string): OutboxEntry[] {
  return commentOperations
    .flatMap((operation) => selectEntries(entries, operation))
    .filter(({ payload }) => payload.commentId === commentId);
}

/** `comments` is oldest first and includes unsent writes. The next page holds earlier comments. */
export function useComments(postId: string): {
  comments: PostComment[];
  query: UseInfiniteQueryResult;
} {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const author = useOwnRiderSummary();
  const query = usePagedQuery({
    queryKey: feedQueryKeys.comments(postId),
    queryFn: ({ pageParam }) =>
      api.call(commentEndpoints.list, { params: { postId }, query: { cursor: pageParam } }),
    staleTime: 0,
  });
  return { comments: mergePendingComments(query.data ?? [], entries, postId, author), query };
}

/** Returns the comment's oldest unsent write. */
export function useCommentOutboxEntry(commentId: string): OutboxEntry | undefined {
  const { outbox } = useAccountRuntime();
  return useStore(outbox.store, ({ entries }) => selectCommentEntries(entries, commentId)[0]);
}

/** Adds a comment, or replaces the text of `editedCommentId`. */
export function useSaveCommentMutation(
  postId: string,
  editedCommentId: string | undefined,
): UseMutationResult<void, Error, string> {
  const { outbox, services } = useAccountRuntime();
  return useMutation({
    mutationFn(text) {
      const resourceId = getResourceId(postId);
      const payload = { postId, commentId: editedCommentId ?? randomUUID(), text };
      if (editedCommentId) return outbox.enqueue(updateCommentOperation, resourceId, payload);
      const createdAt = new Date(services.clock.now()).toISOString();
      return outbox.enqueue(createCommentOperation, resourceId, { ...payload, createdAt });
    },
  });
}

export function useDeleteCommentMutation(): UseMutationResult<void, Error, PostComment> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn({ id: commentId, postId }) {
      const entries = selectCommentEntries(outbox.store.getState().entries, commentId);
      await Promise.all(entries.map((entry) => outbox.discardEntry(entry)));
      // It must follow a write of this comment that is in flight, but not wait for other comments.
      const resourceId = entries[0]?.resourceId ?? commentId;
      await outbox.enqueue(deleteCommentOperation, resourceId, { postId, commentId });
    },
  });
}
