import type { DeviceServices } from '@/device/DeviceServices';
import { logError } from '@/lib/logError';
import { subscribeToReconnection } from '@/lib/subscribeToReconnection';

export function releasePushToken({ push }: DeviceServices): void {
  push.unregister().catch((error: unknown) => logError('cannot give up the push token', error));
}

/**
 * A sign-out with no signal reaches neither the server nor the push service, so the token is
 * released again at launch and at each reconnection until a rider signs in.
 */
export function releasePushTokenWhile(isSignedOut: () => boolean, services: DeviceServices): void {
  if (isSignedOut() && services.status.getState().isOnline) releasePushToken(services);
  subscribeToReconnection(services.status, () => {
    if (isSignedOut()) releasePushToken(services);
  });
}
