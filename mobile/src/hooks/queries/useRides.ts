import {
  rideEndpoints,
  type Ride,
  type RideFields,
  type RideSummary,
  type RideTotals,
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
import { logError } from '@/lib/logError';
import { createRideUpload } from '@/lib/rides/createRideUpload';
import { applyPendingRideChanges, listPendingRides } from '@/lib/rides/pendingRides';
import { enqueueRideUpdate } from '@/lib/rides/queuedUploads';
import { createRideOperation, deleteRideOperation } from '@/lib/rides/rideOperations';
import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';
import { useSettingsStore } from '@/store/settingsStore';

import { useFollowRouteMutation } from './useSavedRoutes';

/** `rides` includes the writes that are still in the outbox. */
export function useRideHistory(): { rides: RideSummary[]; query: UseInfiniteQueryResult } {
  const { api } = useAccountRuntime();
  const rider = useOwnRiderSummary();
  const entries = useOutboxEntries();
  const query = usePagedQuery({
    queryKey: rideQueryKeys.history,
    queryFn: ({ pageParam }) => api.call(rideEndpoints.listOwn, { query: { cursor: pageParam } }),
  });
  const rides = [...listPendingRides(entries, rider), ...(query.data ?? [])];
  return { rides: applyPendingRideChanges(rides, entries), query };
}

/** The rides of any rider that the viewer may see; all of them when it is the viewer. */
export function useRiderRidesQuery(userId: string): UseInfiniteQueryResult<RideSummary[]> {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    queryKey: rideQueryKeys.byRider(userId),
    queryFn: ({ pageParam }) =>
      api.call(rideEndpoints.listByRider, { params: { userId }, query: { cursor: pageParam } }),
  });
}

export function useRide(rideId: string): { ride: Ride | undefined; query: UseQueryResult } {
  const { api } = useAccountRuntime();
  const rider = useOwnRiderSummary();
  const entries = useOutboxEntries();
  const pendingRide = listPendingRides(entries, rider).find(({ id }) => id === rideId);
  const query = useQuery({
    queryKey: rideQueryKeys.detail(rideId),
    queryFn: () => api.call(rideEndpoints.get, { params: { rideId } }),
    enabled: !pendingRide,
  });
  const storedRide = pendingRide ?? getAvailableData(query);
  return { ride: storedRide && applyPendingRideChanges([storedRide], entries)[0], query };
}

/** Includes the rides that are waiting to upload. Undefined until the server's totals are known. */
export function useRideTotals(since: string): RideTotals | undefined {
  const { api } = useAccountRuntime();
  const rider = useOwnRiderSummary();
  const pendingRides = listPendingRides(useOutboxEntries(), rider);
  const { data } = useQuery({
    queryKey: rideQueryKeys.totalsSince(since),
    queryFn: () => api.call(rideEndpoints.getOwnTotals, { query: { since } }),
  });
  if (!data) return undefined;
  return pendingRides
    .filter(({ startedAt }) => startedAt >= since)
    .reduce(
      (totals, ride) => ({
        rideCount: totals.rideCount + 1,
        distanceM: totals.distanceM + ride.distanceM,
        movingTimeS: totals.movingTimeS + ride.movingTimeS,
      }),
      data,
    );
}

export function useSaveRecordingMutation(): UseMutationResult<void, Error, RideFields> {
  const { recorder, outbox, accountId } = useAccountRuntime();
  const following = useFollowRouteMutation();
  return useMutation({
    async mutationFn(fields) {
      await recorder.finish((ride) =>
        outbox.enqueue(createRideOperation, ride.rideId, createRideUpload(ride, fields)),
      );
      useSettingsStore.setState({
        lastRideVisibility: { accountId, visibility: fields.visibility },
      });
      await following
        .mutateAsync(null)
        .catch((error: unknown) => logError('cannot clear the followed route', error));
    },
  });
}

export function useUpdateRideMutation(rideId: string): UseMutationResult<void, Error, RideFields> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    mutationFn: (fields) => enqueueRideUpdate(outbox, rideId, fields),
  });
}

export function useDeleteRideMutation(rideId: string): UseMutationResult<void, Error, void> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn() {
      // Also for a ride that was waiting to upload: only the server's reply may have been lost.
      await outbox.enqueueReplacement(deleteRideOperation, rideId, { rideId });
    },
  });
}
