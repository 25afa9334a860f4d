import type { Server } from 'node:http';

import { SOCKET_PATH } from '@kelok/core';
import { WebSocketServer } from 'ws';

import type { ServerContext } from '../context';
import type { EventHandler } from './defineEventHandler';
import { SocketConnection } from './SocketConnection';
import { HEARTBEAT_INTERVAL_MS, MAX_FRAME_BYTES } from './socketLimits';

/** Serves sockets on `httpServer`. Returns a function that drops them all and accepts no more. */
export function attachSocketServer(
  httpServer: Server,
  context: ServerContext,
  handlers: readonly EventHandler[],
): () => void {
  const connections = new Set<SocketConnection>();
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
  });
  socketServer.on('connection', (socket) => {
    const connection = new SocketConnection(context, handlers, socket);
    connections.add(connection);
    socket.on('close', () => connections.delete(connection));
  });
  const heartbeatTimer = setInterval(() => {
    for (const connection of connections) connection.checkHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatTimer);
    socketServer.close();
    for (const socket of socketServer.clients) socket.terminate();
  };
}
