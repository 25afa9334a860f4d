import type { Page, PageQuery, Post } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, type SortOrder } from '../../db/pagination';
import { assertRiderVisible } from '../visibility/riderVisibility';
import { fetchFeedPage } from './feedQuery';
import {
  buildVisiblePostsQuery,
  NEWEST_POST_FIRST,
  serializePosts,
  type PostRow,
} from './postQueries';

const NEWEST_TAGGED_FIRST: SortOrder<PostRow> = {
  ...NEWEST_POST_FIRST,
  columns: ['post_tags.createdAt', 'post_tags.postId'],
};

export async function fetchPostPage(
  context: ServerContext,
  viewerId: string,
  query: Knex.QueryBuilder,
  pageQuery: PageQuery,
  order = NEWEST_POST_FIRST,
): Promise<Page<Post>> {
  const page = await fetchPage(query, order, pageQuery);
  return { ...page, items: await serializePosts(context, viewerId, page.items) };
}

export async function listFeed(
  context: ServerContext,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const page = await fetchFeedPage(context.db, { viewerId }, pageQuery);
  return { ...page, items: await serializePosts(context, viewerId, page.items) };
}

export async function listRiderPosts(
  context: ServerContext,
  viewerId: string,
  authorId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  await assertRiderVisible(context.db, viewerId, authorId);
  const query = buildVisiblePostsQuery(context.db, viewerId).where('posts.authorId', authorId);
  return fetchPostPage(context, viewerId, query, pageQuery);
}

export function listTagPosts(
  context: ServerContext,
  viewerId: string,
  tag: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const query = buildVisiblePostsQuery(context.db, viewerId)
    .join('post_tags', 'post_tags.postId', 'posts.id')
    .where('post_tags.tag', tag);
  return fetchPostPage(context, viewerId, query, pageQuery, NEWEST_TAGGED_FIRST);
}
