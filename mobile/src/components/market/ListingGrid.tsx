import type { LatLng } from '@kelok/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ListingList } from '@/hooks/queries/useListings';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

import { CARD_PADDING, CARD_PHOTO_ASPECT_RATIO, ListingCard } from './ListingCard';

interface ListingGridProps extends ListingList {
  center: LatLng | null;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function ListingGridSkeleton(): ReactNode {
  const photoWidth = useWindowDimensions().width / 2 - GUTTER - CARD_PADDING;
  return (
    <View style={styles.skeleton}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.skeletonCard}>
          <Skeleton height={photoWidth / CARD_PHOTO_ASPECT_RATIO} borderRadius={CORNER.control} />
          <Skeleton width="70%" height={18} />
          <Skeleton width="45%" height={12} />
        </View>
      ))}
    </View>
  );
}

export function ListingGrid({
  listings,
  query,
  center,
  header,
  emptyState,
}: ListingGridProps): ReactNode {
  return (
    <PagedList
      items={listings}
      query={query}
      numColumns={2}
      renderItem={({ item }) => <ListingCard listing={item} center={center} />}
      ListHeaderComponent={header}
      skeleton={<ListingGridSkeleton />}
      emptyState={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - CARD_PADDING, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.x6 },
  skeletonCard: { width: '50%', gap: SPACE.x2, paddingHorizontal: CARD_PADDING },
});
