import { commentEndpoints } from '@kelok/core';

import { prependCachedItem, removeCachedItem, replaceCachedItem } from '@/api/pagedQueries';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { feedQueryKeys } from './feedQueryKeys';
import { refreshFeedQueries, updateCachedPost } from './postCache';

export interface CommentKey {
  postId: string;
  commentId: string;
}

type CommentPayload = CommentKey & { text: string };

export const createCommentOperation: OutboxOperation<CommentPayload & { createdAt: string }> = {
  type: 'comment.create',
  async send({ postId, commentId, text }, { api, queryClient }) {
    const input = { params: { postId }, body: { id: commentId, text } };
    const comment = await api.call(commentEndpoints.create, input);
    prependCachedItem(queryClient, feedQueryKeys.comments(postId), comment);
    updateCachedPost(queryClient, postId, (post) => ({ commentCount: post.commentCount + 1 }));
    refreshFeedQueries(queryClient);
  },
};

export const updateCommentOperation: OutboxOperation<CommentPayload> = {
  type: 'comment.update',
  async send({ postId, commentId, text }, { api, queryClient }) {
    const input = { params: { commentId }, body: { text } };
    const comment = await api.call(commentEndpoints.update, input);
    replaceCachedItem(queryClient, feedQueryKeys.comments(postId), comment);
    refreshFeedQueries(queryClient);
  },
};

export const deleteCommentOperation: OutboxOperation<CommentKey> = {
  type: 'comment.delete',
  async send({ postId, commentId }, { api, queryClient }) {
    await api.call(commentEndpoints.delete, { params: { commentId } });
    removeCachedItem(queryClient, feedQueryKeys.comments(postId), commentId);
    refreshFeedQueries(queryClient);
  },
};

export const commentOperations: OutboxOperation<CommentKey>[] = [
  createCommentOperation,
  updateCommentOperation,
  deleteCommentOperation,
];
