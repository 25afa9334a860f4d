import cors from 'cors';
import { Router } from 'express';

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
  return router;
}
