import {
  postListEndpoints,
  type MentioningPost,
  type Page,
  type Post,
  type TagSummary,
} from '@kelok/core';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { feedQueryKeys } from '@/lib/feed/feedQueryKeys';
import {
  applyPendingPostChanges,
  listPendingPosts,
  type ListedPost,
} from '@/lib/feed/pendingContent';

/** `posts` includes the writes that are still in the outbox. */
export interface PostListState {
  posts: ListedPost[];
  query: UseInfiniteQueryResult;
}

export function usePostList(
  queryKey: QueryKey,
  fetchPage: (query: { cursor: string | undefined }) => Promise<Page<Post | MentioningPost>>,
  includesPendingPost: (post: ListedPost) => boolean,
): PostListState {
  const entries = useOutboxEntries();
  const author = useOwnRiderSummary();
  const query = usePagedQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
  });
  const pendingPosts = listPendingPosts(entries, author).filter(includesPendingPost);
  const posts = applyPendingPostChanges([...pendingPosts, ...(query.data ?? [])], entries);
  return { posts, query };
}

export function useFeedPosts(): PostListState {
  const { api } = useAccountRuntime();
  return usePostList(
    feedQueryKeys.home,
    (query) => api.call(postListEndpoints.listFeed, { query }),
    () => true,
  );
}

export function useRiderPosts(userId: string): PostListState {
  const { api } = useAccountRuntime();
  return usePostList(
    feedQueryKeys.byRider(userId),
    (query) => api.call(postListEndpoints.listByRider, { params: { userId }, query }),
    ({ author }) => author.id === userId,
  );
}

/** The posts whose text or comments mention the rider. `PostCard` quotes such a comment. */
export function useMentioningPosts(userId: string): PostListState {
  const { api } = useAccountRuntime();
  return usePostList(
    feedQueryKeys.byMention(userId),
    (query) => api.call(postListEndpoints.listByMention, { params: { userId }, query }),
    () => false,
  );
}

export function useTagPosts(tag: string): PostListState {
  const { api } = useAccountRuntime();
  return usePostList(
    feedQueryKeys.byTag(tag),
    (query) => api.call(postListEndpoints.listByTag, { params: { tag }, query }),
    () => false,
  );
}

/** Empty `text` gives the popular tags. The previous results stay while the next ones load. */
export function useTagSearchQuery(text: string): UseQueryResult<TagSummary[]> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: feedQueryKeys.tagSearch(text),
    queryFn: ({ signal }) =>
      api.call(postListEndpoints.searchTags, { query: { text } }, { signal }),
    select: ({ items }) => items,
    placeholderData: keepPreviousData,
    meta: { isTransient: text !== '' },
  });
}
