import type { QueryKey } from '@tanstack/react-query';

import { refetchActiveQueries, refetchQuery } from '@/lib/chat/refetchActiveQueries';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';
import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import { eventQueryKeys } from './eventQueryKeys';
import { convertToTimedPosition, updateTrackedRider } from './trackedRiders';

/** Applies socket events to the cached events and riders. Returns the functions that unsubscribe. */
export function syncEventQueries({
  realtime,
  queryClient,
  services,
}: RuntimeContext & { realtime: RealtimeClient }): (() => void)[] {
  function refreshRiders(queryKey: QueryKey): void {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    refetchActiveQueries(queryClient, queryKey);
  }

  return [
    realtime.subscribe('ready', () => refetchActiveQueries(queryClient, eventQueryKeys.all)),
    realtime.subscribe('event_changed', ({ eventId }) => {
      refetchActiveQueries(queryClient, eventQueryKeys.lists);
      refetchActiveQueries(queryClient, eventQueryKeys.detail(eventId));
      refreshRiders(eventQueryKeys.riders(eventId));
    }),
    // Also while the map is closed, so that it shows a crash even if the signal is gone by then.
    realtime.subscribe('riders_changed', ({ eventId }) => {
      const query = queryClient.getQueryCache().find({ queryKey: eventQueryKeys.riders(eventId) });
      if (query) void refetchQuery(queryClient, query);
    }),
    realtime.subscribe('visibility_changed', () => refreshRiders(eventQueryKeys.allRiders)),
    realtime.subscribe('position', (event) =>
      updateTrackedRider(queryClient, event, {
        position: convertToTimedPosition(event, services.clock.now()),
        precision: event.precision ?? 'exact',
      }),
    ),
  ];
}
