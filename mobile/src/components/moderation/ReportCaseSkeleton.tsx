import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { Skeleton, SkeletonRow } from '@/components/ui/Skeleton';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

/** The shape of two cases: a rider, the reported content and two lines of facts. */
export function ReportCaseSkeleton(): ReactNode {
  return [0, 1].map((index) => (
    <View key={index}>
      <SkeletonRow pictureSize={RIDER_ROW_AVATAR_SIZE} isRound />
      <View style={styles.body}>
        <Skeleton height={96} borderRadius={CORNER.control} />
        <Skeleton width="80%" height={12} />
        <Skeleton width="55%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  body: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
