import { accountEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { getAccount, updateProfile } from './accountService';

export const accountRoutes = [
  defineRoute(accountEndpoints.get, 'signedIn', (context, { viewer }) =>
    getAccount(context, viewer.id),
  ),
  defineRoute(accountEndpoints.update, 'signedIn', (context, { viewer, body }) =>
    updateProfile(context, viewer.id, body),
  ),
];
