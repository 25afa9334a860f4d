import { listingEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { fetchBrowsePage } from './browseQueries';
import { fetchOwnListingPage, fetchSavedListingPage } from './listingQueries';
import {
  getListing,
  createListing,
  saveListing,
  setListingState,
  unsaveListing,
  updateListing,
} from './listingService';
import { serializeListingPage } from './serializeListing';

export const marketRoutes = [
  defineRoute(listingEndpoints.create, 'contributor', (context, { viewer, body }) =>
    createListing(context, viewer.id, body),
  ),
  defineRoute(listingEndpoints.browse, 'signedIn', async (context, { viewer, query }) =>
    serializeListingPage(context, await fetchBrowsePage(context.db, viewer.id, query)),
  ),
  defineRoute(listingEndpoints.get, 'signedIn', (context, { viewer, params }) =>
    getListing(context, viewer.id, params.listingId),
  ),
  defineRoute(listingEndpoints.update, 'contributor', (context, { viewer, params, body }) =>
    updateListing(context, viewer.id, params.listingId, body),
  ),
  defineRoute(listingEndpoints.setState, 'signedIn', (context, { viewer, params, body }) =>
    setListingState(context, viewer, params.listingId, body.state),
  ),
  defineRoute(listingEndpoints.listOwn, 'signedIn', async (context, { viewer, query }) =>
    serializeListingPage(context, await fetchOwnListingPage(context.db, viewer.id, query)),
  ),
  defineRoute(listingEndpoints.listSaved, 'signedIn', async (context, { viewer, query }) =>
    serializeListingPage(context, await fetchSavedListingPage(context.db, viewer.id, query)),
  ),
  defineRoute(listingEndpoints.save, 'signedIn', (context, { viewer, params }) =>
    saveListing(context, viewer.id, params.listingId),
  ),
  defineRoute(listingEndpoints.unsave, 'signedIn', (context, { viewer, params }) =>
    unsaveListing(context, viewer.id, params.listingId),
  ),
];
