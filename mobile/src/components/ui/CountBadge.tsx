import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Typography } from './Typography';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws nothing for 0. Screen readers skip it, so put the count in its control's label. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Typography variant="tab" color="onAction" maxFontSizeMultiplier={1.15} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
