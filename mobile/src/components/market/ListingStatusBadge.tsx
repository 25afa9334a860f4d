import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/Notice';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';
import { createListingOperation, updateListingOperation } from '@/lib/market/listingOperations';
import type { DisplayedSummary } from '@/lib/market/pendingListings';

const STATUS_TONES = {
  failed: 'error',
  sending: 'info',
  hidden: 'error',
  reserved: 'highlight',
  sold: 'success',
  removed: 'neutral',
} satisfies Record<string, Tone>;
type ListingStatus = keyof typeof STATUS_TONES;

/** Null for a listing that is simply for sale. */
export function useListingStatus({ id, state, hidden }: DisplayedSummary): ListingStatus | null {
  const entry = useFirstOutboxEntry(id);
  if (entry?.failure) return 'failed';
  if (hidden) return 'hidden';
  if (state !== 'active') return state;
  const isSending = [createListingOperation, updateListingOperation].some(
    ({ type }) => type === entry?.type,
  );
  return isSending ? 'sending' : null;
}

export function ListingStatusBadge({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`market.status.${status}`)} tone={STATUS_TONES[status]} />;
}
