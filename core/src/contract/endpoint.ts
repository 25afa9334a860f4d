import type { z } from 'zod';

/** One REST operation. The server validates with it, and the client and OpenAPI derive from it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax; each `:name` is a key of `params`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A body other than JSON, which the handler reads itself. */
  form?: { contentType: string; schema: z.ZodObject };
  /** With neither this nor `rawResponse`, the operation returns 204. */
  response?: z.ZodType;
  /** A response other than JSON, which the handler sends itself. */
  rawResponse?: { statuses: readonly number[]; contentType?: string };
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** What a handler receives, after validation and normalization. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

/** Replaces each `:name` in `endpoint.path` with the URL-encoded value of `params[name]`. */
export function buildEndpointPath(
  endpoint: Endpoint,
  params: Record<string, unknown> = {},
): string {
  return endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
