import type { PostComment } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { insertOnce } from '../../db/insertOnce';
import { createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertNotRemovedFromPostGroup } from '../groups/groupAccess';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { findComments } from './commentQueries';
import { replaceMentions } from './mentionService';
import { lockVisiblePost } from './postQueries';
import { filterPostViewers } from './postVisibility';

const COMMENT_LIMIT: RateLimit = { name: 'comment', maxCount: 240, windowS: 3600 };

interface StoredComment {
  id: string;
  postId: string;
  authorId: string;
  text: string;
  hidden: boolean;
}

async function getComment(
  context: ServerContext,
  viewerId: string,
  commentId: string,
): Promise<PostComment> {
  const [comment] = await findComments(context, viewerId, [commentId]);
  if (!comment) throw createNotFoundError('comment', commentId);
  return comment;
}

async function notifyAboutComment(
  context: ServerContext,
  transaction: Knex.Transaction,
  comment: StoredComment,
  postAuthorId: string,
): Promise<void> {
  const source = { actorId: comment.authorId, refId: comment.postId, sourceId: comment.id };
  await withdrawNotifications(context, transaction, { ...source, type: 'comment' });
  await replaceMentions(context, transaction, { ...comment, commentId: comment.id });

  const isAuthorMentioned = await hasRows(
    transaction('notifications').where({
      ...source,
      type: 'mention',
      userId: postAuthorId,
      withdrawn: false,
    }),
  );
  if (comment.hidden || isAuthorMentioned) return;
  await notifyRiders(context, transaction, {
    ...source,
    type: 'comment',
    recipientIds: await filterPostViewers(transaction, comment.postId, [postAuthorId]),
    detail: comment.text,
  });
}

export async function publishComment(
  context: ServerContext,
  authorId: string,
  fields: Pick<StoredComment, 'id' | 'postId' | 'text'>,
): Promise<PostComment> {
  await context.rateLimiter.consume(COMMENT_LIMIT, authorId);
  const comment = { ...fields, authorId, hidden: false, createdAt: context.clock.now() };
  await context.db.transaction(async (transaction) => {
    const post = await lockVisiblePost(transaction, authorId, comment.postId);
    await assertNotRemovedFromPostGroup(transaction, authorId, comment.postId);
    const isNew = await insertOnce(transaction, 'comments', comment, 'authorId');
    if (isNew) await notifyAboutComment(context, transaction, comment, post.authorId);
  });
  return getComment(context, authorId, comment.id);
}

export async function updateComment(
  context: ServerContext,
  authorId: string,
  commentId: string,
  text: string,
): Promise<PostComment> {
  await context.rateLimiter.consume(COMMENT_LIMIT, authorId);
  await context.db.transaction(async (transaction) => {
    const comment = await transaction<StoredComment>('comments')
      .where({ id: commentId, authorId })
      .first();
    if (!comment) throw createNotFoundError('comment', commentId);
    // The post is locked before the comment, in the same order as by a deletion of the post.
    const post = await lockVisiblePost(transaction, authorId, comment.postId);
    await assertNotRemovedFromPostGroup(transaction, authorId, comment.postId);
    const updatedCount = await transaction('comments')
      .where({ id: commentId })
      .update({ text, isEdited: transaction.raw('"isEdited" or text <> ?', [text]) });
    if (updatedCount === 0) throw createNotFoundError('comment', commentId);
    await notifyAboutComment(context, transaction, { ...comment, text }, post.authorId);
  });
  return getComment(context, authorId, commentId);
}

export async function deleteComment(
  context: ServerContext,
  authorId: string,
  commentId: string,
): Promise<void> {
  await context.db.transaction(async (transaction) => {
    const [comment] = await transaction('comments')
      .where({ id: commentId, authorId })
      .delete()
      .returning<StoredComment[]>('*');
    if (!comment) return;
    await withdrawNotifications(context, transaction, {
      refId: comment.postId,
      sourceId: commentId,
    });
  });
}
