import { moderationEndpoints, reportEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { decideCase, liftAction } from './decisionService';
import { listActions, listQueue } from './moderationLists';
import { acknowledgeSanction, listOwnSanctions } from './ownSanctions';
import { fileReport } from './reportService';

export const moderationRoutes = [
  defineRoute(reportEndpoints.create, 'signedIn', (context, { viewer, body }) =>
    fileReport(context, viewer.id, body),
  ),
  defineRoute(moderationEndpoints.listQueue, 'moderator', (context, { viewer, query }) =>
    listQueue(context, viewer.id, query),
  ),
  defineRoute(moderationEndpoints.decide, 'moderator', (context, { viewer, params, body }) =>
    decideCase(context, viewer.id, params.caseId, body),
  ),
  defineRoute(moderationEndpoints.listActions, 'moderator', (context, { viewer, query }) =>
    listActions(context, viewer.id, query),
  ),
  defineRoute(moderationEndpoints.lift, 'moderator', (context, { viewer, params }) =>
    liftAction(context, viewer.id, params.actionId),
  ),
  defineRoute(moderationEndpoints.listOwnSanctions, 'signedIn', async (context, { viewer }) => ({
    items: await listOwnSanctions(context, viewer.id),
  })),
  defineRoute(moderationEndpoints.acknowledge, 'signedIn', (context, { viewer, params }) =>
    acknowledgeSanction(context, viewer.id, params.actionId),
  ),
];
