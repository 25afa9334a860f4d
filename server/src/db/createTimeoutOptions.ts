import { Socket } from 'node:net';

import type pg from 'pg';

/**
 * Returns `pg` options that make both ends drop a connection that is silent for `timeoutMs`. After a
 * failover or the loss of a host, TCP alone takes 15 minutes to fail a query and 2 hours to release
 * a transaction's locks. `query_timeout` is no remedy: it leaves the dead connection in Knex's pool.
 */
export function createTimeoutOptions(
  timeoutMs: number,
): Pick<pg.ClientConfig, 'stream' | 'idle_in_transaction_session_timeout'> {
  return {
    idle_in_transaction_session_timeout: timeoutMs,
    stream() {
      const socket = new Socket();
      return socket.setTimeout(timeoutMs, () =>
        socket.destroy(new Error(`the database connection was silent for ${timeoutMs} ms`)),
      );
    },
  };
}
