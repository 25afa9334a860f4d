import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Typography } from '@/components/ui/Typography';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { PhotoOverlayButton } from './PhotoOverlayButton';

interface PhotoPageProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A dark page whose content fills the screen beneath a floating header and footer. */
export function PhotoPage({ title, footer, children }: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      {/* iOS's swipe to go back would take a drag that is meant for the photo. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <StatusBar style="light" />
      {children}
      <View style={[styles.bar, styles.header, { top: insets.top + SPACE.x3 }]}>
        <PhotoOverlayButton icon="x" label={t('common.close')} onPress={router.back} />
        {title !== '' && (
          <View style={styles.title}>
            <Typography variant="subheading" color="onInk" align="center">
              {title}
            </Typography>
          </View>
        )}
      </View>
      <View style={[styles.bar, styles.footer, { bottom: insets.bottom + SPACE.x4 }]}>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackdrop },
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: TARGET_SIZE.finger },
  footer: { gap: SPACE.x4 },
  // The background keeps the title legible over a bright photo.
  title: {
    flexShrink: 1,
    marginHorizontal: 'auto',
    paddingHorizontal: SPACE.x2,
    borderRadius: CORNER.small,
    backgroundColor: colors.photoBackdrop,
  },
}));
