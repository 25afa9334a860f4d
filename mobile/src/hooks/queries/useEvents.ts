import {
  eventEndpoints,
  isOpenEvent,
  type EventPeriod,
  type EventSummary,
  type GroupEvent,
} from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getAvailableData } from '@/api/getAvailableData';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useOwnRiderSummary } from '@/hooks/useOwnRiderSummary';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { eventQueryKeys } from '@/lib/events/eventQueryKeys';
import { applyPendingEventChanges, listPendingEvents } from '@/lib/events/pendingEvents';
import { indexById } from '@/lib/indexById';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

export function useGroupEvents(
  groupId: string,
  period: EventPeriod,
): { events: EventSummary[]; query: UseInfiniteQueryResult } {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const query = usePagedQuery({
    queryKey: eventQueryKeys.groupList(groupId, period),
    queryFn: ({ pageParam }) =>
      api.call(eventEndpoints.listByGroup, {
        params: { groupId },
        query: { period, cursor: pageParam },
      }),
    staleTime: 0,
  });
  const isUpcoming = period === 'upcoming';
  const eventById = indexById([...listPendingEvents(entries), ...(query.data ?? [])]);
  const events = [...eventById.values()]
    .map((event) => applyPendingEventChanges(event, entries))
    .filter((event) => event.groupId === groupId && isOpenEvent(event) === isUpcoming)
    .sort((a, b) => (Date.parse(a.startsAt) - Date.parse(b.startsAt)) * (isUpcoming ? 1 : -1));
  return { events, query };
}

/** The planned and live events that the rider has joined, live rides first. */
export function useOwnEvents(): EventSummary[] {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const { data } = useQuery({
    queryKey: eventQueryKeys.own,
    queryFn: () => api.call(eventEndpoints.listOwn, {}),
    staleTime: 0,
  });
  return (data?.items ?? [])
    .map((event) => applyPendingEventChanges(event, entries))
    .filter((event) => event.isParticipant && isOpenEvent(event));
}

export function useGroupEvent(eventId: string): {
  event: GroupEvent | undefined;
  query: UseQueryResult;
} {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const ownRider = useOwnRiderSummary();
  const pendingEvent = listPendingEvents(entries).find(({ id }) => id === eventId);
  const query = useQuery({
    queryKey: eventQueryKeys.detail(eventId),
    queryFn: () => api.call(eventEndpoints.get, { params: { eventId } }),
    enabled: !pendingEvent,
    staleTime: 0,
  });
  const storedEvent = pendingEvent ?? getAvailableData(query);
  if (!storedEvent) return { event: undefined, query };

  const event = applyPendingEventChanges(storedEvent, entries);
  const others = event.participants.filter(({ id }) => id !== ownRider.id);
  return {
    event: { ...event, participants: event.isParticipant ? [ownRider, ...others] : others },
    query,
  };
}

/** Queues a write to an event's fields, state or participants. */
export function useEventMutation<Payload extends { eventId: string }>(
  operation: OutboxOperation<Payload>,
): UseMutationResult<void, Error, Payload> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    mutationFn: (payload) => outbox.enqueue(operation, payload.eventId, payload),
  });
}
