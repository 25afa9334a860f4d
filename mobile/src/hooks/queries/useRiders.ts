import { MAX_SEARCH_TEXT_LENGTH, riderEndpoints, type ListedRider } from '@kelok/core';
import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useAccountRuntime } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { riderQueryKeys } from '@/lib/riders/riderQueryKeys';

export type RiderListQuery = UseInfiniteQueryResult<ListedRider[]>;

/** Empty `text` gives the followed riders. The previous results stay while the next ones load. */
export function useRiderSearchQuery(text: string): RiderListQuery {
  const { api } = useAccountRuntime();
  const query = { text: Array.from(text.trim()).slice(0, MAX_SEARCH_TEXT_LENGTH).join('') };
  return usePagedQuery({
    queryKey: riderQueryKeys.search(query.text),
    queryFn: ({ signal }) => api.call(riderEndpoints.search, { query }, { signal }),
    placeholderData: keepPreviousData,
    meta: { isTransient: query.text !== '' },
  });
}

export function useSuggestedRidersQuery(): RiderListQuery {
  const { api } = useAccountRuntime();
  return usePagedQuery({
    queryKey: riderQueryKeys.suggested,
    queryFn: () => api.call(riderEndpoints.listSuggested, {}),
  });
}
