import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/store/toastStore';
import { CORNER, FLOATING_SHADOW, GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Typography } from './Typography';

const TOAST_DURATION_MS = 4000;
/** Below the page header, where neither the keyboard nor the tab bar covers it. */
const TOP_OFFSET = 96;

/** Mounted once at the root; `showToast` fills it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
      <Typography variant="captionStrong" color="onAction">
        {toast.message}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    marginHorizontal: GUTTER,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
    borderRadius: CORNER.control,
    backgroundColor: colors.action,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
