import { discoverEndpoints, type DiscoveredRide, type DiscoverSearch } from '@kelok/core';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { CURSOR_PAGINATION, flattenPages } from '@/api/pagedQueries';
import { useAccountRuntime } from '@/hooks/useAccount';
import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

export function useDiscoverQuery(search: DiscoverSearch): UseInfiniteQueryResult<DiscoveredRide[]> {
  const { api } = useAccountRuntime();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: rideQueryKeys.discover(search),
    queryFn: ({ pageParam, signal }) =>
      api.call(discoverEndpoints.list, { query: { ...search, cursor: pageParam } }, { signal }),
    select: flattenPages<DiscoveredRide>,
  });
}
