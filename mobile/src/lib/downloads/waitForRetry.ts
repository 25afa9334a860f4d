import type { DeviceServices } from '@/device/DeviceServices';
import { subscribeToReconnection } from '@/lib/subscribeToReconnection';

/** Resolves after `delayMs`, or as soon as the connection returns or `signal` aborts. */
export function waitForRetry(
  { clock, status }: DeviceServices,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(endWait, delayMs);
    const unsubscribe = subscribeToReconnection(status, endWait);
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      cancelTimer();
      unsubscribe();
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
