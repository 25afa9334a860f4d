import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/useTheme';

interface PageProps {
  /** The edges that stay clear of system bars. A tab passes `top`; a full-bleed map, `bottom`. */
  safeEdges?: 'both' | 'top' | 'bottom';
  children: ReactNode;
}

export function Page({ safeEdges = 'both', children }: PageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingTop = safeEdges === 'bottom' ? 0 : insets.top;
  const paddingBottom = safeEdges === 'top' ? 0 : insets.bottom;
  return <View style={[styles.page, { paddingTop, paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
