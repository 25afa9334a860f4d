import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
} from '../contract/primitives';
import { authoredTextSchema, postParamsSchema } from './postContract';

export const MAX_COMMENT_LENGTH = 500;
export const commentTextSchema = createTextSchema(1, MAX_COMMENT_LENGTH);

export const commentSchema = authoredTextSchema.extend({ postId: idSchema });
export type PostComment = z.infer<typeof commentSchema>;

const commentParamsSchema = z.object({ commentId: idSchema });

export const commentEndpoints = {
  list: {
    method: 'get',
    path: '/posts/:postId/comments',
    summary: 'List the comments of a post, newest first',
    params: postParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
  },
  create: {
    method: 'post',
    path: '/posts/:postId/comments',
    summary: 'Add a comment; a repeated id returns the stored comment',
    params: postParamsSchema,
    body: z.object({ id: idSchema, text: commentTextSchema }),
    response: commentSchema,
  },
  update: {
    method: 'put',
    path: '/comments/:commentId',
    summary: 'Replace the text of an own comment',
    params: commentParamsSchema,
    body: z.object({ text: commentTextSchema }),
    response: commentSchema,
  },
  delete: {
    method: 'delete',
    path: '/comments/:commentId',
    summary: 'Delete an own comment; succeeds when it is already gone',
    params: commentParamsSchema,
  },
} satisfies Record<string, Endpoint>;
