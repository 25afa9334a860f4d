import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** Buttons that stay in view while the page scrolls. */
export function PageFooter({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.footer, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACE.x3,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.x3,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
