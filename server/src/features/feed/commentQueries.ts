import type { Page, PageQuery, PostComment } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createChronologicalOrder, fetchPage, mapPage } from '../../db/pagination';
import { selectAuthoredText, serializeAuthoredText, type AuthoredTextRow } from './authoredText';
import { isVisibleComment, isVisiblePost } from './postVisibility';

type CommentRow = AuthoredTextRow & { postId: string };

const NEWEST_FIRST = createChronologicalOrder<CommentRow>('comments', 'desc');

/** Selects no columns. */
export function buildVisibleCommentsQuery(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('comments')
    .join('posts', 'posts.id', 'comments.postId')
    .where(isVisiblePost(viewerId))
    .where(isVisibleComment(viewerId));
}

function selectCommentRows(db: Knex, viewerId: string): Knex.QueryBuilder {
  return buildVisibleCommentsQuery(db, viewerId).select(
    'comments.postId',
    ...selectAuthoredText(db, viewerId, 'comments'),
  );
}

function serializeComment(context: ServerContext, row: CommentRow): PostComment {
  return { ...serializeAuthoredText(context, row), postId: row.postId };
}

/** Returns those of `commentIds` that the viewer can see. */
export async function findComments(
  context: ServerContext,
  viewerId: string,
  commentIds: readonly string[],
): Promise<PostComment[]> {
  if (commentIds.length === 0) return [];
  const query = selectCommentRows(context.db, viewerId);
  const rows: CommentRow[] = await query.whereIn('comments.id', commentIds);
  return rows.map((row) => serializeComment(context, row));
}

export async function listComments(
  context: ServerContext,
  viewerId: string,
  postId: string,
  pageQuery: PageQuery,
): Promise<Page<PostComment>> {
  const query = selectCommentRows(context.db, viewerId).where('comments.postId', postId);
  const page = await fetchPage(query, NEWEST_FIRST, pageQuery);
  return mapPage(page, (row) => serializeComment(context, row));
}
