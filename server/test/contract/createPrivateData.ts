import { randomUUID } from 'node:crypto';

import {
  alertEndpoints,
  checkInEndpoints,
  dataExportEndpoints,
  privacyZoneEndpoints,
  trackingEndpoints,
} from '@kelok/core';

import { createCheckInRequest, createTrackingReport } from '../../../dev/seed/factories/checkIns';
import {
  createMotorcycle,
  createReminder,
  createServiceEntry,
} from '../../../dev/seed/factories/motorcycles';
import { createAlertRequest, createEmergencyContact } from '../../../dev/seed/factories/safety';
import { createReportUrl } from '../../src/features/safety/deliveryReports';
import { HOME, OWNER_SECRETS } from './secrets';
import { waitForDueJobs } from './waitForDueJobs';

async function createGarage({ context }, owner) {
  const motorcycle = await createMotorcycle(context, owner);
  const [entryId, reminderId] = [randomUUID(), randomUUID()];
  const description = OWNER_SECRETS.serviceDescription;
  await createServiceEntry(context, motorcycle, { id: entryId, description });
  await createReminder(context, motorcycle, { id: reminderId, description });
  return { motorcycleId: motorcycle.id, entryId, reminderId };
}

/** An open alert would rightly show the owner's home on the tracking page and in the live ride. */
async function createResolvedAlert({ context, callApi }, owner) {
  const { contactName: name, contactPhone: phoneE164 } = OWNER_SECRETS;
  const contact = await createEmergencyContact(context, owner, { name, phoneE164 });
  const body = createAlertRequest({ position: { ...HOME, ageMs: 0 } });
  await callApi(owner, alertEndpoints.submit, { body });
  await waitForDueJobs(context);
  const message = await context.db('alert_messages').first('id');
  await callApi(owner, alertEndpoints.submit, { body: { ...body, state: 'cancelled' } });
  const smsAttempt = { alertId: body.id, messageId: message.id, attemptNumber: 1 };
  return {
    contactId: contact.id,
    smsAttempt,
    smsReportUrl: createReportUrl(context.config, smsAttempt),
  };
}

async function createTracking({ callApi }, owner) {
  const zoneId = randomUUID();
  await callApi(owner, privacyZoneEndpoints.create, {
    body: { id: zoneId, name: OWNER_SECRETS.zoneName, ...HOME },
  });
  await callApi(owner, checkInEndpoints.submit, { body: createCheckInRequest() });
  const link = await callApi(owner, trackingEndpoints.createLink, { body: { country: 'VN' } });
  await callApi(owner, trackingEndpoints.report, {
    body: createTrackingReport({ position: { ...HOME, ageMs: 0 } }),
  });
  return { zoneId, linkId: link.body.id, token: link.body.url.split('/').at(-1) };
}

/** Creates what only `owner` may read. */
export async function createPrivateData(server, owner) {
  return {
    ...(await createGarage(server, owner)),
    ...(await createResolvedAlert(server, owner)),
    ...(await createTracking(server, owner)),
    exportId: (await server.callApi(owner, dataExportEndpoints.create)).body.id,
  };
}
