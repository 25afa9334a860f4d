import { setTimeout as waitForTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLLING_INTERVAL_MS = 20;

/** Returns the first truthy result of `getResult`. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
): Promise<NonNullable<Result>> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await waitForTimeout(POLLING_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms while waiting for ${description}`);
}
