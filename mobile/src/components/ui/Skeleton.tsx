import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = CORNER.small,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.control }} />;
}

/** The shape of a list whose rows have a picture and two lines of text. */
export function SkeletonRows({
  pictureSize,
  isRound = false,
}: {
  pictureSize: number;
  isRound?: boolean;
}): ReactNode {
  return [0, 1, 2, 3].map((index) => (
    <View key={index} style={styles.row}>
      <Skeleton
        width={pictureSize}
        height={pictureSize}
        borderRadius={isRound ? CORNER.pill : CORNER.control}
      />
      <View style={styles.lines}>
        <Skeleton width="65%" height={16} />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
  },
  lines: { flex: 1, gap: SPACE.x2 },
});
