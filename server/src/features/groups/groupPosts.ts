import type { GroupPostFilter, Page, PageQuery, Post } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPostPage } from '../feed/postLists';
import { buildVisiblePostsQuery } from '../feed/postQueries';
import { deletePost } from '../feed/postService';
import { assertGroupAdmin, assertGroupReadable, type GroupMemberKey } from './groupAccess';

export function buildGroupPostsQuery(
  db: Knex,
  { groupId, userId }: GroupMemberKey,
  filter: GroupPostFilter,
): Knex.QueryBuilder {
  const query = buildVisiblePostsQuery(db, userId).where('posts.groupId', groupId);
  return filter === 'photos' ? query.whereRaw(`posts.photos <> '[]'`) : query;
}

export async function listGroupPosts(
  context: ServerContext,
  viewer: GroupMemberKey,
  { filter, ...pageQuery }: PageQuery & { filter: GroupPostFilter },
): Promise<Page<Post>> {
  await assertGroupReadable(context.db, viewer);
  const query = buildGroupPostsQuery(context.db, viewer, filter);
  return fetchPostPage(context, viewer.userId, query, pageQuery);
}

export async function removeGroupPost(
  context: ServerContext,
  admin: GroupMemberKey,
  postId: string,
): Promise<void> {
  await assertGroupAdmin(context.db, admin);
  const [authorId] = await context
    .db('posts')
    .where({ id: postId, groupId: admin.groupId })
    .pluck<string[]>('authorId');
  if (authorId) await deletePost(context, authorId, postId);
}
