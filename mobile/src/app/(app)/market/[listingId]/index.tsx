import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListingDetail, PHOTO_ASPECT_RATIO } from '@/components/market/ListingDetail';
import { ListingFooter } from '@/components/market/ListingFooter';
import { ListingHeaderActions } from '@/components/market/ListingHeaderActions';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/queries/useListings';
import { navigateBack } from '@/lib/navigateBack';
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
  const { t } = useTranslation();
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { listing, query } = useListing(listingId);
  return (
    <Page>
      <View style={styles.topBar}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
        <View style={styles.spacer} />
        {listing && <ListingHeaderActions listing={listing} />}
      </View>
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
  topBar: { flexDirection: 'row', paddingHorizontal: SPACE.x2, paddingVertical: SPACE.x1 },
  spacer: { flex: 1 },
  skeletonBody: { padding: GUTTER, gap: SPACE.x3 },
});
