import { rideEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { deleteOwnRide, sumOwnRides } from './rideQueries';
import { createRide, getRide, listOwnRides, updateRide } from './rideService';

export const rideRoutes = [
  defineRoute(rideEndpoints.create, 'signedIn', (context, { viewer, body }) =>
    createRide(context, viewer, body),
  ),
  defineRoute(rideEndpoints.listOwn, 'signedIn', (context, { viewer, query }) =>
    listOwnRides(context, viewer, query),
  ),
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
];
