import {
  listingEndpoints,
  listingSummarySchema,
  type Listing,
  type ListingFields,
  type SettableListingState,
} from '@kelok/core';
import type { QueryClient } from '@tanstack/react-query';

import { prependCachedItem, replaceCachedItem } from '@/api/pagedQueries';
import { ignoreNotFound } from '@/api/RequestError';
import type { Photo } from '@/lib/media/photo';
import { discardPhotos, sendWithPhotos } from '@/lib/media/sendWithPhotos';
import type { OutboxOperation } from '@/lib/outbox/outboxEntry';

import { listingQueryKeys } from './listingQueryKeys';

export interface ListingContent {
  fields: ListingFields;
  photos: Photo[];
}

/** Writes to the cache directly, so that the change stays if the signal drops again. */
function cacheListing(queryClient: QueryClient, listing: Listing): void {
  replaceCachedItem(queryClient, listingQueryKeys.lists, listingSummarySchema.parse(listing));
  void queryClient.invalidateQueries({ queryKey: listingQueryKeys.all });
  queryClient.setQueryData(listingQueryKeys.detail(listing.id), listing);
}

export const createListingOperation: OutboxOperation<
  ListingContent & { listingId: string; createdAt: string }
> = {
  type: 'listing.create',
  async send({ listingId, fields, photos }, context) {
    const listing = await sendWithPhotos(context, photos, (photoIds) =>
      context.api.call(listingEndpoints.create, { body: { ...fields, id: listingId, photoIds } }),
    );
    prependCachedItem(context.queryClient, listingQueryKeys.own, listing);
    cacheListing(context.queryClient, listing);
  },
  discard: ({ photos }, context) => discardPhotos(context, photos),
};

export const updateListingOperation: OutboxOperation<ListingContent & { listingId: string }> = {
  type: 'listing.update',
  async send({ listingId, fields, photos }, context) {
    const listing = await sendWithPhotos(context, photos, (photoIds) =>
      context.api
        .call(listingEndpoints.update, { params: { listingId }, body: { ...fields, photoIds } })
        .catch(ignoreNotFound),
    );
    if (listing) cacheListing(context.queryClient, listing);
  },
  discard: ({ photos }, context) => discardPhotos(context, photos),
};

export const setListingStateOperation: OutboxOperation<{
  listingId: string;
  state: SettableListingState;
}> = {
  type: 'listing.setState',
  async send({ listingId, state }, { api, queryClient }) {
    const listing = await api
      .call(listingEndpoints.setState, { params: { listingId }, body: { state } })
      .catch(ignoreNotFound);
    if (listing) cacheListing(queryClient, listing);
  },
};

export const setListingSavedOperation: OutboxOperation<{ listingId: string; isSaved: boolean }> = {
  type: 'listing.setSaved',
  async send({ listingId, isSaved }, { api, queryClient }) {
    const { save, unsave } = listingEndpoints;
    await api.call(isSaved ? save : unsave, { params: { listingId } }).catch(ignoreNotFound);
    queryClient.setQueryData<Listing>(
      listingQueryKeys.detail(listingId),
      (listing) => listing && { ...listing, isSaved },
    );
    void queryClient.invalidateQueries({ queryKey: listingQueryKeys.detail(listingId) });
    void queryClient.invalidateQueries({ queryKey: listingQueryKeys.saved });
  },
};

export const listingOperations = [
  createListingOperation,
  updateListingOperation,
  setListingStateOperation,
  setListingSavedOperation,
];
