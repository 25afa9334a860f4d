import { clientEventSchema } from '@kelok/core';

import { routes } from '../../src/features';

/** Every route and client event, by its name in the access table. */
export const OPERATIONS = Object.fromEntries([
  ...routes.map(({ endpoint }) => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, endpoint]),
  ...clientEventSchema.options.map((schema) => {
    const eventType = schema.shape.type.value;
    return [`SOCKET ${eventType}`, { eventType, body: schema.omit({ type: true }) }];
  }),
]);

export function getOperationName(rowName) {
  return rowName.replace(/ \(.+\)$/, '');
}

export function getOperation(rowName) {
  return OPERATIONS[getOperationName(rowName)];
}
