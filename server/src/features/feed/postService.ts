import type { NewPost, Post, PostFields } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertActiveMember, assertNotRemovedFromPostGroup } from '../groups/groupAccess';
import { claimPhotos } from '../media/claimPhotos';
import { withdrawNotifications } from '../notifications/notificationService';
import { replaceMentions } from './mentionService';
import { buildVisiblePostsQuery, serializePosts, type PostRow } from './postQueries';
import { isVisiblePost } from './postVisibility';
import { replacePostTags } from './tagQueries';

const POST_LIMIT: RateLimit = { name: 'post', maxCount: 60, windowS: 3600 };

interface StoredPost {
  id: string;
  authorId: string;
  text: string;
  hidden: boolean;
  createdAt: Date;
}

async function indexPostText(
  context: ServerContext,
  transaction: Knex.Transaction,
  post: StoredPost,
): Promise<void> {
  await replacePostTags(transaction, post);
  await replaceMentions(context, transaction, { ...post, postId: post.id, commentId: null });
}

export async function getPost(
  context: ServerContext,
  viewerId: string,
  postId: string,
): Promise<Post> {
  const rows: PostRow[] = await buildVisiblePostsQuery(context.db, viewerId).where({ id: postId });
  const [post] = await serializePosts(context, viewerId, rows);
  if (!post) throw createNotFoundError('post', postId);
  return post;
}

export async function publishPost(
  context: ServerContext,
  authorId: string,
  { photoIds, ...fields }: NewPost,
): Promise<Post> {
  await context.rateLimiter.consume(POST_LIMIT, authorId);
  const photos = JSON.stringify(await claimPhotos(context, authorId, photoIds));
  const post = { ...fields, authorId, photos, hidden: false, createdAt: context.clock.now() };
  await context.db.transaction(async (transaction) => {
    const { groupId } = post;
    if (groupId) await assertActiveMember(transaction, { groupId, userId: authorId });
    const isNew = await insertOnce(transaction, 'posts', post, 'authorId');
    if (isNew) await indexPostText(context, transaction, post);
  });
  return getPost(context, authorId, post.id);
}

export async function updatePost(
  context: ServerContext,
  authorId: string,
  postId: string,
  { photoIds, ...fields }: PostFields,
): Promise<Post> {
  await context.rateLimiter.consume(POST_LIMIT, authorId);
  const photos = JSON.stringify(await claimPhotos(context, authorId, photoIds));
  await context.db.transaction(async (transaction) => {
    await assertNotRemovedFromPostGroup(transaction, authorId, postId);
    const isEdited = transaction.raw(
      `"isEdited" or (text, "rideId", photos) is distinct from (?, ?::uuid, ?::jsonb)`,
      [fields.text, fields.rideId, photos],
    );
    const [post] = await transaction('posts')
      .where({ id: postId, authorId })
      .where(isVisiblePost(authorId))
      .update({ ...fields, photos, isEdited })
      .returning<StoredPost[]>('*');
    if (!post) throw createNotFoundError('post', postId);
    await indexPostText(context, transaction, post);
  });
  return getPost(context, authorId, postId);
}

export async function deletePost(
  context: ServerContext,
  authorId: string,
  postId: string,
): Promise<void> {
  await context.db.transaction(async (transaction) => {
    const deletedCount = await transaction('posts').where({ id: postId, authorId }).delete();
    if (deletedCount > 0) await withdrawNotifications(context, transaction, { refId: postId });
  });
}
