import { profileEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { getProfile } from './profileService';
import { listMonthlyTotals } from './riderStatistics';

export const profileRoutes = [
  defineRoute(profileEndpoints.get, 'signedIn', (context, { viewer, params }) =>
    getProfile(context, { viewerId: viewer.id, userId: params.userId }),
  ),
  defineRoute(
    profileEndpoints.listMonthlyTotals,
    'signedIn',
    (context, { viewer, params, query }) =>
      listMonthlyTotals(
        context,
        { viewerId: viewer.id, userId: params.userId },
        query.utcOffsetMinutes,
      ),
  ),
];
