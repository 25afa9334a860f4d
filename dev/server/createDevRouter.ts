import type { IdentityProvider } from '@kelok/core';
import cors from 'cors';
import { json, Router } from 'express';

import type { ServerFakes } from './createServerFakes';
import { createSmsRouter } from './createSmsRouter';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser preview call the API, and shows the panel what the fakes have received. */
export function createDevRouter(fakes: ServerFakes): Router {
  const router = Router();
  router.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 }));
  router.get('/dev/mail', (_request, response) => response.json(fakes.smtp.messages));
  router.get('/dev/pushes', (_request, response) => response.json(fakes.push.messages));
  router.use(createSmsRouter(fakes.sms));
  router.post('/dev/identity-tokens', json(), async (request, response) => {
    const body = request.body as { provider: IdentityProvider; claims: Record<string, string> };
    response.json(await fakes.identity.issueTokens(body.provider, body.claims));
  });
  return router;
}
