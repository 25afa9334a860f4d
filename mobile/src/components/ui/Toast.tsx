import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from '@/store/toastStore';
import { CORNER, FLOATING_SHADOW, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 4000;
/** Below the page header, where neither the keyboard nor the tab bar covers it. */
const TOP_OFFSET = 88;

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
      <Icon name="info" size={20} color="onAction" />
      <Typography variant="captionStrong" color="onAction" style={styles.message}>
        {toast.message}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACE.x3,
    right: SPACE.x3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    minHeight: 64,
    paddingHorizontal: SPACE.x4,
    paddingVertical: SPACE.x3,
    // Separates the toast from an ink-filled control beneath it.
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: CORNER.card,
    backgroundColor: colors.action,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
