import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createTextSchema, idSchema, timestampSchema } from '../contract/primitives';
import { groupReferenceSchema } from '../groups/groupSchemas';
import { photoIdsSchema, photoUrlSchema } from '../media/mediaContract';
import { riderSummarySchema } from '../riders/riderContract';
import { rideSummarySchema } from '../rides/rideContract';

export const MAX_POST_LENGTH = 2000;
export const postTextSchema = createTextSchema(0, MAX_POST_LENGTH);

const postFieldsSchema = z
  .object({
    text: postTextSchema,
    photoIds: photoIdsSchema.default([]),
    /** An own ride, which may still be waiting to upload. Any other ride is never shown. */
    rideId: idSchema.nullable().default(null),
  })
  .refine(({ text, photoIds, rideId }) => text !== '' || photoIds.length > 0 || rideId !== null, {
    path: ['text'],
    message: 'is empty, and so are photoIds and rideId',
  });
export type PostFields = z.infer<typeof postFieldsSchema>;

const newPostSchema = postFieldsSchema.safeExtend({
  id: idSchema,
  /** A group of which the author is an active member. An edit cannot change it. */
  groupId: idSchema.nullable().default(null),
});
export type NewPost = z.infer<typeof newPostSchema>;

/** What posts and comments have in common. */
export const authoredTextSchema = z.object({
  id: idSchema,
  author: riderSummarySchema,
  /** Each mention has the rider's current username. */
  text: z.string(),
  mentions: z.array(z.object({ id: idSchema, username: z.string() })),
  /** Only the author gets hidden content. */
  hidden: z.boolean(),
  /** A moderator has decided that the content stays hidden. */
  isRemoved: z.boolean(),
  isEdited: z.boolean(),
  createdAt: timestampSchema,
});
export type AuthoredText = z.infer<typeof authoredTextSchema>;

const likeStateSchema = z.object({ likeCount: z.int(), isLiked: z.boolean() });
export type LikeState = z.infer<typeof likeStateSchema>;

export const postSchema = authoredTextSchema.extend({
  ...likeStateSchema.shape,
  commentCount: z.int(),
  hashtags: z.array(z.string()),
  photoUrls: z.array(photoUrlSchema),
  /** Null also when the viewer may not see the attached ride. */
  ride: rideSummarySchema.nullable(),
  group: groupReferenceSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const postParamsSchema = z.object({ postId: idSchema });

export const postEndpoints = {
  create: {
    method: 'post',
    path: '/posts',
    summary: 'Publish a post; a repeated id returns the stored post',
    body: newPostSchema,
    response: postSchema,
  },
  get: {
    method: 'get',
    path: '/posts/:postId',
    summary: 'Get a post',
    params: postParamsSchema,
    response: postSchema,
  },
  update: {
    method: 'put',
    path: '/posts/:postId',
    summary: 'Replace the text, photos and ride of an own post',
    params: postParamsSchema,
    body: postFieldsSchema,
    response: postSchema,
  },
  delete: {
    method: 'delete',
    path: '/posts/:postId',
    summary: 'Delete an own post; succeeds when it is already gone',
    params: postParamsSchema,
  },
  openPage: {
    method: 'get',
    path: '/post/:postId',
    summary: 'An HTML page that opens a shared post in the app, without looking it up',
    rawResponse: { statuses: [200], contentType: 'text/html' },
    params: postParamsSchema,
  },
  like: {
    method: 'put',
    path: '/posts/:postId/like',
    summary: 'Like a post; a repeated like counts once',
    params: postParamsSchema,
    response: likeStateSchema,
  },
  unlike: {
    method: 'delete',
    path: '/posts/:postId/like',
    summary: 'Remove the own like',
    params: postParamsSchema,
    response: likeStateSchema,
  },
} satisfies Record<string, Endpoint>;
