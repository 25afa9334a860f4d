import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import type { ColorRole } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const STROKE_WIDTH = 12;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  color: ColorRole;
  trackColor: ColorRole;
}

/** Lies behind the other children of a parent that is `size` wide and high. */
export function ProgressRing({ size, progress, color, trackColor }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CircularProgress
        size={size}
        width={STROKE_WIDTH}
        fill={progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors[trackColor]}
      />
    </View>
  );
}
