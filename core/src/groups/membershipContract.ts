import { z } from 'zod';

import type { Endpoint } from '../contract/endpoint';
import { createPageSchema, pageQuerySchema, searchTextSchema } from '../contract/primitives';
import { riderParamsSchema } from '../riders/riderContract';
import {
  groupParamsSchema,
  groupRiderSchema,
  groupSchema,
  membershipStateSchema,
} from './groupSchemas';
import { inviteCodeSchema } from './inviteCode';
import { MEMBER_ACTIONS } from './memberActions';

const groupRiderPageSchema = createPageSchema(groupRiderSchema);
export const inviteCodeFieldsSchema = z.object({ code: inviteCodeSchema });

export const membershipEndpoints = {
  join: {
    method: 'put',
    path: '/groups/:groupId/membership',
    summary: 'Join a public group, accept an invitation, or else request to join',
    params: groupParamsSchema,
    response: groupSchema,
  },
  withdraw: {
    method: 'delete',
    path: '/groups/:groupId/membership/pending',
    summary: 'Decline an invitation or cancel the own request',
    params: groupParamsSchema,
    response: groupSchema,
  },
  leave: {
    method: 'delete',
    path: '/groups/:groupId/membership',
    summary: 'Leave a group; its last admin cannot',
    params: groupParamsSchema,
    response: groupSchema,
  },
  listMembers: {
    method: 'get',
    path: '/groups/:groupId/members',
    summary: 'List the riders in one state, oldest first; states other than active are for admins',
    params: groupParamsSchema,
    query: pageQuerySchema.extend({ state: membershipStateSchema.default('active') }),
    response: groupRiderPageSchema,
  },
  searchInvitees: {
    method: 'get',
    path: '/groups/:groupId/invitees',
    summary: 'Find riders with their membership, as an admin; no text gives followed riders',
    params: groupParamsSchema,
    query: z.object({ text: searchTextSchema.default('') }),
    response: groupRiderPageSchema,
  },
  changeMember: {
    method: 'post',
    path: '/groups/:groupId/members/:userId',
    summary:
      'Apply an action to a rider, as an admin; one that does not fit their state is ignored',
    params: groupParamsSchema.extend(riderParamsSchema.shape),
    body: z.object({ action: z.enum(MEMBER_ACTIONS) }),
  },
} satisfies Record<string, Endpoint>;

export const inviteCodeEndpoints = {
  findGroup: {
    method: 'get',
    path: '/invite-codes/:code',
    summary: 'Get the group that has an invitation code',
    params: inviteCodeFieldsSchema,
    response: groupSchema,
  },
  join: {
    method: 'post',
    path: '/me/groups',
    summary: 'Join the group that has an invitation code, with no approval',
    body: inviteCodeFieldsSchema,
    response: groupSchema,
  },
  regenerate: {
    method: 'post',
    path: '/groups/:groupId/invite-code',
    summary: 'Replace the invitation code, as an admin',
    params: groupParamsSchema,
    response: groupSchema,
  },
  openPage: {
    method: 'get',
    path: '/invite/:code',
    summary: 'An HTML page that hands an invitation code to the app, without looking it up',
    rawResponse: { statuses: [200], contentType: 'text/html' },
    params: inviteCodeFieldsSchema,
  },
} satisfies Record<string, Endpoint>;
