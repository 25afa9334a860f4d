import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fits a currency symbol and ten grouped digits at a font scale of 1. */
const MIN_WIDTH = 156;

/** Holds a price field in a row with `flexWrap`, which then wraps before the digits are cut off. */
export function PriceColumn({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  // No `flexShrink`: Yoga ignores the `flexBasis` of a row's only child that both grows and shrinks.
  return (
    <View style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale, maxWidth: '100%' }}>
      {children}
    </View>
  );
}
