import type { RideSignal } from '@kelok/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorText';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { getSharingResourceId, setSignalOperation } from '@/lib/events/eventOperations';
import { createRidersQueryOptions, type TrackedRider } from '@/lib/events/trackedRiders';
import { selectEntries } from '@/lib/outbox/outboxEntry';
import { isTracking } from '@/lib/recorder/RideRecorder';

/** No socket event announces the expiry of a signal. */
const REFETCH_INTERVAL_MS = 60_000;

export function useTrackedRidersQuery(eventId: string): UseQueryResult<TrackedRider[]> {
  const query = useQuery(createRidersQueryOptions(useAccountRuntime(), eventId));
  const { refetch } = query;
  // `refetchInterval` would never fire, because each position restarts it.
  useEffect(() => {
    const interval = setInterval(() => void refetch(), REFETCH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refetch]);
  return query;
}

/** The ride to which positions are being sent. Null while a recording waits to be resumed. */
export function useSharedEventId(): string | null {
  const { positionSharing, recorder } = useAccountRuntime();
  const { eventId } = useStore(positionSharing.store);
  const hasLocationUpdates = useStore(recorder.store, ({ ride }) => isTracking(ride));
  return hasLocationUpdates ? eventId : null;
}

interface OwnSignal {
  signal: RideSignal | null;
  isUnsent: boolean;
  setSignal: (signal: RideSignal | null) => void;
}

export function useOwnSignal(eventId: string, riders: readonly TrackedRider[]): OwnSignal {
  const { outbox, accountId } = useAccountRuntime();
  const unsentEntry = selectEntries(useOutboxEntries(), setSignalOperation).findLast(
    ({ payload, failure }) => payload.eventId === eventId && !failure,
  );
  const { mutate } = useMutation({
    mutationFn: (signal: RideSignal | null) =>
      outbox.enqueue(setSignalOperation, getSharingResourceId(eventId), { eventId, signal }),
    onError: useErrorToast(),
  });
  const source = unsentEntry?.payload ?? riders.find(({ id }) => id === accountId);
  return { signal: source?.signal ?? null, isUnsent: !!unsentEntry, setSignal: mutate };
}
