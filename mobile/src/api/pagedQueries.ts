import type { Page } from '@kelok/core';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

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

export function removeCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  itemId: string,
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => id !== itemId),
  );
}

export function replaceCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  replacement: { id: string },
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === replacement.id ? replacement : item)),
  );
}

/** Moves the item if it is cached already, because an outbox write can be sent twice. */
export function prependCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: { id: string },
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}
