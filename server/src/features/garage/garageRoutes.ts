import { garageEndpoints as endpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { listOwnMotorcycles, type OwnMotorcycleKey } from './motorcycleQueries';
import { deleteMotorcycle, saveMotorcycle, setOdometer } from './motorcycleService';
import { getRideMotorcycle, setRideMotorcycle } from './rideMotorcycles';
import {
  deleteServiceLogRow,
  listServiceEntries,
  saveReminder,
  saveServiceEntry,
} from './serviceLog';

function getMotorcycleKey(input: {
  viewer: { id: string };
  params: { motorcycleId: string };
}): OwnMotorcycleKey {
  return { id: input.params.motorcycleId, userId: input.viewer.id };
}

export const garageRoutes = [
  defineRoute(endpoints.list, 'signedIn', (context, { viewer }) =>
    listOwnMotorcycles(context, viewer.id),
  ),
  defineRoute(endpoints.save, 'contributor', (context, input) =>
    saveMotorcycle(context, getMotorcycleKey(input), input.body),
  ),
  defineRoute(endpoints.delete, 'signedIn', (context, input) =>
    deleteMotorcycle(context, getMotorcycleKey(input)),
  ),
  defineRoute(endpoints.setOdometer, 'signedIn', (context, input) =>
    setOdometer(context, getMotorcycleKey(input), input.body),
  ),
  defineRoute(endpoints.listEntries, 'signedIn', ({ db }, input) =>
    listServiceEntries(db, getMotorcycleKey(input), input.query),
  ),
  defineRoute(endpoints.saveEntry, 'signedIn', (context, input) =>
    saveServiceEntry(context, getMotorcycleKey(input), { ...input.body, id: input.params.entryId }),
  ),
  defineRoute(endpoints.deleteEntry, 'signedIn', (context, input) =>
    deleteServiceLogRow(context, getMotorcycleKey(input), 'service_entries', input.params.entryId),
  ),
  defineRoute(endpoints.saveReminder, 'signedIn', (context, input) =>
    saveReminder(context, getMotorcycleKey(input), { ...input.body, id: input.params.reminderId }),
  ),
  defineRoute(endpoints.deleteReminder, 'signedIn', (context, input) =>
    deleteServiceLogRow(
      context,
      getMotorcycleKey(input),
      'service_reminders',
      input.params.reminderId,
    ),
  ),
  defineRoute(endpoints.getRideMotorcycle, 'signedIn', ({ db }, { viewer, params }) =>
    getRideMotorcycle(db, { id: params.rideId, userId: viewer.id }),
  ),
  defineRoute(endpoints.setRideMotorcycle, 'signedIn', ({ db }, { viewer, params, body }) =>
    setRideMotorcycle(db, { id: params.rideId, userId: viewer.id }, body),
  ),
];
