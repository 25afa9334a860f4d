import { once } from 'node:events';

import { buildEndpointPath, SOCKET_PATH } from '@kelok/core';
import { WebSocket } from 'ws';

/** Unlike `callEndpoint`, sends and receives any content type. `rawBody` replaces the JSON `body`. */
async function sendHttpRequest(serverUrl, rider, endpoint, { params, query, body, rawBody }) {
  const url = new URL(buildEndpointPath(endpoint, params), serverUrl);
  url.search = new URLSearchParams(query);
  const response = await fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(rider && { authorization: `Bearer ${rider.token}` }),
    },
    body: rawBody ?? JSON.stringify(body),
    redirect: 'manual',
  });
  const { status, headers } = response;
  const text = await response.text();
  const contentType = headers.get('content-type')?.split(';')[0];
  const json = contentType === 'application/json' ? JSON.parse(text) : undefined;
  return {
    status,
    contentType,
    text,
    json,
    error: status >= 400 ? (json ?? { code: `status ${status}` }) : undefined,
  };
}

/** Sends the event on a new socket. A socket handles its frames in order, so `pong` comes last. */
async function sendSocketEvent(serverUrl, rider, { eventType }, { body }) {
  const sentEvents = [
    ...(eventType === 'authenticate'
      ? []
      : [{ type: 'authenticate', token: rider?.token ?? 'unknown' }]),
    ...(eventType === 'ping' ? [] : [{ ...body, type: eventType }]),
    { type: 'ping' },
  ];
  const receivedEvents = [];
  const socket = new WebSocket(serverUrl + SOCKET_PATH);
  socket.on('open', () => sentEvents.forEach((event) => socket.send(JSON.stringify(event))));
  socket.on('message', (frame) => {
    receivedEvents.push(JSON.parse(frame));
    if (receivedEvents.at(-1).type === 'pong') socket.close();
  });
  const [closeCode] = await once(socket, 'close');
  const error = receivedEvents.find(({ type }) => type === 'error');
  return { text: JSON.stringify(receivedEvents), error, closeCode };
}

/** Sends `request` to a route or as a socket event; `rider` is null for an anonymous caller. */
export function sendRequest(serverUrl, rider, operation, request) {
  const send = operation.eventType ? sendSocketEvent : sendHttpRequest;
  return send(serverUrl, rider, operation, request);
}
