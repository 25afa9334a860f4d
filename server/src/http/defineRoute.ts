import type { Endpoint, EndpointRequest, EndpointResponse } from '@kelok/core';
import type { Request, Response } from 'express';

import type { ServerContext } from '../context';
import type { Viewer } from '../features/auth/sessionQueries';
import { authorizeToken, type Access } from './access';
import { parseInput } from './parseInput';

export interface Route {
  endpoint: Endpoint;
  access: Access;
  handleRequest(context: ServerContext, request: Request, response: Response): Promise<void>;
}

export type RouteInput<E extends Endpoint, A extends Access> = EndpointRequest<E> & {
  viewer: A extends 'public' ? null : Viewer;
  ipAddress: string;
  /** With `response`, only for a handler that reads or sends something other than JSON. */
  request: Request;
  response: Response;
};

/** Binds `handler` to a contract endpoint. The caller is authorized before input is validated. */
export function defineRoute<E extends Endpoint, A extends Access>(
  endpoint: E,
  access: A,
  handler: (context: ServerContext, input: RouteInput<E, A>) => Promise<EndpointResponse<E>>,
): Route {
  const requiredAccess: Access = access;
  return {
    endpoint,
    access,
    async handleRequest(context, request, response) {
      const token = request.headers.authorization?.replace(/^Bearer /i, '');
      const viewer =
        requiredAccess === 'public' ? null : await authorizeToken(context, token, requiredAccess);
      const input = {
        viewer,
        ipAddress: request.ip ?? '',
        request,
        response,
        params: endpoint.params && parseInput(endpoint.params, request.params),
        query: endpoint.query && parseInput(endpoint.query, request.query),
        body: endpoint.body && parseInput(endpoint.body, request.body),
      };
      const result = await handler(context, input as unknown as RouteInput<E, A>);
      if (response.headersSent) return;
      if (endpoint.response) response.json(result);
      else response.status(204).end();
    },
  };
}
