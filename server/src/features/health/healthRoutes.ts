import { z } from 'zod';

import { ApiError } from '../../http/ApiError';
import { defineRoute } from '../../http/defineRoute';

const statusSchema = z.object({ status: z.string() });

export const healthRoutes = [
  defineRoute(
    { method: 'get', path: '/health', summary: 'Check the process', response: statusSchema },
    'public',
    async () => ({ status: 'ok' }),
  ),
  defineRoute(
    { method: 'get', path: '/ready', summary: 'Check the database', response: statusSchema },
    'public',
    async ({ db, logger }) => {
      try {
        await db.raw('select 1');
      } catch (error) {
        logger.error({ err: error }, 'readiness check failed');
        throw new ApiError('unavailable', 'the database is unreachable');
      }
      return { status: 'ok' };
    },
  ),
];
