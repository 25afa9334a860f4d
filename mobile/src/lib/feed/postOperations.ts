import { postEndpoints } from '@kelok/core';

import { hasErrorCode } from '@/api/RequestError';
import { discardPhotos, sendWithPhotos } from '@/lib/media/sendWithPhotos';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { feedQueryKeys } from './feedQueryKeys';
import { addCachedPost, refreshFeedQueries, removeCachedPost, updateCachedPost } from './postCache';
import type { PostDraft } from './postDraft';

export interface PostPayload {
  postId: string;
  draft: PostDraft;
}

export const createPostOperation: OutboxOperation<PostPayload & { createdAt: string }> = {
  type: 'post.create',
  async send({ postId, draft: { photos, text, rideId, group } }, context) {
    const fields = { text, rideId, groupId: group?.id };
    const post = await sendWithPhotos(context, photos, (photoIds) =>
      context.api.call(postEndpoints.create, { body: { ...fields, id: postId, photoIds } }),
    );
    addCachedPost(context.queryClient, post);
    refreshFeedQueries(context.queryClient);
  },
  discard: ({ draft }, context) => discardPhotos(context, draft.photos),
};

/** It has no `discard`, because an earlier write of the post can still need the same photos. */
export const updatePostOperation: OutboxOperation<PostPayload> = {
  type: 'post.update',
  async send({ postId, draft: { photos, text, rideId } }, context) {
    const post = await sendWithPhotos(context, photos, (photoIds) =>
      context.api.call(postEndpoints.update, {
        params: { postId },
        body: { text, rideId, photoIds },
      }),
    );
    updateCachedPost(context.queryClient, postId, () => post);
    refreshFeedQueries(context.queryClient);
  },
};

export const deletePostOperation: OutboxOperation<{ postId: string }> = {
  type: 'post.delete',
  async send({ postId }, { api, queryClient }) {
    await api.call(postEndpoints.delete, { params: { postId } });
    removeCachedPost(queryClient, postId);
    refreshFeedQueries(queryClient);
  },
};

export const setLikedOperation: OutboxOperation<{ postId: string; isLiked: boolean }> = {
  type: 'post.setLiked',
  async send({ postId, isLiked }, { api, queryClient }) {
    try {
      const endpoint = isLiked ? postEndpoints.like : postEndpoints.unlike;
      const likeState = await api.call(endpoint, { params: { postId } });
      updateCachedPost(queryClient, postId, () => likeState);
      // A read that started before the like would overwrite it.
      void queryClient.refetchQueries({ queryKey: feedQueryKeys.all, fetchStatus: 'fetching' });
    } catch (error) {
      // A refused like is not worth a Retry: leaving the outbox rolls it back.
      if (hasErrorCode(error, 'not_found')) removeCachedPost(queryClient, postId);
      else if (!hasErrorCode(error, 'account_suspended')) throw error;
    }
  },
};

export const postOperations = [
  createPostOperation,
  updatePostOperation,
  deletePostOperation,
  setLikedOperation,
];
