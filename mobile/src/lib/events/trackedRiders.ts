import { eventEndpoints, type AgedPosition, type LiveRider, type TimedPosition } from '@kelok/core';
import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import type { RuntimeContext } from '@/lib/runtime/RuntimeContext';

import { eventQueryKeys } from './eventQueryKeys';

const UNUSED_RIDERS_TIMEOUT_MS = 60_000;

/** A `LiveRider` on the phone's clock, at the newest of their shared position and their alert's. */
export interface TrackedRider extends Omit<LiveRider, 'position' | 'alert'> {
  position: TimedPosition | null;
  alertKind: 'crash' | 'sos' | null;
}

/** Ranks an alert above a signal, and a signal above neither. */
export function getUrgency({ alertKind, signal }: TrackedRider): number {
  if (alertKind) return 2;
  return signal ? 1 : 0;
}

export function convertToTimedPosition(
  { lat, lng, ageMs }: AgedPosition,
  nowMs: number,
): TimedPosition {
  return { lat, lng, seenAtMs: nowMs - ageMs };
}

function createTrackedRider(
  { position, alert, ...rider }: LiveRider,
  cachedRider: TrackedRider | undefined,
  nowMs: number,
): TrackedRider {
  const isExact = rider.precision === 'exact';
  // The meeting point must not stand in for the place where a rider needs help.
  const sharedPosition = isExact || !alert ? position : null;
  const positions = [sharedPosition, alert?.position].flatMap((aged) =>
    aged ? convertToTimedPosition(aged, nowMs) : [],
  );
  // A `position` event can overtake the response.
  if (rider.isSharing && isExact && cachedRider?.precision === 'exact' && cachedRider.position)
    positions.push(cachedRider.position);
  const [newestPosition = null] = positions.sort((a, b) => b.seenAtMs - a.seenAtMs);
  return { ...rider, position: newestPosition, alertKind: alert?.kind ?? null };
}

/** Other riders' positions are never written to the phone's storage. */
export function createRidersQueryOptions(
  { api, queryClient, services }: RuntimeContext,
  eventId: string,
): FetchQueryOptions<TrackedRider[]> {
  const queryKey = eventQueryKeys.riders(eventId);
  return {
    queryKey,
    async queryFn() {
      const { items } = await api.call(eventEndpoints.listLiveRiders, { params: { eventId } });
      const cachedRiders = queryClient.getQueryData<TrackedRider[]>(queryKey);
      const nowMs = services.clock.now();
      return items.map((rider) =>
        createTrackedRider(
          rider,
          cachedRiders?.find(({ id }) => id === rider.id),
          nowMs,
        ),
      );
    },
    staleTime: 0,
    gcTime: UNUSED_RIDERS_TIMEOUT_MS,
    meta: { isTransient: true },
  };
}

/** Keeps the identity of every other rider, so that their markers are not rendered again. */
export function updateTrackedRider(
  queryClient: QueryClient,
  { eventId, userId }: { eventId: string; userId: string },
  changes: Partial<TrackedRider>,
): void {
  queryClient.setQueryData<TrackedRider[]>(eventQueryKeys.riders(eventId), (riders) =>
    riders?.map((rider) => (rider.id === userId ? { ...rider, ...changes } : rider)),
  );
}
