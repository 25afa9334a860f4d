import { privacyZoneEndpoints, type NewPrivacyZone, type PrivacyZone } from '@kelok/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccountRuntime } from '@/hooks/useAccount';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { indexById } from '@/lib/indexById';
import { selectEntries } from '@/lib/outbox/outboxEntry';
import { createZoneOperation, deleteZoneOperation } from '@/lib/rides/privacyZoneOperations';
import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

/** The zones that the server has not applied yet. */
export function usePendingPrivacyZones(): PrivacyZone[] {
  return selectEntries(useOutboxEntries(), createZoneOperation).map(({ payload }) => payload);
}

/** `zones` includes the writes that are still in the outbox. */
export function usePrivacyZones(): { zones: PrivacyZone[]; query: UseQueryResult } {
  const { api } = useAccountRuntime();
  const pendingZones = usePendingPrivacyZones();
  const deletions = selectEntries(useOutboxEntries(), deleteZoneOperation);
  const query = useQuery({
    queryKey: rideQueryKeys.privacyZones,
    queryFn: async () => (await api.call(privacyZoneEndpoints.list, {})).items,
  });
  const zoneById = indexById([...pendingZones, ...(query.data ?? [])]);
  for (const { payload } of deletions) zoneById.delete(payload.zoneId);
  return { zones: [...zoneById.values()], query };
}

export function useCreateZoneMutation(): UseMutationResult<
  void,
  Error,
  Omit<NewPrivacyZone, 'id'>
> {
  const { outbox, services } = useAccountRuntime();
  return useMutation({
    mutationFn(fields) {
      const createdAt = new Date(services.clock.now()).toISOString();
      const zone = { ...fields, id: randomUUID(), createdAt };
      return outbox.enqueue(createZoneOperation, zone.id, zone);
    },
  });
}

/** The id is the variable, because a list can recycle the row while its confirmation is open. */
export function useDeleteZoneMutation(): UseMutationResult<void, Error, string> {
  const { outbox } = useAccountRuntime();
  return useMutation({
    async mutationFn(zoneId) {
      await outbox.enqueueReplacement(deleteZoneOperation, zoneId, { zoneId });
    },
  });
}
