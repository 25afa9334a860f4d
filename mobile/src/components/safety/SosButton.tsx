import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOpenAlerts } from '@/hooks/queries/useAlerts';
import { findUnfinishedAlert } from '@/lib/safety/localAlert';
import { CORNER, FLOATING_SHADOW, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

/** Opens the SOS screen. The small one is filled while an alert is open. */
export function SosButton({ size = 'finger' }: { size?: keyof typeof TARGET_SIZE }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasOpenAlert = !!findUnfinishedAlert(useOpenAlerts());
  const isFilled = size === 'glove' || hasOpenAlert;
  return (
    <Touchable
      label={t('safety.sos.title')}
      onPress={() => router.navigate('/sos')}
      style={styles.target}
    >
      <View style={[styles.shape, styles[size], isFilled && styles.filled]}>
        <Typography
          variant="smallFigure"
          color={isFilled ? 'onEmergency' : 'statusError'}
          style={size === 'finger' && styles.smallText}
        >
          {t('safety.sos.title')}
        </Typography>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', minHeight: TARGET_SIZE.finger },
  shape: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.statusError,
    borderRadius: CORNER.pill,
  },
  finger: { minHeight: 34, paddingHorizontal: SPACE.x3 },
  glove: { width: TARGET_SIZE.glove, height: TARGET_SIZE.glove, boxShadow: FLOATING_SHADOW },
  filled: { borderColor: colors.emergency, backgroundColor: colors.emergency },
  smallText: { fontSize: 15, lineHeight: 21, letterSpacing: 0.8 },
}));
