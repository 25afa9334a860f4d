import type { ReactNode } from 'react';

import { ListingChatActions } from '@/components/chat/ListingChatActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { PageFooter } from '@/components/ui/PageFooter';
import { useAccount } from '@/hooks/useAccount';
import type { DisplayedListing } from '@/lib/market/pendingListings';

import { useSellerActions } from './useSellerActions';

function SellerButtons({ listing }: { listing: DisplayedListing }): ReactNode {
  const { markSold, relist, release } = useSellerActions(listing);
  if (listing.state === 'sold' || listing.state === 'removed') return <ActionButton {...relist} />;
  return (
    <>
      <ActionButton {...markSold} />
      {listing.state === 'reserved' && (
        <ActionButton {...release} appearance="outlined" size="compact" />
      )}
    </>
  );
}

export function ListingFooter({ listing }: { listing: DisplayedListing }): ReactNode {
  const isSeller = useAccount().id === listing.seller.id;
  return (
    <PageFooter>
      {isSeller ? <SellerButtons listing={listing} /> : <ListingChatActions listing={listing} />}
    </PageFooter>
  );
}
