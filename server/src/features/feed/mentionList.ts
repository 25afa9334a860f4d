import type { MentioningPost, Page, PageQuery } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, type SortOrder } from '../../db/pagination';
import { assertRiderVisible } from '../visibility/riderVisibility';
import type { Condition } from '../visibility/visibilityConditions';
import { findComments } from './commentQueries';
import { buildVisiblePostsQuery, serializePosts, type PostRow } from './postQueries';
import { isVisibleComment, isVisiblePost } from './postVisibility';

interface MentionRow extends PostRow {
  mentionId: string;
  mentionedAt: Date;
  commentId: string | null;
}

const NEWEST_MENTION_FIRST: SortOrder<MentionRow> = {
  columns: ['mentions.createdAt', 'mentions.id'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (row) => [row.mentionedAt, row.mentionId],
};

/** The rider must also see each item, so that blocking someone clears them off one's own profile. */
function buildMentionsQuery(db: Knex, viewerId: string, riderId: string): Knex.QueryBuilder {
  const isListedMention =
    (alias: string): Condition =>
    (query) => {
      const visibleComment = db('comments')
        .where('comments.id', db.ref(`${alias}.commentId`))
        .where(isVisibleComment(viewerId))
        .where(isVisibleComment(riderId));
      query
        .where(`${alias}.mentionedUserId`, riderId)
        .where((source) => source.whereNull(`${alias}.commentId`).orWhereExists(visibleComment));
    };
  const newerMention = db('mentions as newer')
    .where('newer.postId', db.ref('mentions.postId'))
    .whereRaw('(newer."createdAt", newer.id) > (mentions."createdAt", mentions.id)')
    .where(isListedMention('newer'));

  return buildVisiblePostsQuery(db, viewerId)
    .join('mentions', 'mentions.postId', 'posts.id')
    .where(isVisiblePost(riderId))
    .where(isListedMention('mentions'))
    .whereNotExists(newerMention)
    .select('mentions.id as mentionId', 'mentions.createdAt as mentionedAt', 'mentions.commentId');
}

/** A post is listed once, at its newest mention. */
export async function listMentioningPosts(
  context: ServerContext,
  viewerId: string,
  riderId: string,
  pageQuery: PageQuery,
): Promise<Page<MentioningPost>> {
  await assertRiderVisible(context.db, viewerId, riderId);
  const query = buildMentionsQuery(context.db, viewerId, riderId);
  const page = await fetchPage(query, NEWEST_MENTION_FIRST, pageQuery);
  const commentIds = page.items.flatMap(({ commentId }) => commentId ?? []);
  const comments = await findComments(context, viewerId, commentIds);
  const posts = await serializePosts(context, viewerId, page.items);
  const items = posts.map((post) => ({
    ...post,
    mentioningComment: comments.find(({ postId }) => postId === post.id) ?? null,
  }));
  return { ...page, items };
}
