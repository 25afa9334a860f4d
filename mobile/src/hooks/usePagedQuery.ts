import type { Page } from '@kelok/core';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { flattenPages } from '@/api/pagedQueries';

type PagedQueryOptions<Item> = Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | undefined>,
  'initialPageParam' | 'getNextPageParam' | 'select'
>;

/** Reads a keyset-paginated endpoint. `pageParam` is the cursor, and `data` joins the loaded pages. */
export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
  });
}
