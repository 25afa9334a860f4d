import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';

import { PROFILE_AVATAR_SIZE } from './ProfileIdentity';

export function ProfileSkeleton(): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.identity}>
        <Skeleton
          width={PROFILE_AVATAR_SIZE}
          height={PROFILE_AVATAR_SIZE}
          borderRadius={CORNER.pill}
        />
        <View style={styles.lines}>
          <Skeleton width="35%" height={12} />
          <Skeleton width="70%" height={24} />
          <Skeleton width="80%" height={12} />
        </View>
      </View>
      <Skeleton width="85%" height={16} />
      <Skeleton height={76} />
      <Skeleton width="60%" height={36} borderRadius={CORNER.pill} />
      <Skeleton height={86} borderRadius={CORNER.card} />
      <Skeleton height={50} borderRadius={CORNER.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: GUTTER, gap: SPACE.x4 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x4 },
  lines: { flex: 1, gap: SPACE.x2 },
});
