import { discoverEndpoints, type DiscoveredRide, type DiscoverSearch } from '@kelok/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

export function useDiscoverQuery(search: DiscoverSearch): UseInfiniteQueryResult<DiscoveredRide[]> {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    queryKey: rideQueryKeys.discover(search),
    queryFn: ({ pageParam, signal }) =>
      api.call(discoverEndpoints.list, { query: { ...search, cursor: pageParam } }, { signal }),
  });
}
