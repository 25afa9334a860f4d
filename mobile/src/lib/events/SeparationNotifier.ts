import type { TimedPosition } from '@kelok/core';

import { i18n } from '@/i18n/i18n';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import { listSeparations } from './listSeparations';
import { showRideNotification } from './showRideNotification';
import { createRidersQueryOptions, type TrackedRider } from './trackedRiders';

/** A rider who hovers around the limit is announced again only after this long within it. */
const REARM_DELAY_MS = 5 * 60_000;

/** Announces a rider who is far from everyone else, also while the screen is locked. */
export class SeparationNotifier {
  private readonly lastSeparatedAtMsByRiderId = new Map<string, number>();

  constructor(private readonly context: RuntimeContext) {}

  checkRiders(eventId: string, ownPosition: TimedPosition): void {
    const { queryClient, services, accountId } = this.context;
    const options = createRidersQueryOptions(this.context, eventId);
    const riders = queryClient.getQueryData<TrackedRider[]>(options.queryKey);
    // A retry would wait for a timer, which is held while the screen is locked.
    if (!riders)
      void queryClient.prefetchQuery({ ...options, retry: false, networkMode: 'always' });

    const nowMs = services.clock.now();
    for (const { rider } of listSeparations(
      riders ?? [],
      { id: accountId, position: ownPosition },
      nowMs,
    )) {
      const lastSeparatedAtMs = this.lastSeparatedAtMsByRiderId.get(rider.id) ?? 0;
      this.lastSeparatedAtMsByRiderId.set(rider.id, nowMs);
      if (nowMs - lastSeparatedAtMs < REARM_DELAY_MS) continue;
      showRideNotification(this.context, eventId, {
        id: `separation-${rider.id}`,
        title:
          rider.id === accountId
            ? i18n.t('events.separation.own')
            : i18n.t('events.separation.other', { username: rider.username }),
        body: i18n.t('events.separation.notificationBody'),
      });
    }
  }
}
