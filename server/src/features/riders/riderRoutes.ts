import { riderEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { serializeRiderPage } from './listedRiders';
import { buildRiderSearchQuery } from './riderSearch';
import { buildSuggestedRidersQuery } from './riderSuggestions';

export const riderRoutes = [
  defineRoute(riderEndpoints.search, 'signedIn', async (context, { viewer, query }) =>
    serializeRiderPage(context, {
      items: await buildRiderSearchQuery(context.db, viewer.id, query.text),
      nextCursor: null,
    }),
  ),
  defineRoute(riderEndpoints.listSuggested, 'signedIn', async (context, { viewer }) =>
    serializeRiderPage(context, {
      items: await buildSuggestedRidersQuery(context.db, viewer.id),
      nextCursor: null,
    }),
  ),
];
