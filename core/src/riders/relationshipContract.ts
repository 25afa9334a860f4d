import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { pageQuerySchema } from '../contract/primitives';
import { followStateSchema, riderPageSchema, riderParamsSchema } from './riderContract';

export const relationshipEndpoints = {
  follow: {
    method: 'put',
    path: '/me/following/:userId',
    summary: 'Follow a rider, or send a request to one who approves followers',
    params: riderParamsSchema,
    response: z.object({ followState: followStateSchema }),
  },
  unfollow: {
    method: 'delete',
    path: '/me/following/:userId',
    summary: 'Unfollow a rider, or withdraw the request',
    params: riderParamsSchema,
  },
  approveFollower: {
    method: 'put',
    path: '/me/followers/:userId',
    summary: 'Approve a follow request; does nothing when there is none',
    params: riderParamsSchema,
  },
  removeFollower: {
    method: 'delete',
    path: '/me/followers/:userId',
    summary: 'Remove a follower, or decline their request',
    params: riderParamsSchema,
  },
  listFollowers: {
    method: 'get',
    path: '/riders/:userId/followers',
    summary: 'List the followers of a rider, newest first',
    params: riderParamsSchema,
    query: pageQuerySchema,
    response: riderPageSchema,
  },
  listFollowing: {
    method: 'get',
    path: '/riders/:userId/following',
    summary: 'List the riders whom a rider follows, newest first',
    params: riderParamsSchema,
    query: pageQuerySchema,
    response: riderPageSchema,
  },
  listRequests: {
    method: 'get',
    path: '/me/follow-requests',
    summary: 'List the riders who wait for approval, newest first',
    query: pageQuerySchema,
    response: riderPageSchema,
  },
  block: {
    method: 'put',
    path: '/me/blocks/:userId',
    summary: 'Block a rider, and remove follows and requests in both directions',
    params: riderParamsSchema,
  },
  unblock: {
    method: 'delete',
    path: '/me/blocks/:userId',
    summary: 'Unblock a rider',
    params: riderParamsSchema,
  },
  listBlocked: {
    method: 'get',
    path: '/me/blocks',
    summary: 'List blocked riders, newest first',
    query: pageQuerySchema,
    response: riderPageSchema,
  },
} satisfies Record<string, Endpoint>;
