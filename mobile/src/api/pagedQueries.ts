import type { Page } from '@kelok/core';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Spread into `useInfiniteQuery` for a keyset-paginated endpoint. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Item>(lastPage: Page<Item>): string | null => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Rewrites the items of every cached page of the paged queries under `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}
