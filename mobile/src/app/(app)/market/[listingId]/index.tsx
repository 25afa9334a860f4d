import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListingDetail, PHOTO_ASPECT_RATIO } from '@/components/market/ListingDetail';
import { ListingFooter } from '@/components/market/ListingFooter';
import { ListingHeaderActions } from '@/components/market/ListingHeaderActions';
import { BackBar } from '@/components/ui/BackBar';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/queries/useListings';
import { GUTTER, SPACE } from '@/theme/metrics';

function ListingSkeleton(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <>
      <Skeleton height={width / PHOTO_ASPECT_RATIO} borderRadius={0} />
      <View style={styles.skeletonBody}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="60%" height={34} />
        <Skeleton height={120} />
      </View>
    </>
  );
}

export default function ListingScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { listing, query } = useListing(listingId);
  return (
    <Page>
      <BackBar>{listing && <ListingHeaderActions listing={listing} />}</BackBar>
      {listing ? (
        <>
          <OfflineNotice />
          <ListingDetail listing={listing} />
          <ListingFooter listing={listing} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<ListingSkeleton />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  skeletonBody: { padding: GUTTER, gap: SPACE.x3 },
});
