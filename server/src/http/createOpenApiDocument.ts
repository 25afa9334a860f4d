import { STATUS_CODES } from 'node:http';

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema, type Endpoint } from '@kelok/core';
import type { z } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import type { Route } from './defineRoute';

function createJsonContent(schema: z.ZodType): { 'application/json': { schema: z.ZodType } } {
  return { 'application/json': { schema } };
}

function createRequestBody({ body, form }: Endpoint): ZodRequestBody | undefined {
  if (form) return { required: true, content: { [form.contentType]: { schema: form.schema } } };
  return body && { required: true, content: createJsonContent(body) };
}

function createResponses({ response, rawResponse }: Endpoint): RouteConfig['responses'] {
  if (response) return { 200: { description: 'OK', content: createJsonContent(response) } };
  const { statuses = [204], contentType } = rawResponse ?? {};
  const content = contentType ? { [contentType]: {} } : undefined;
  return Object.fromEntries(
    statuses.map((status) => [status, { description: STATUS_CODES[status] ?? '', content }]),
  );
}

export function createOpenApiDocument(routes: readonly Route[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  const errorSchema = errorResponseSchema.meta({ id: 'Error' });

  for (const { endpoint, access } of routes) {
    const { method, path, summary, params, query } = endpoint;
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ session: [] }],
      request: { params, query, body: createRequestBody(endpoint) },
      responses: {
        ...createResponses(endpoint),
        default: { description: 'Error', content: createJsonContent(errorSchema) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kelok API', version: packageJson.version },
    servers: [{ url: publicUrl }],
  });
}
