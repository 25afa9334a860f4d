import { alertEndpoints, emergencyContactEndpoints } from '@kelok/core';

import { defineRoute, type Route } from '../../http/defineRoute';
import { listAlerts, submitAlert } from './alertService';
import { deleteContact, listContacts } from './contactQueries';
import { saveContact } from './contactService';
import { deliveryReportEndpoint, receiveDeliveryReport } from './deliveryReports';

/** Wraps the whole route, because the lookup of the session needs a connection too. */
function assignAlertPool(route: Route): Route {
  return {
    ...route,
    handleRequest: (context, request, response) =>
      route.handleRequest({ ...context, db: context.alertDb }, request, response),
  };
}

export const safetyRoutes = [
  assignAlertPool(
    defineRoute(alertEndpoints.submit, 'signedIn', (context, { viewer, body }) =>
      submitAlert(context, viewer.id, body),
    ),
  ),
  defineRoute(alertEndpoints.list, 'signedIn', (context, { viewer, query }) =>
    listAlerts(context, viewer.id, query),
  ),
  defineRoute(emergencyContactEndpoints.list, 'signedIn', async ({ db }, { viewer }) => ({
    items: await listContacts(db, viewer.id),
  })),
  defineRoute(emergencyContactEndpoints.save, 'signedIn', (context, { viewer, params, body }) =>
    saveContact(context, viewer.id, { ...body, id: params.contactId }),
  ),
  defineRoute(emergencyContactEndpoints.delete, 'signedIn', ({ db }, { viewer, params }) =>
    deleteContact(db, viewer.id, params.contactId),
  ),
  defineRoute(deliveryReportEndpoint, 'public', receiveDeliveryReport),
];
