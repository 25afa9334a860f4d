import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportMenuButton } from '@/components/reports/ReportMenuButton';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/hooks/useAccount';
import { useOutboxMutation } from '@/hooks/useOutboxMutation';
import { setListingSavedOperation } from '@/lib/market/listingOperations';
import type { DisplayedListing } from '@/lib/market/pendingListings';

import { useSellerActions } from './useSellerActions';

function SellerHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const { edit, remove } = useSellerActions(listing);
  return (
    <>
      <IconButton {...edit} />
      {listing.state !== 'removed' && <IconButton {...remove} />}
    </>
  );
}

function BuyerHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const { t } = useTranslation();
  const saving = useOutboxMutation(setListingSavedOperation, listing.id);
  const { id: listingId, isSaved } = listing;
  return (
    <>
      <IconButton
        icon="bookmark"
        label={t(isSaved ? 'market.unsave' : 'market.save')}
        appearance={isSaved ? 'filled' : 'plain'}
        onPress={() => saving.mutate({ listingId, isSaved: !isSaved })}
      />
      <ReportMenuButton
        title={listing.title}
        rider={listing.seller}
        target={{ targetType: 'listing', targetId: listingId }}
      />
    </>
  );
}

export function ListingHeaderActions({ listing }: { listing: DisplayedListing }): ReactNode {
  const isSeller = useAccount().id === listing.seller.id;
  return isSeller ? (
    <SellerHeaderActions listing={listing} />
  ) : (
    <BuyerHeaderActions listing={listing} />
  );
}
