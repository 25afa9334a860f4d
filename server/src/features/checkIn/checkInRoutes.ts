import { checkInEndpoints, resolveLanguage, trackingEndpoints } from '@kelok/core';

import { defineRoute } from '../../http/defineRoute';
import type { RateLimit } from '../../http/RateLimiter';
import { findCurrentCheckIn, submitCheckIn } from './checkInService';
import { findTrackingView } from './findTrackingView';
import { PAGE_HEADERS } from './page/renderDocument';
import { renderTrackingPage } from './page/renderTrackingPage';
import { recordTrackingReport } from './recordTrackingReport';
import {
  createTrackingLink,
  endTrackingLink,
  findCurrentLink,
  trackingPageEndpoint,
} from './trackingLinkService';

const LINK_LIMIT: RateLimit = { name: 'tracking-links', maxCount: 60, windowS: 3600 };

export const checkInRoutes = [
  defineRoute(checkInEndpoints.submit, 'signedIn', (context, { viewer, body }) =>
    submitCheckIn(context, viewer.id, body),
  ),
  defineRoute(trackingEndpoints.getCurrent, 'signedIn', async (context, { viewer }) => ({
    checkIn: await findCurrentCheckIn(context, viewer.id),
    link: await findCurrentLink(context, viewer.id),
  })),
  defineRoute(trackingEndpoints.report, 'signedIn', (context, { viewer, body }) =>
    recordTrackingReport(context, viewer.id, body),
  ),
  defineRoute(trackingEndpoints.createLink, 'signedIn', async (context, { viewer, body }) => {
    await context.rateLimiter.consume(LINK_LIMIT, viewer.id);
    return createTrackingLink(context, viewer.id, body.country);
  }),
  defineRoute(trackingEndpoints.endLink, 'signedIn', (context, { viewer, params, body }) =>
    endTrackingLink(context, viewer.id, params.linkId, body.reason),
  ),
  defineRoute(
    trackingPageEndpoint,
    'public',
    async (context, { params, query, request, response }) => {
      const language = resolveLanguage([query.lang ?? '', ...request.acceptsLanguages()]);
      const view = await findTrackingView(context, params.token);
      response
        .status(view ? 200 : 404)
        .set(PAGE_HEADERS)
        .send(renderTrackingPage(view, language));
    },
  ),
];
