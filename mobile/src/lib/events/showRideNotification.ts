import type { PushPayload } from '@kelok/core';

import type { LocalNotification } from '@/device/LocalNotifier';
import { i18n } from '@/i18n/i18n';
import { logError } from '@/lib/logError';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

/** It carries the payload of the ride's push, so that a tap opens the live map. */
export function showRideNotification(
  { services, accountId }: RuntimeContext,
  eventId: string,
  content: Pick<LocalNotification, 'id' | 'title' | 'body'>,
): void {
  services.notifier
    .showNotification({
      ...content,
      channel: {
        id: 'groupRides',
        name: i18n.t('notifications.channels.groupRides'),
        isAlarm: false,
      },
      data: { userId: accountId, type: 'ride_started', refId: eventId } satisfies PushPayload,
    })
    .catch((error: unknown) => logError(`cannot show notification ${content.id}`, error));
}
