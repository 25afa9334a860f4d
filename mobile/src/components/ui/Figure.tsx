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
    <View style={styles.figure}>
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
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { flexShrink: 1 },
  unit: { flexShrink: 0 },
});
