import type { ListedRider } from '@kelok/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { RiderListQuery } from '@/hooks/queries/useRiders';
import { SPACE } from '@/theme/metrics';

import { RIDER_ROW_AVATAR_SIZE } from './RiderRow';

interface RiderListProps {
  query: RiderListQuery;
  /** Hides a rider whom an unsent change takes off the list. */
  isRemoved: (rider: ListedRider) => boolean;
  renderRider: (rider: ListedRider) => ReactElement;
  emptyState: ReactElement;
}

export function RiderList({
  query,
  isRemoved,
  renderRider,
  emptyState,
}: RiderListProps): ReactNode {
  return (
    <PagedList
      items={(query.data ?? []).filter((rider) => !isRemoved(rider))}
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
