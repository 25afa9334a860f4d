import { vi } from 'vitest';

const TIMEOUT_MS = 30_000;

/** Waits until the job queue and the alert dispatcher have finished all that is due. */
export function waitForDueJobs({ db }) {
  return vi.waitUntil(async () => {
    const { rowCount } = await db.raw(`
      select from pgboss.job where state < 'completed' and start_after <= now()
      union all select from alert_messages where state = 'pending'`);
    return rowCount === 0;
  }, TIMEOUT_MS);
}
