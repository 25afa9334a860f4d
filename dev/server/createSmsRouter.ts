import { json, Router } from 'express';
import { z } from 'zod';

import { GATEWAY_MODES, type FakeSmsSender } from '../../test/fakes/FakeSmsSender';

const gatewaySchema = z.object({ mode: z.enum(GATEWAY_MODES) });

export function createSmsRouter(sms: FakeSmsSender): Router {
  const router = Router();
  router.get('/dev/sms', (_request, response) => response.json(sms.messages));
  router.get('/dev/sms-gateway', (_request, response) => response.json({ mode: sms.mode }));
  router.put('/dev/sms-gateway', json(), (request, response) => {
    sms.mode = gatewaySchema.parse(request.body).mode;
    response.status(204).end();
  });
  return router;
}
