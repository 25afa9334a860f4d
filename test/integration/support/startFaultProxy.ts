import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards TCP to one service, so that a fault reaches only the connections of this test. */
class FaultProxy {
  discardedByteCount = 0;
  mode = 'forward';
  connections = new Set();

  /** Discards all traffic and reports no closure, like a network that drops packets. */
  stallTraffic() {
    this.mode = 'stall';
    for (const connection of this.connections) connection.isStalled = true;
  }

  /** Closes the open connections and every new one, like a service that is down. */
  refuseTraffic() {
    this.mode = 'refuse';
    this.cutConnections();
  }

  /** Forwards new connections. A stalled one never recovers. */
  restoreTraffic() {
    this.mode = 'forward';
  }

  cutConnections() {
    for (const { sockets } of this.connections) for (const socket of sockets) socket.destroy();
    this.connections.clear();
  }

  handleConnection(client, { hostname, port }) {
    if (this.mode === 'refuse') return client.destroy();
    const upstream = connect({
      host: hostname,
      port: port || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    const connection = { sockets: [client, upstream], isStalled: this.mode === 'stall' };
    this.connections.add(connection);
    this.forwardData(connection, client, upstream);
    this.forwardData(connection, upstream, client);
  }

  forwardData(connection, source, destination) {
    source.on('data', (chunk) => {
      if (connection.isStalled) this.discardedByteCount += chunk.length;
      else destination.write(chunk);
    });
    // Resets are expected here, and `close` follows each error.
    source.on('error', () => undefined);
    source.on('close', () => connection.isStalled || destination.end());
  }
}

/** The proxy's `url` is `targetUrl` with the proxy's address. */
export async function startFaultProxy(targetUrl) {
  const proxy = new FaultProxy();
  const listener = createServer({ noDelay: true }, (client) =>
    proxy.handleConnection(client, new URL(targetUrl)),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    proxy.cutConnections();
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  return Object.assign(proxy, { url: url.href });
}
