import { ERROR_STATUSES } from '@kelok/core';

export function createErrorReply(code, details = {}) {
  return { status: ERROR_STATUSES[code], data: { code, message: code, details } };
}

function matchesEndpoint(request, { method, path }) {
  return (
    request.method === method &&
    new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(request.path)
  );
}

/** Stands behind the real API client. A request to an endpoint with no handler gets no reply. */
export class FakeApi {
  requests = [];
  routes = [];

  /** `createReply` receives the request and returns `{ status, data }`. The latest handler wins. */
  setHandler(endpoint, createReply) {
    this.routes.unshift({ endpoint, createReply });
  }

  setResponse(endpoint, data) {
    this.setHandler(endpoint, () => ({ status: endpoint.response ? 200 : 204, data }));
  }

  listRequests(endpoint) {
    return this.requests.filter((request) => matchesEndpoint(request, endpoint));
  }

  sendRequest = async (config) => {
    const request = {
      method: config.method,
      path: config.url,
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization,
      range: config.headers.Range,
    };
    this.requests.push(request);
    const route = this.routes.find(({ endpoint }) => matchesEndpoint(request, endpoint));
    if (!route) throw new Error(`no handler for ${request.method} ${request.path}`);
    return { ...(await route.createReply(request)), headers: {}, config };
  };
}
