import type { Outbox } from '@/lib/outbox/Outbox';
import { selectEntries } from '@/lib/outbox/outboxEntry';

import {
  createListingOperation,
  updateListingOperation,
  type ListingContent,
} from './listingOperations';

/** An edit of refused content replaces that content, behind which it would never be sent. */
export async function saveListingEdit(
  outbox: Outbox,
  listingId: string,
  content: ListingContent,
): Promise<void> {
  const entries = outbox.listEntries(listingId);
  const contentEntries = [
    ...selectEntries(entries, createListingOperation),
    ...selectEntries(entries, updateListingOperation),
  ];
  if (!contentEntries[0]?.failure) {
    return outbox.enqueue(updateListingOperation, listingId, { ...content, listingId });
  }
  await Promise.all(
    contentEntries.map((entry) =>
      outbox.retryEntry({ ...entry, payload: { ...entry.payload, ...content } }),
    ),
  );
}
