import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema } from '@kelok/core';
import type { z } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import type { Route } from './defineRoute';

function createJsonContent(schema: z.ZodType): { 'application/json': { schema: z.ZodType } } {
  return { 'application/json': { schema } };
}

export function createOpenApiDocument(routes: readonly Route[], publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  const errorSchema = errorResponseSchema.meta({ id: 'Error' });

  for (const { endpoint, access } of routes) {
    const { method, path, summary, params, query, body, response } = endpoint;
    registry.registerPath({
      method,
      path: path.replace(/:(\w+)/g, '{$1}'),
      summary,
      description: `Access: ${access}`,
      security: access === 'public' ? [] : [{ session: [] }],
      request: { params, query, body: body && { content: createJsonContent(body) } },
      responses: {
        ...(response
          ? { 200: { description: 'Success', content: createJsonContent(response) } }
          : { '2XX': { description: 'Success' } }),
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
