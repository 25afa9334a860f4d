import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { GUTTER, SPACE } from '@/theme/metrics';

export function SettingsSkeleton(): ReactNode {
  return [0, 1, 2].map((index) => (
    <View key={index} style={styles.section}>
      <Skeleton width="25%" height={12} />
      <Skeleton width="55%" height={20} />
      <Skeleton width="80%" height={14} />
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: SPACE.x3, paddingHorizontal: GUTTER, paddingTop: SPACE.x8 },
});
