import { useWindowDimensions } from 'react-native';

import { NARROW_SCREEN_WIDTH } from './metrics';

/** True where layouts use their compact form. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
