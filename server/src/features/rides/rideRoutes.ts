import { discoverEndpoints, privacyZoneEndpoints, rideEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { concealStoredPositions } from '../events/relayPositions';
import { assertRiderVisible } from '../visibility/riderVisibility';
import { discoverRides } from './discoverService';
import { listPrivacyZones } from './privacyZoneQueries';
import { createPrivacyZone, deletePrivacyZone } from './privacyZoneService';
import { deleteOwnRide, sumOwnRides } from './rideQueries';
import { createRide, getRide, listRiderRides, updateRide } from './rideService';

export const rideRoutes = [
  defineRoute(rideEndpoints.create, 'signedIn', (context, { viewer, body }) =>
    createRide(context, viewer, body),
  ),
  defineRoute(rideEndpoints.listOwn, 'signedIn', (context, { viewer, query }) =>
    listRiderRides(context, viewer, viewer.id, query),
  ),
  defineRoute(rideEndpoints.listByRider, 'signedIn', async (context, { viewer, params, query }) => {
    await assertRiderVisible(context.db, viewer.id, params.userId);
    return listRiderRides(context, viewer, params.userId, query);
  }),
  defineRoute(rideEndpoints.getOwnTotals, 'signedIn', ({ db }, { viewer, query }) =>
    sumOwnRides(db, viewer.id, query.since),
  ),
  defineRoute(rideEndpoints.get, 'signedIn', (context, { viewer, params }) =>
    getRide(context, viewer, params.rideId),
  ),
  defineRoute(rideEndpoints.update, 'signedIn', (context, { viewer, params, body }) =>
    updateRide(context, viewer, params.rideId, body),
  ),
  defineRoute(rideEndpoints.delete, 'signedIn', ({ db }, { viewer, params }) =>
    deleteOwnRide(db, { id: params.rideId, userId: viewer.id }),
  ),
  defineRoute(discoverEndpoints.list, 'signedIn', (context, { viewer, query }) =>
    discoverRides(context, viewer, query),
  ),
  defineRoute(privacyZoneEndpoints.list, 'signedIn', async ({ db }, { viewer }) => ({
    items: await listPrivacyZones(db, viewer.id),
  })),
  defineRoute(privacyZoneEndpoints.create, 'signedIn', async (context, { viewer, body }) => {
    await createPrivacyZone(context, viewer, body);
    await concealStoredPositions(context, viewer.id);
  }),
  defineRoute(privacyZoneEndpoints.delete, 'signedIn', (context, { viewer, params }) =>
    deletePrivacyZone(context, viewer, params.zoneId),
  ),
];
