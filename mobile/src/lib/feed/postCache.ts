import type { AuthoredText, Post } from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { prependCachedItem, removeCachedItem, updateCachedPages } from '@/api/pagedQueries';
import { groupQueryKeys } from '@/lib/groups/groupQueryKeys';

import { feedQueryKeys } from './feedQueryKeys';

// Results are written to the cache directly, so that they stay on screen if the signal drops again.

export function addCachedPost(queryClient: QueryClient, post: Post): void {
  const queryKeys = [feedQueryKeys.home, feedQueryKeys.byRider(post.author.id)];
  if (post.group) queryKeys.push(groupQueryKeys.posts(post.group.id, 'all'));
  for (const queryKey of queryKeys) prependCachedItem(queryClient, queryKey, post);
  queryClient.setQueryData(feedQueryKeys.post(post.id), post);
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  getChanges: (post: Post) => Partial<Post>,
): void {
  const updatePost = (post: Post): Post =>
    post.id === postId ? { ...post, ...getChanges(post) } : post;
  updateCachedPages<Post>(queryClient, feedQueryKeys.lists, (posts) => posts.map(updatePost));
  queryClient.setQueryData<Post>(feedQueryKeys.post(postId), (post) => post && updatePost(post));
}

export function removeCachedPost(queryClient: QueryClient, postId: string): void {
  removeCachedItem(queryClient, feedQueryKeys.lists, postId);
  void queryClient.resetQueries({ queryKey: feedQueryKeys.post(postId) });
}

export function removeCachedAuthor(queryClient: QueryClient, userId: string): void {
  for (const queryKey of [feedQueryKeys.lists, feedQueryKeys.commentLists]) {
    updateCachedPages<AuthoredText>(queryClient, queryKey, (items) =>
      items.filter(({ author }) => author.id !== userId),
    );
  }
}

export function refreshFeedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: feedQueryKeys.all });
}
