import {
  getLocalCurrency,
  isCurrencyRequired,
  listingEndpoints,
  type LatLng,
  type ListingSort,
  type ListingSummary,
  type Page,
} from '@kelok/core';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getAvailableData } from '@/api/getAvailableData';
import { useAccount, useAccountRuntime } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ListingFilters } from '@/lib/market/listingFilters';
import { createListingOperation, type ListingContent } from '@/lib/market/listingOperations';
import { listingQueryKeys } from '@/lib/market/listingQueryKeys';
import {
  applyPendingListingChanges,
  listPendingListings,
  type DisplayedListing,
  type DisplayedSummary,
} from '@/lib/market/pendingListings';

export interface ListingList {
  /** Includes the writes that are still in the outbox. */
  listings: DisplayedSummary[];
  query: UseInfiniteQueryResult;
}

export function useListingSearch(
  { lat, lng }: LatLng,
  search: ListingFilters & { text: string; sort: ListingSort },
): ListingList {
  const { api, queryClient } = useAccountRuntime();
  const entries = useOutboxEntries();
  const isOnline = useIsOnline();
  const currency =
    search.currency ?? (isCurrencyRequired(search) ? getLocalCurrency({ lat, lng }) : undefined);
  // A string, because an object in a key prefix also matches objects with more fields.
  const searchKey = [...listingQueryKeys.browse, JSON.stringify(search)];
  const query = usePagedQuery({
    queryKey: [...searchKey, lat, lng],
    queryFn: ({ pageParam }) =>
      api.call(listingEndpoints.browse, {
        query: { ...search, currency, lat, lng, cursor: pageParam },
      }),
    // A rider who has moved since losing the signal still sees the results of the last centre.
    placeholderData: isOnline
      ? undefined
      : () =>
          queryClient
            .getQueriesData<InfiniteData<Page<ListingSummary>, string | undefined>>({
              queryKey: searchKey,
            })
            .findLast(([, data]) => data)?.[1],
    meta: { isTransient: search.text !== '' },
  });
  return { listings: applyPendingListingChanges(query.data ?? [], entries), query };
}

export function useOwnListings(): ListingList {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const pendingListings = listPendingListings(entries, useAccount());
  const query = usePagedQuery({
    queryKey: listingQueryKeys.own,
    queryFn: ({ pageParam }) =>
      api.call(listingEndpoints.listOwn, { query: { cursor: pageParam } }),
  });
  return {
    listings: applyPendingListingChanges([...pendingListings, ...(query.data ?? [])], entries),
    query,
  };
}

export function useSavedListings(): ListingList {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const query = usePagedQuery({
    queryKey: listingQueryKeys.saved,
    queryFn: ({ pageParam }) =>
      api.call(listingEndpoints.listSaved, { query: { cursor: pageParam } }),
  });
  const savedListings = (query.data ?? []).map((listing) => ({ ...listing, isSaved: true }));
  return {
    listings: applyPendingListingChanges(savedListings, entries).filter(({ isSaved }) => isSaved),
    query,
  };
}

export function useListing(listingId: string): {
  listing: DisplayedListing | undefined;
  query: UseQueryResult;
} {
  const { api } = useAccountRuntime();
  const entries = useOutboxEntries();
  const pendingListing = listPendingListings(entries, useAccount()).find(
    ({ id }) => id === listingId,
  );
  const query = useQuery({
    queryKey: listingQueryKeys.detail(listingId),
    queryFn: () => api.call(listingEndpoints.get, { params: { listingId } }),
    enabled: !pendingListing,
    // A buyer acts on the price and the state, so they are checked on each visit.
    staleTime: 0,
  });
  const listing = pendingListing ?? getAvailableData(query);
  return {
    listing: listing && applyPendingListingChanges<DisplayedListing>([listing], entries)[0],
    query,
  };
}

export function useCreateListingMutation(
  listingId: string,
): UseMutationResult<void, Error, ListingContent> {
  const { outbox, services } = useAccountRuntime();
  return useMutation({
    mutationFn(content) {
      const createdAt = new Date(services.clock.now()).toISOString();
      return outbox.enqueue(createListingOperation, listingId, {
        ...content,
        listingId,
        createdAt,
      });
    },
  });
}
