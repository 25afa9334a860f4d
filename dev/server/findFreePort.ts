import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/**
 * Below the ephemeral range, from which the system could give the port to another socket before
 * the caller listens. The random start keeps concurrent test runs apart.
 */
let nextPort = randomInt(20_000, 32_000);

/** For a server that needs its own URL before it listens. No port is returned twice. */
export async function findFreePort(): Promise<number> {
  const port = nextPort++;
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}
