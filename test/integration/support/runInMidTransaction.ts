import { expect } from 'vitest';

/** Queues more writes, and runs `injectFault` while a server process is in the middle of one. */
export function runInMidTransaction({ context: { db } }, traffic, injectFault) {
  return db.transaction(async (transaction) => {
    // An upload inserts into `rides` first, so it is half done when it reaches this table.
    await transaction.raw('lock table ride_tracks in share mode');
    await traffic.enqueueWrites();
    await expect
      .poll(() =>
        transaction('pg_locks').whereRaw('pg_backend_pid() = any(pg_blocking_pids(pid))').first(),
      )
      .toBeDefined();
    await injectFault();
  });
}
