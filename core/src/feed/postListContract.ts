import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import {
  createPageSchema,
  createTextSchema,
  pageQuerySchema,
  searchTextSchema,
} from '../contract/primitives';
import { riderParamsSchema } from '../riders/riderContract';
import { commentSchema } from './commentContract';
import { postSchema } from './postContract';
import { MAX_TAG_LENGTH, normalizeTag } from './textTokens';

/** The posts of a tag are counted up to this number. */
export const MAX_TAG_POST_COUNT = 100;

const postPageSchema = createPageSchema(postSchema);

const mentioningPostSchema = postSchema.extend({
  /** Null when the newest mention is in the post's own text. */
  mentioningComment: commentSchema.nullable(),
});
export type MentioningPost = z.infer<typeof mentioningPostSchema>;

const tagSummarySchema = z.object({ tag: z.string(), postCount: z.int() });
export type TagSummary = z.infer<typeof tagSummarySchema>;

export const postListEndpoints = {
  listFeed: {
    method: 'get',
    path: '/feed',
    summary: 'List own posts and those of followed riders and own groups, newest first',
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listByRider: {
    method: 'get',
    path: '/riders/:userId/posts',
    summary: 'List the posts of a rider, newest first',
    params: riderParamsSchema,
    query: pageQuerySchema,
    response: postPageSchema,
  },
  listByMention: {
    method: 'get',
    path: '/riders/:userId/mentions',
    summary: 'List the posts whose text or comments mention a rider, newest mention first',
    params: riderParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(mentioningPostSchema),
  },
  listByTag: {
    method: 'get',
    path: '/tags/:tag/posts',
    summary: 'List the posts with a hashtag, newest first',
    params: z.object({ tag: createTextSchema(1, MAX_TAG_LENGTH).overwrite(normalizeTag) }),
    query: pageQuerySchema,
    response: postPageSchema,
  },
  searchTags: {
    method: 'get',
    path: '/tags',
    summary: 'Find up to 20 tags by prefix, ignoring accents; no text gives recently popular tags',
    query: z.object({ text: searchTextSchema.overwrite(normalizeTag).default('') }),
    response: z.object({ items: z.array(tagSummarySchema) }),
  },
} satisfies Record<string, Endpoint>;
