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

interface SkeletonRowProps {
  pictureSize: number;
  isRound?: boolean;
}

/** The shape of a row that has a picture and two lines of text. */
export function SkeletonRow({ pictureSize, isRound = false }: SkeletonRowProps): ReactNode {
  return (
    <View style={styles.row}>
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
  );
}

export function SkeletonRows(props: SkeletonRowProps): ReactNode {
  return [0, 1, 2, 3].map((index) => <SkeletonRow key={index} {...props} />);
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
