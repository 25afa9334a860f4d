import { refetchActiveQueries } from '@/lib/chat/refetchActiveQueries';
import type { OutboxContext } from '@/lib/outbox/outboxEntry';
import type { RealtimeClient } from '@/lib/realtime/RealtimeClient';

import { eventQueryKeys } from './eventQueryKeys';
import { convertToTimedPosition, updateTrackedRider } from './trackedRiders';

/** Applies socket events to the cached events and riders. Returns the functions that unsubscribe. */
export function syncEventQueries({ realtime, queryClient, services }: OutboxContext & { realtime: RealtimeClient }): (() => void)[] {
  const { all, lists, detail, riders } = eventQueryKeys;
  return [
    realtime.subscribe('ready', () => void refetchActiveQueries(queryClient, all)),
    realtime.subscribe('event_changed', ({ eventId }) => {
      for (const queryKey of [lists, detail(eventId), riders(eventId)]) void refetchActiveQueries(queryClient, queryKey);
    }),
    realtime.subscribe('riders_changed', ({ eventId }) => void refetchActiveQueries(queryClient, riders(eventId))),
    realtime.subscribe('position', (event) =>
      updateTrackedRider(queryClient, event, { position: convertToTimedPosition(event, services.clock.now()) }),
    ),
  ];
}
