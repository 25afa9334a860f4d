import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isStalled?: boolean;
  isOnInk?: boolean;
}

export function ProgressBar({
  label,
  progress,
  isStalled = false,
  isOnInk = false,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(100 * progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnInk && styles.trackOnInk]}
    >
      <View style={[styles.fill, isStalled && styles.stalled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: CORNER.pill, backgroundColor: colors.control },
  trackOnInk: { backgroundColor: `${colors.onInk}33` },
  fill: { height: 6, backgroundColor: colors.highlight },
  stalled: { backgroundColor: colors.controlBorder },
}));
