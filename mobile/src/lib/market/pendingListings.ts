import type { Account, Listing, ListingSummary } from '@kelok/core';

import { releaseReservationOperation } from '@/lib/chat/chatOperations';
import { indexById } from '@/lib/indexById';
import type { Photo } from '@/lib/media/photo';
import { selectEntries, type OutboxEntry } from '@/lib/outbox/outboxEntry';

import {
  createListingOperation,
  setListingSavedOperation,
  setListingStateOperation,
  updateListingOperation,
} from './listingOperations';

/** As a screen shows it: some photos may still be on the phone. */
export type DisplayedSummary = Omit<ListingSummary, 'photoUrls'> & { photoUrls: Photo[] };
export type DisplayedListing = Omit<Listing, 'photoUrls'> & DisplayedSummary;

/** Returns the listings that are waiting to be published, newest first. */
export function listPendingListings(
  entries: readonly OutboxEntry[],
  account: Account,
): DisplayedListing[] {
  return selectEntries(entries, createListingOperation)
    .reverse()
    .map(({ payload }) => ({
      ...payload.fields,
      id: payload.listingId,
      state: 'active',
      hidden: false,
      createdAt: payload.createdAt,
      photoUrls: payload.photos,
      seller: { id: account.id, username: account.username ?? '', avatarUrl: account.avatarUrl },
      sellerJoinedAt: account.createdAt,
      isSaved: false,
    }));
}

/** Applies unsent writes and removes repeated ids. A refused edit stays, so that its text is not lost. */
export function applyPendingListingChanges<Item extends DisplayedSummary>(
  listings: readonly Item[],
  entries: readonly OutboxEntry[],
): Item[] {
  const listingById = indexById(listings);
  const sendableEntries = entries.filter(({ failure }) => !failure);

  function changeListing(listingId: string, changes: Partial<DisplayedListing>): void {
    const listing = listingById.get(listingId);
    if (listing) listingById.set(listingId, { ...listing, ...changes });
  }

  for (const { payload } of selectEntries(entries, updateListingOperation)) {
    changeListing(payload.listingId, { ...payload.fields, photoUrls: payload.photos });
  }
  for (const { payload } of selectEntries(sendableEntries, releaseReservationOperation)) {
    changeListing(payload.listingId, { state: 'active' });
  }
  for (const { payload } of selectEntries(sendableEntries, setListingStateOperation)) {
    changeListing(payload.listingId, { state: payload.state });
  }
  for (const { payload } of selectEntries(sendableEntries, setListingSavedOperation)) {
    changeListing(payload.listingId, { isSaved: payload.isSaved });
  }
  return [...listingById.values()];
}
