import { supportEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { createSupportRequest } from './supportService';

export const supportRoutes = [
  // Public, because a banned rider has no session.
  defineRoute(supportEndpoints.getAddress, 'public', async ({ config }) => ({
    email: config.SUPPORT_EMAIL,
  })),
  defineRoute(supportEndpoints.createRequest, 'signedIn', (context, { viewer, body }) =>
    createSupportRequest(context, viewer.id, body),
  ),
];
