import type { ReactNode } from 'react';

import type { ColorRole } from '@/theme/colors';
import { getTextStyle } from '@/theme/textStyles';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { Typography } from './Typography';

/** The longest price that fits a card at full size, in characters. */
const MAX_FULL_SIZE_LENGTH = 13;
const NARROW_MAX_FULL_SIZE_LENGTHS = { title: 10, subheading: 11 };

interface PriceTextProps {
  price: string;
  variant: 'title' | 'subheading';
  color?: ColorRole;
}

/** A longer price shrinks within the same line height, so that cards in a row stay aligned. */
export function PriceText({ price, variant, color }: PriceTextProps): ReactNode {
  const { fontSize = 0 } = getTextStyle(variant, 'latin');
  const maxLength = useIsNarrowScreen()
    ? NARROW_MAX_FULL_SIZE_LENGTHS[variant]
    : MAX_FULL_SIZE_LENGTH;
  const scale = Math.min(1, maxLength / price.length);
  return (
    <Typography
      variant={variant}
      color={color}
      numberOfLines={1}
      // For the phone's larger text sizes.
      adjustsFontSizeToFit
      style={{ fontSize: fontSize * scale }}
    >
      {price}
    </Typography>
  );
}
