import type { RiderSummary } from '@kelok/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { RiderListQuery } from '@/hooks/queries/useRiders';
import { SPACE } from '@/theme/metrics';

import { RIDER_ROW_AVATAR_SIZE } from './RiderRow';

interface RiderListProps<Rider> {
  /** The query's riders, with unsent changes applied. */
  riders: readonly Rider[];
  query: RiderListQuery;
  renderRider: (rider: Rider) => ReactElement;
  emptyState: ReactElement;
}

export function RiderList<Rider extends RiderSummary>({
  riders,
  query,
  renderRider,
  emptyState,
}: RiderListProps<Rider>): ReactNode {
  return (
    <PagedList
      items={riders}
      query={query}
      renderItem={({ item }) => renderRider(item)}
      skeleton={<SkeletonRows isRound pictureSize={RIDER_ROW_AVATAR_SIZE} />}
      emptyState={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.x2 },
});
