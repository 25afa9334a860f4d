import type { LikeState } from '@kelok/core';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../http/RateLimiter';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { lockVisiblePost } from './postQueries';
import { filterPostViewers } from './postVisibility';

const LIKE_LIMIT: RateLimit = { name: 'like', maxCount: 1000, windowS: 3600 };

export async function setPostLiked(
  context: ServerContext,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<LikeState> {
  await context.rateLimiter.consume(LIKE_LIMIT, userId);
  return context.db.transaction(async (transaction) => {
    const { authorId } = await lockVisiblePost(transaction, userId, postId);
    const event = { type: 'like', actorId: userId, refId: postId } as const;
    if (isLiked) {
      await transaction('likes').insert({ postId, userId }).onConflict().ignore();
      const recipientIds = await filterPostViewers(transaction, postId, [authorId]);
      await notifyRiders(context, transaction, { ...event, recipientIds });
    } else {
      await transaction('likes').where({ postId, userId }).delete();
      await withdrawNotifications(context, transaction, { ...event, sourceId: postId });
    }
    const { likeCount } = await transaction('posts')
      .where({ id: postId })
      .first<{ likeCount: number }>('likeCount');
    return { likeCount, isLiked };
  });
}
