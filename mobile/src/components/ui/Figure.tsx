import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextVariant } from '@/theme/textStyles';

import { Typography } from './Typography';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: TextVariant;
  isOnInk?: boolean;
}

/** A large condensed numeral with a small unit. */
export function Figure({
  value,
  unit,
  variant = 'figure',
  isOnInk = false,
}: FigureProps): ReactNode {
  return (
    <View style={[styles.figure, variant !== 'hero' && styles.wrapping]}>
      <Typography
        variant={variant}
        color={isOnInk ? 'onInk' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Typography>
      {!!unit && (
        <Typography
          variant={variant === 'hero' ? 'input' : 'caption'}
          color={isOnInk ? 'onInkSubtle' : 'textSubtle'}
          style={styles.unit}
        >
          {unit}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', columnGap: 3 },
  // The hero figure changes every second, so it shrinks instead and keeps its height.
  wrapping: { flexWrap: 'wrap' },
  value: { flexShrink: 1 },
  unit: { flexShrink: 0 },
});
