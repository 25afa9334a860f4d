import { postEndpoints, type LikeState, type Page, type Post } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { getAvailableData } from '@/api/getAvailableData';
import { flattenPages } from '@/api/pagedQueries';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import { feedQueryKeys } from '@/lib/feed/feedQueryKeys';
import {
  applyPendingPostChanges,
  listPendingPosts,
  type ListedPost,
} from '@/lib/feed/pendingContent';
import type { PostDraft } from '@/lib/feed/postDraft';
import {
  createPostOperation,
  deletePostOperation,
  setLikedOperation,
  updatePostOperation,
} from '@/lib/feed/postOperations';
import { selectEntries } from '@/lib/outbox/outboxEntry';

function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Post>>>({ queryKey: feedQueryKeys.lists })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === postId);
}

export function usePost(postId: string): { post: ListedPost | undefined; query: UseQueryResult } {
  const { api, queryClient } = useAccountRuntime();
  const entries = useOutboxEntries();
  const author = useOwnRiderSummary();
  const pendingPost = listPendingPosts(entries, author).find(({ id }) => id === postId);
  const query = useQuery({
    queryKey: feedQueryKeys.post(postId),
    queryFn: () => api.call(postEndpoints.get, { params: { postId } }),
    enabled: !pendingPost,
    // The list's copy opens at once, also offline.
    initialData: () => findListedPost(queryClient, postId),
    staleTime: 0,
  });
  const post = pendingPost ?? getAvailableData(query);
  return { post: post && applyPendingPostChanges([post], entries)[0], query };
}

export function useCreatePostMutation(): UseMutationResult<void, Error, PostDraft> {
  const { outbox, services } = useAccountRuntime();
  return useMutation({
    mutationFn(draft) {
      const postId = randomUUID();
      const createdAt = new Date(services.clock.now()).toISOString();
      return outbox.enqueue(createPostOperation, postId, { postId, draft, createdAt });
    },
  });
}

export function useUpdatePostMutation(postId: string): UseMutationResult<void, Error, PostDraft> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn(draft) {
      await outbox.enqueue(updatePostOperation, postId, { postId, draft });
      // A refused write would hold up the edit, so it is sent again with the corrected content.
      const entries = outbox.listEntries(postId);
      const refusedEntry = [
        ...selectEntries(entries, createPostOperation),
        ...selectEntries(entries, updatePostOperation),
      ].find(({ failure }) => failure);
      if (!refusedEntry) return;
      await outbox.retryEntry({ ...refusedEntry, payload: { ...refusedEntry.payload, draft } });
    },
  });
}

/** The id is the variable, because a list can recycle the row while its confirmation is open. */
export function useDeletePostMutation(): UseMutationResult<void, Error, string> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn(postId) {
      // Also for a post that was waiting to be sent: only the server's reply may have been lost.
      await outbox.enqueueReplacement(deletePostOperation, postId, { postId });
    },
  });
}

/** Includes a like that is still in the outbox. Another post's like causes no render. */
export function useLike(post: Post): LikeState & { toggleLike: () => Promise<void> } {
  const { outbox } = useAccountRuntime();
  const resourceId = `like:${post.id}`;
  const pendingValue = useStore(outbox.store, ({ entries }) => {
    const likes = selectEntries(entries, setLikedOperation).filter(
      (entry) => entry.resourceId === resourceId,
    );
    return likes.some(({ failure }) => failure) ? undefined : likes.at(-1)?.payload.isLiked;
  });
  const isLiked = pendingValue ?? post.isLiked;

  async function toggleLike(): Promise<void> {
    // Only the last value matters.
    const supersededEntries = outbox.listEntries(resourceId);
    await outbox.enqueue(setLikedOperation, resourceId, { postId: post.id, isLiked: !isLiked });
    await Promise.all(supersededEntries.map((entry) => outbox.discardEntry(entry)));
    outbox.sendDueEntries();
  }

  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike,
  };
}
