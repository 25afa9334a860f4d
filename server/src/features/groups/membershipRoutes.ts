import { inviteCodeEndpoints, membershipEndpoints, resolveLanguage } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import type { RateLimit } from '../../http/RateLimiter';
import { getGroup } from './groupQueries';
import { regenerateInviteCode, resolveInviteCode } from './inviteCodeService';
import { listMembers, searchInvitees } from './memberLists';
import { changeMember, deleteOwnMembership, joinGroup } from './membershipService';
import { renderInvitePage } from './renderInvitePage';

const JOIN_LIMIT: RateLimit = { name: 'group-join', maxCount: 60, windowS: 3600 };
const INVITATION_LIMIT: RateLimit = { name: 'group-invitation', maxCount: 100, windowS: 3600 };
const ADMIN_ACTION_LIMIT: RateLimit = { name: 'group-admin-action', maxCount: 1000, windowS: 3600 };

export const membershipRoutes = [
  defineRoute(membershipEndpoints.join, 'contributor', async (context, { viewer, params }) => {
    const rider = { ...params, userId: viewer.id };
    await context.rateLimiter.consume(JOIN_LIMIT, viewer.id);
    await joinGroup(context, rider);
    return getGroup(context, rider);
  }),
  defineRoute(membershipEndpoints.withdraw, 'signedIn', async (context, { viewer, params }) => {
    const rider = { ...params, userId: viewer.id };
    await deleteOwnMembership(context, rider, ['invited', 'requested']);
    return getGroup(context, rider);
  }),
  defineRoute(membershipEndpoints.leave, 'signedIn', async (context, { viewer, params }) => {
    const rider = { ...params, userId: viewer.id };
    await deleteOwnMembership(context, rider, ['active']);
    return getGroup(context, rider);
  }),
  defineRoute(membershipEndpoints.listMembers, 'signedIn', (context, { viewer, params, query }) =>
    listMembers(context, { ...params, userId: viewer.id }, query),
  ),
  defineRoute(membershipEndpoints.searchInvitees, 'signedIn', (context, input) =>
    searchInvitees(context, { ...input.params, userId: input.viewer.id }, input.query.text),
  ),
  defineRoute(membershipEndpoints.changeMember, 'contributor', async (context, input) => {
    const { viewer, params, body } = input;
    const limit = body.action === 'invite' ? INVITATION_LIMIT : ADMIN_ACTION_LIMIT;
    await context.rateLimiter.consume(limit, viewer.id);
    await changeMember(context, viewer.id, params, body.action);
  }),

  defineRoute(inviteCodeEndpoints.findGroup, 'signedIn', async (context, input) => {
    const { viewer, ipAddress, params } = input;
    const userId = viewer.id;
    const groupId = await resolveInviteCode(context, { userId, ipAddress }, params.code);
    return getGroup(context, { groupId, userId });
  }),
  defineRoute(inviteCodeEndpoints.join, 'contributor', async (context, input) => {
    const { viewer, ipAddress, body } = input;
    const userId = viewer.id;
    const groupId = await resolveInviteCode(context, { userId, ipAddress }, body.code);
    await joinGroup(context, { groupId, userId }, { hasInviteCode: true });
    return getGroup(context, { groupId, userId });
  }),
  defineRoute(inviteCodeEndpoints.regenerate, 'signedIn', async (context, { viewer, params }) => {
    const admin = { ...params, userId: viewer.id };
    await context.rateLimiter.consume(ADMIN_ACTION_LIMIT, viewer.id);
    await regenerateInviteCode(context, admin);
    return getGroup(context, admin);
  }),
  defineRoute(inviteCodeEndpoints.openPage, 'public', async (_context, input) => {
    const language = resolveLanguage(input.request.acceptsLanguages());
    input.response.type('html').send(renderInvitePage(input.params.code, language));
  }),
];
