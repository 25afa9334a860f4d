import { alertEndpoints, emergencyContactEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import { listAlerts, submitAlert } from './alertService';
import { deleteContact, listContacts } from './contactQueries';
import { saveContact } from './contactService';
import { deliveryReportEndpoint, receiveDeliveryReport } from './deliveryReports';

export const safetyRoutes = [
  defineRoute(
    alertEndpoints.submit,
    'signedIn',
    (context, { viewer, body }) =>
      context.alertPriority.runWithPriority(viewer.id, () => submitAlert(context, viewer.id, body)),
    { isAlert: true },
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
