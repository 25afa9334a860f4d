import { groupEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import type { RateLimit } from '../../http/RateLimiter';
import { listOwnGroups, listRiderGroups, searchGroups } from './groupLists';
import { listGroupPosts, removeGroupPost } from './groupPosts';
import { getGroup } from './groupQueries';
import { deleteGroup, insertGroup, updateGroup } from './groupService';

const CREATION_LIMIT: RateLimit = { name: 'group-creation', maxCount: 10, windowS: 3600 };
const EDIT_LIMIT: RateLimit = { name: 'group-edit', maxCount: 60, windowS: 3600 };

export const groupRoutes = [
  defineRoute(groupEndpoints.search, 'signedIn', (context, { viewer, query }) =>
    searchGroups(context, viewer.id, query),
  ),
  defineRoute(groupEndpoints.listOwn, 'signedIn', (context, { viewer }) =>
    listOwnGroups(context, viewer.id),
  ),
  defineRoute(groupEndpoints.listByRider, 'signedIn', (context, { viewer, params, query }) =>
    listRiderGroups(context, viewer.id, params.userId, query),
  ),
  defineRoute(groupEndpoints.create, 'contributor', async (context, { viewer, body }) => {
    await context.rateLimiter.consume(CREATION_LIMIT, viewer.id);
    await insertGroup(context, viewer.id, body);
    return getGroup(context, { groupId: body.id, userId: viewer.id });
  }),
  defineRoute(groupEndpoints.get, 'signedIn', (context, { viewer, params }) =>
    getGroup(context, { ...params, userId: viewer.id }),
  ),
  defineRoute(groupEndpoints.update, 'contributor', async (context, { viewer, params, body }) => {
    const admin = { ...params, userId: viewer.id };
    await context.rateLimiter.consume(EDIT_LIMIT, viewer.id);
    await updateGroup(context, admin, body);
    return getGroup(context, admin);
  }),
  defineRoute(groupEndpoints.delete, 'signedIn', (context, { viewer, params }) =>
    deleteGroup(context, { ...params, userId: viewer.id }),
  ),
  defineRoute(groupEndpoints.listPosts, 'signedIn', (context, { viewer, params, query }) =>
    listGroupPosts(context, { ...params, userId: viewer.id }, query),
  ),
  defineRoute(groupEndpoints.removePost, 'contributor', (context, { viewer, params }) =>
    removeGroupPost(context, { groupId: params.groupId, userId: viewer.id }, params.postId),
  ),
];
