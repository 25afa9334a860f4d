import { accountEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { deleteAccount } from './deleteAccount';

export const deletionRoutes = [
  defineRoute(accountEndpoints.delete, 'signedIn', (context, { viewer }) =>
    deleteAccount(context, viewer.id),
  ),
];
