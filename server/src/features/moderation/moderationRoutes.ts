import { reportEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { createReport } from './reportService';

export const moderationRoutes = [
  defineRoute(reportEndpoints.create, 'signedIn', (context, { viewer, body }) =>
    createReport(context, viewer.id, body),
  ),
];
