import { extractHashtags, type LikeState, type Post, type StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createChronologicalOrder } from '../../db/pagination';
import { createNotFoundError } from '../../http/ApiError';
import { selectGroupReference } from '../groups/groupSummaries';
import { signPhotoUrls } from '../media/photoUrls';
import { findVisibleRideSummaries } from '../rides/visibleRides';
import { selectAuthoredText, serializeAuthoredText, type AuthoredTextRow } from './authoredText';
import { isVisibleComment, isVisiblePost } from './postVisibility';

export interface PostRow extends AuthoredTextRow, LikeState {
  commentCount: number;
  photos: StoredPhoto[];
  rideId: string | null;
  group: Post['group'];
}

export const NEWEST_POST_FIRST = createChronologicalOrder<PostRow>('posts', 'desc');

/** The select list that gives a `PostRow`. */
export function selectPostColumns(db: Knex, viewerId: string): (string | Knex.Raw)[] {
  const commentCount = db('comments')
    .where('comments.postId', db.ref('posts.id'))
    .where(isVisibleComment(viewerId))
    .count();
  return [
    ...selectAuthoredText(db, viewerId, 'posts'),
    'posts.photos',
    'posts.rideId',
    'posts.likeCount',
    selectGroupReference(db, 'posts.groupId'),
    db.raw('?::int as "commentCount"', [commentCount]),
    db.raw('exists (select from likes where "postId" = posts.id and "userId" = ?) as "isLiked"', [
      viewerId,
    ]),
  ];
}

/** Gives `PostRow`s. A list adds its own condition and passes the result to `fetchPostPage`. */
export function buildVisiblePostsQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('posts').where(isVisiblePost(viewerId)).select(selectPostColumns(db, viewerId));
}

/** Returns the post's author. The post cannot be deleted until `transaction` ends. */
export async function lockVisiblePost(
  transaction: Knex.Transaction,
  viewerId: string,
  postId: string,
): Promise<{ authorId: string }> {
  const post = await transaction('posts')
    .where('posts.id', postId)
    .where(isVisiblePost(viewerId))
    .forKeyShare('posts')
    .first<{ authorId: string } | undefined>('posts.authorId');
  if (!post) throw createNotFoundError('post', postId);
  return post;
}

/** Runs at most one query, for the attached rides. */
export async function serializePosts(
  context: ServerContext,
  viewerId: string,
  rows: readonly PostRow[],
): Promise<Post[]> {
  const rideIds = rows.flatMap(({ rideId }) => rideId ?? []);
  const rideById = await findVisibleRideSummaries(context.db, viewerId, rideIds);
  return rows.map((row) => {
    const ride = row.rideId ? rideById.get(row.rideId) : undefined;
    return {
      likeCount: row.likeCount,
      isLiked: row.isLiked,
      commentCount: row.commentCount,
      group: row.group,
      hashtags: extractHashtags(row.text),
      photoUrls: signPhotoUrls(context, row.photos),
      ride: ride?.userId === row.author.id ? ride : null,
      ...serializeAuthoredText(context, row),
    };
  });
}
