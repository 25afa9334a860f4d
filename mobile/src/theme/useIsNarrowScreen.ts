import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
/** Applies to the width divided by the font scale, which measures how much text fits in a line. */
const MIN_REGULAR_SCALED_WIDTH = 320;

/** True where layouts use their compact form. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || width / fontScale < MIN_REGULAR_SCALED_WIDTH;
}
