import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createPageSchema, pageQuerySchema, searchTextSchema } from '../contract/primitives';
import { postParamsSchema, postSchema } from '../feed/postContract';
import { riderParamsSchema } from '../riders/riderContract';
import {
  groupParamsSchema,
  groupSchema,
  groupUpdateSchema,
  listedGroupSchema,
  newGroupSchema,
} from './groupSchemas';

const groupPageSchema = createPageSchema(listedGroupSchema);

const groupPostFilterSchema = z.enum(['all', 'photos']);
export type GroupPostFilter = z.infer<typeof groupPostFilterSchema>;

export const groupEndpoints = {
  search: {
    method: 'get',
    path: '/groups',
    summary: 'List groups, largest first; text matches the name and the location',
    query: pageQuerySchema.extend({ text: searchTextSchema.default('') }),
    response: groupPageSchema,
  },
  listOwn: {
    method: 'get',
    path: '/me/groups',
    summary: 'List all own groups and the newest invitations and requests, in one page',
    response: groupPageSchema,
  },
  listByRider: {
    method: 'get',
    path: '/riders/:userId/groups',
    summary: 'List the groups of a rider; only that rider gets the private ones',
    params: riderParamsSchema,
    query: pageQuerySchema,
    response: groupPageSchema,
  },
  create: {
    method: 'post',
    path: '/groups',
    summary: 'Create a group; a repeated id returns the stored group',
    body: newGroupSchema,
    response: groupSchema,
  },
  get: {
    method: 'get',
    path: '/groups/:groupId',
    summary: 'Get a group',
    params: groupParamsSchema,
    response: groupSchema,
  },
  update: {
    method: 'put',
    path: '/groups/:groupId',
    summary: 'Replace the fields of a group, as an admin; a private group stays private',
    params: groupParamsSchema,
    body: groupUpdateSchema,
    response: groupSchema,
  },
  delete: {
    method: 'delete',
    path: '/groups/:groupId',
    summary: 'Delete a group with its content, as an admin; succeeds when it is already gone',
    params: groupParamsSchema,
  },
  listPosts: {
    method: 'get',
    path: '/groups/:groupId/posts',
    summary: 'List the posts of a group, newest first',
    params: groupParamsSchema,
    query: pageQuerySchema.extend({ filter: groupPostFilterSchema.default('all') }),
    response: createPageSchema(postSchema),
  },
  removePost: {
    method: 'delete',
    path: '/groups/:groupId/posts/:postId',
    summary: 'Delete a post of the group, as an admin',
    params: groupParamsSchema.extend(postParamsSchema.shape),
  },
} satisfies Record<string, Endpoint>;
