const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not all return at the moment the server does. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
