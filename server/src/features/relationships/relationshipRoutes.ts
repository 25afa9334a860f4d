import { relationshipEndpoints as endpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { blockRider, unblockRider } from './blockService';
import { approveFollower, endFollow, followRider } from './followService';
import { listRelatedRiders } from './relationshipLists';

export const relationshipRoutes = [
  defineRoute(endpoints.follow, 'contributor', async (context, { viewer, params }) => ({
    followState: await followRider(context, { followerId: viewer.id, followeeId: params.userId }),
  })),
  defineRoute(endpoints.unfollow, 'signedIn', (context, { viewer, params }) =>
    endFollow(context, { followerId: viewer.id, followeeId: params.userId }),
  ),
  defineRoute(endpoints.approveFollower, 'signedIn', (context, { viewer, params }) =>
    approveFollower(context, { followerId: params.userId, followeeId: viewer.id }),
  ),
  defineRoute(endpoints.removeFollower, 'signedIn', (context, { viewer, params }) =>
    endFollow(context, { followerId: params.userId, followeeId: viewer.id }),
  ),
  defineRoute(endpoints.listFollowers, 'signedIn', (context, { viewer, params, query }) =>
    listRelatedRiders(context, 'followers', {
      ...query,
      viewerId: viewer.id,
      ownerId: params.userId,
    }),
  ),
  defineRoute(endpoints.listFollowing, 'signedIn', (context, { viewer, params, query }) =>
    listRelatedRiders(context, 'following', {
      ...query,
      viewerId: viewer.id,
      ownerId: params.userId,
    }),
  ),
  defineRoute(endpoints.listRequests, 'signedIn', (context, { viewer, query }) =>
    listRelatedRiders(context, 'requests', { ...query, viewerId: viewer.id }),
  ),
  defineRoute(endpoints.block, 'signedIn', (context, { viewer, params }) =>
    blockRider(context, { blockerId: viewer.id, blockedId: params.userId }),
  ),
  defineRoute(endpoints.unblock, 'signedIn', (context, { viewer, params }) =>
    unblockRider(context, { blockerId: viewer.id, blockedId: params.userId }),
  ),
  defineRoute(endpoints.listBlocked, 'signedIn', (context, { viewer, query }) =>
    listRelatedRiders(context, 'blocked', { ...query, viewerId: viewer.id }),
  ),
];
