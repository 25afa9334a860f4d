import type { DeviceServices } from '@/device/DeviceServices';

/** Resolves after `delayMs`, or as soon as the connection returns or `signal` aborts. */
export function waitForRetry(
  { clock, status }: DeviceServices,
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(endWait, delayMs);
    const unsubscribe = status.subscribe(({ isOnline }, previous) => {
      if (isOnline && !previous.isOnline) endWait();
    });
    signal.addEventListener('abort', endWait);

    function endWait(): void {
      cancelTimer();
      unsubscribe();
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
