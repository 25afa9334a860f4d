import { buildEndpointPath, type Endpoint, type EndpointResponse } from '@kelok/core';

interface UncheckedInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Calls `endpoint` as `user`, or anonymously for null. An error status does not throw. */
export async function callEndpoint<E extends Endpoint>(
  baseUrl: string,
  user: { token: string } | null,
  endpoint: E,
  { params, query = {}, body }: UncheckedInput = {},
): Promise<{ status: number; body: EndpointResponse<E> }> {
  const url = new URL(buildEndpointPath(endpoint, params), baseUrl);
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const response = await fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: {
      'content-type': 'application/json',
      ...(user && { authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify(body),
  });
  const responseBody: unknown = response.status === 204 ? undefined : await response.json();
  return { status: response.status, body: responseBody as EndpointResponse<E> };
}
