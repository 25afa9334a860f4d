import { Router, type RequestHandler } from 'express';

import type { ServerContext } from '../context';
import type { Route } from './defineRoute';

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

/**
 * An Express router tries its routes in turn, so each first path segment gets a router of its own.
 * That segment cannot be a parameter.
 */
export function createRouter(context: ServerContext, routes: readonly Route[]): RequestHandler {
  const routerBySegment = new Map<string | undefined, Router>();
  for (const route of routes) {
    const { method, path } = route.endpoint;
    const segment = getFirstSegment(path);
    const router = routerBySegment.get(segment) ?? Router();
    routerBySegment.set(segment, router);
    router[method](path, (request, response) => {
      // The phone's HTTP cache is shared between accounts and survives sign-out.
      response.setHeader('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }
  return (request, response, next) => {
    const router = routerBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
