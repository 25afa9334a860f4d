import { compareServicesNewestFirst, garageEndpoints, type ServiceEntry } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useFirstOutboxEntry, useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  applyChangeToEntries,
  type GarageChange,
  type GarageMotorcycle,
} from '@/lib/garage/garageChanges';
import { changeGarageOperation } from '@/lib/garage/garageOperations';
import { garageQueryKeys } from '@/lib/garage/garageQueryKeys';
import {
  applyPendingGarageChanges,
  findPendingRideMotorcycle,
  listPendingChanges,
} from '@/lib/garage/pendingGarage';
import { indexById } from '@/lib/indexById';

/** The last motorcycle ridden comes first. It includes the writes that are still in the outbox. */
export function useGarage(): { motorcycles: GarageMotorcycle[]; query: UseQueryResult } {
  const { api } = useAccountRuntime();
  const outboxEntries = useOutboxEntries();
  const query = useQuery({
    queryKey: garageQueryKeys.motorcycles,
    queryFn: () => api.call(garageEndpoints.list, {}),
  });
  return { motorcycles: applyPendingGarageChanges(query.data ?? [], outboxEntries), query };
}

export function useServiceEntries({ id: motorcycleId, latestEntries }: GarageMotorcycle): {
  entries: ServiceEntry[];
  query: UseInfiniteQueryResult;
} {
  const { api } = useAccountRuntime();
  const changes = listPendingChanges(useOutboxEntries(), motorcycleId);
  const query = usePagedQuery({
    queryKey: garageQueryKeys.entries(motorcycleId),
    queryFn: ({ pageParam }) =>
      api.call(garageEndpoints.listEntries, {
        params: { motorcycleId },
        query: { cursor: pageParam },
      }),
    // The server does not know a motorcycle that is still in the outbox.
    enabled: !changes.some(({ type }) => type === 'save'),
    initialData: { pages: [{ items: latestEntries, nextCursor: null }], pageParams: [undefined] },
    initialDataUpdatedAt: 0,
  });
  // A saved entry is in every cached page until the pages are fetched again.
  const entryById = indexById(query.data ?? []);
  const entries = changes.reduce(applyChangeToEntries, [...entryById.values()]);
  return { entries: entries.sort(compareServicesNewestFirst), query };
}

export function useGarageMutation(
  motorcycleId: string,
): UseMutationResult<void, Error, GarageChange[]> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn(changes) {
      for (const change of changes) {
        const payload = { motorcycleId, change };
        await (change.type === 'delete'
          ? outbox.enqueueReplacement(changeGarageOperation, motorcycleId, payload)
          : outbox.enqueue(changeGarageOperation, motorcycleId, payload));
      }
    },
  });
}

/** Undefined while unknown, and null for a ride on no motorcycle of the garage. */
export function useRideMotorcycleId(rideId: string): string | null | undefined {
  const { api } = useAccountRuntime();
  const pending = findPendingRideMotorcycle(useOutboxEntries(), rideId);
  const isSent = useFirstOutboxEntry(rideId) === undefined;
  const { data } = useQuery({
    queryKey: garageQueryKeys.rideMotorcycle(rideId),
    queryFn: () => api.call(garageEndpoints.getRideMotorcycle, { params: { rideId } }),
    enabled: isSent,
  });
  return (pending ?? data)?.motorcycleId;
}
