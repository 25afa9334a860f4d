import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { ServerContext } from '../context';
import { ApiError } from './ApiError';
import { createErrorHandler } from './createErrorHandler';
import { createOpenApiDocument } from './createOpenApiDocument';
import { createRouter } from './createRouter';
import type { Route } from './defineRoute';

/** The largest body is a ride at the vertex limit. */
const MAX_JSON_BODY_SIZE = '512kb';

/** Logs the route pattern and not the URL, which can hold coordinates and signatures. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const route = request.route as { path: string } | undefined;
      const durationMs = Math.round(performance.now() - startTimeMs);
      logger.info(
        { method: request.method, route: route?.path, status: response.statusCode, durationMs },
        'request finished',
      );
    });
    next();
  };
}

export function createApp(context: ServerContext, routes: readonly Route[]): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  if (context.middleware) app.use(context.middleware);
  app.use(createRequestLogger(context.logger), helmet(), compression());
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  app.use(createRouter(context, routes));
  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    openApiDocument ??= createOpenApiDocument(routes, context.config.PUBLIC_URL);
    response.json(openApiDocument);
  });

  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
