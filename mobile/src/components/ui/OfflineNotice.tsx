import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useAppRuntime';
import { GUTTER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Typography } from './Typography';

/** A quiet strip for a screen that shows saved content. It renders nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View aria-live="polite" style={styles.strip}>
      <Icon name="wifi-off" size={14} color="textSubtle" />
      <Typography variant="caption" color="textSubtle" style={styles.text}>
        {t('common.offlineNotice')}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.control,
  },
  text: { flex: 1 },
}));
