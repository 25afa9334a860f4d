import { randomUUID } from 'node:crypto';

import { checkInEndpoints, trackingEndpoints } from '@kelok/core';

import { createCheckInRequest, createTrackingReport } from '../../dev/seed/factories/checkIns';
import { findTrackedRide } from '../src/features/checkIn/trackedRideQueries';
import { createAlertScenario } from './alertScenario';

/** A rider with one contact, and the means to drive one check-in and tracking links. */
export async function createCheckInScenario(server) {
  const scenario = await createAlertScenario(server);
  const callApi = async (endpoint, input) =>
    (await server.callApi(scenario.user, endpoint, input)).body;
  const id = randomUUID();
  return {
    ...scenario,
    callApi,
    submitCheckIn: (fields) =>
      callApi(checkInEndpoints.submit, { body: createCheckInRequest({ id, ...fields }) }),
    sendReport: (fields) =>
      callApi(trackingEndpoints.report, { body: createTrackingReport(fields) }),
    createLink: () => callApi(trackingEndpoints.createLink, { body: { country: 'VN' } }),
    endLink: (link, reason) =>
      callApi(trackingEndpoints.endLink, { params: { linkId: link.id }, body: { reason } }),
    hasPositions: async () => !!(await findTrackedRide(server.context.db, scenario.user.id)),
  };
}
