import type { ViewStyle } from 'react-native';

import type { Colors } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

/** A row of a list: centred content with a rule beneath it. */
export function createRowStyle(colors: Colors): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    paddingVertical: SPACE.x3,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  };
}
