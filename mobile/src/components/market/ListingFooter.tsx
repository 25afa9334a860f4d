import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListingChatActions } from '@/components/chat/ListingChatActions';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAccount } from '@/hooks/useAccount';
import type { DisplayedListing } from '@/lib/market/pendingListings';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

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
  const styles = useStyles();
  const isSeller = useAccount().id === listing.seller.id;
  return (
    <View style={styles.footer}>
      {isSeller ? <SellerButtons listing={listing} /> : <ListingChatActions listing={listing} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
