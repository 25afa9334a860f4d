import type { ReactElement } from 'react';

import type { ListTab } from '@/components/ui/ListTab';
import type { PostListState } from '@/hooks/queries/usePostLists';

import { PostCard } from './PostCard';
import { POST_GRID_COLUMN_COUNT, PostGridRow, PostGridSkeleton } from './PostGridRow';
import { PostSkeleton } from './PostSkeleton';

export function createPostListTab(
  { posts, query }: PostListState,
  emptyState: ReactElement,
): ListTab {
  const rows = posts.map((post) => ({ id: post.id, element: <PostCard post={post} /> }));
  return { query, rows, skeleton: <PostSkeleton />, emptyState };
}

export function createPostGridTab(
  { posts, query }: PostListState,
  emptyState: ReactElement,
): ListTab {
  const rows = posts.flatMap((post, index) => {
    if (index % POST_GRID_COLUMN_COUNT !== 0) return [];
    const rowPosts = posts.slice(index, index + POST_GRID_COLUMN_COUNT);
    return { id: `grid:${post.id}`, element: <PostGridRow posts={rowPosts} /> };
  });
  return { query, rows, skeleton: <PostGridSkeleton />, emptyState };
}
