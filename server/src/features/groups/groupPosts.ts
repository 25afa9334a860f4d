import type { GroupPostFilter, Page, PageQuery, Post } from '@kelok/core';

import type { ServerContext } from '../../context';
import { fetchPostPage } from '../feed/postLists';
import { buildVisiblePostsQuery } from '../feed/postQueries';
import { deletePost } from '../feed/postService';
import { assertGroupAdmin, assertGroupReadable, type GroupMemberKey } from './groupAccess';

export async function listGroupPosts(
  context: ServerContext,
  viewer: GroupMemberKey,
  { filter, ...pageQuery }: PageQuery & { filter: GroupPostFilter },
): Promise<Page<Post>> {
  await assertGroupReadable(context.db, viewer);
  const query = buildVisiblePostsQuery(context.db, viewer.userId).where(
    'posts.groupId',
    viewer.groupId,
  );
  if (filter === 'photos') query.whereRaw(`posts.photos <> '[]'`);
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
