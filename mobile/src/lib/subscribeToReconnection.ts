import type { DeviceServices } from '@/device/DeviceServices';

/** Calls `listener` each time the phone goes online. Returns a function that unsubscribes. */
export function subscribeToReconnection(
  status: DeviceServices['status'],
  listener: () => void,
): () => void {
  return status.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) listener();
  });
}
