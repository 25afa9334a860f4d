import { randomUUID } from 'node:crypto';

import type { NewPost, Post, PostComment } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { publishComment } from '@kelok/server/features/feed/commentService';
import { publishPost } from '@kelok/server/features/feed/postService';

import type { Rider } from './users';

export function createPost(
  context: ServerContext,
  author: Rider,
  overrides: Partial<NewPost> = {},
): Promise<Post> {
  const defaults = { id: randomUUID(), text: 'Good roads today.', photoIds: [], rideId: null };
  return publishPost(context, author.id, { ...defaults, groupId: null, ...overrides });
}

export function createComment(
  context: ServerContext,
  author: Rider,
  post: { id: string },
  text = 'Looks great.',
): Promise<PostComment> {
  return publishComment(context, author.id, { id: randomUUID(), postId: post.id, text });
}
