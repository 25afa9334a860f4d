import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RIDER_ROW_AVATAR_SIZE } from '@/components/riders/RiderRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

export function PostSkeleton(): ReactNode {
  return (
    <View style={styles.post}>
      <View style={styles.header}>
        <Skeleton
          width={RIDER_ROW_AVATAR_SIZE}
          height={RIDER_ROW_AVATAR_SIZE}
          borderRadius={CORNER.pill}
        />
        <View style={styles.names}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="25%" height={12} />
        </View>
      </View>
      <View style={styles.lines}>
        <Skeleton height={14} />
        <Skeleton width="60%" height={14} />
      </View>
      <Skeleton height={240} borderRadius={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: SPACE.x4, paddingVertical: SPACE.x4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3, paddingHorizontal: GUTTER },
  names: { flex: 1, gap: SPACE.x2 },
  lines: { gap: SPACE.x2, paddingHorizontal: GUTTER },
});
