import type { Endpoint, EndpointResponse } from '@kelok/core';

import type { ServerContext } from '../../context';
import { defineRoute, type Route, type RouteInput } from '../../http/defineRoute';
import { ADDRESS_LIMIT } from './authLimits';

/** Defines a public route that counts against the limit of the caller's IP address. */
export function defineAuthRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: ServerContext, input: RouteInput<E, 'public'>) => Promise<EndpointResponse<E>>,
): Route {
  return defineRoute(endpoint, 'public', async (context, input) => {
    await context.rateLimiter.consume(ADDRESS_LIMIT, input.ipAddress);
    return handler(context, input);
  });
}
