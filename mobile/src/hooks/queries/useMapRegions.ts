import { mapRegionEndpoints, type MapRegion } from '@kelok/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { DEVICE_QUERY_OPTIONS } from '@/api/deviceQueryOptions';
import { useAccountRuntime } from '@/hooks/useAccount';
import { REGION_LIST_QUERY_KEY } from '@/lib/maps/regionState';

const FREE_SPACE_POLL_INTERVAL_MS = 2000;

export function useOfferedRegionsQuery(): UseQueryResult<MapRegion[]> {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: REGION_LIST_QUERY_KEY,
    queryFn: async ({ signal }) => (await api.call(mapRegionEndpoints.list, {}, { signal })).items,
    staleTime: 0,
  });
}

export function useInstalledRegions(): MapRegion[] {
  return useStore(useAccountRuntime().offlineMaps.store, ({ installed }) => installed);
}

export function useFreeByteCount(): number | null {
  const { files } = useAccountRuntime();
  const { data = null } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['freeByteCount'],
    queryFn: () => files.getFreeByteCount(),
    staleTime: 0,
    refetchInterval: FREE_SPACE_POLL_INTERVAL_MS,
  });
  return data;
}
