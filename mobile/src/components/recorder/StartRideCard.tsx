import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { CORNER, GUTTER, SPACE } from '@/theme/metrics';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/useTheme';

/** It names crash detection only when a crash would reach a contact. */
function ProtectionCaption(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { safety, emergencyContacts } = useAccountRuntime();
  const count = useStore(emergencyContacts.store, ({ value }) => value?.length ?? 0);
  const isSupported = useStore(safety.crashMonitor.store, ({ phase }) => phase !== 'unsupported');
  const isProtected = isSupported && count > 0;
  return (
    <View style={styles.caption}>
      {isProtected && <Icon name="shield" size={13} color="onInkSubtle" />}
      <Typography variant="caption" color="onInkSubtle" style={styles.text}>
        {isProtected ? t('rides.protection', { count }) : t('recorder.worksOffline')}
      </Typography>
    </View>
  );
}

export function StartRideCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const status = useRecorderStatus();
  const title = t(status === 'idle' ? 'recorder.startRide' : 'recorder.backToRide');
  return (
    <Touchable label={title} onPress={() => router.push('/recorder')} style={styles.card}>
      <View style={styles.text}>
        <Typography variant="label" color="onInkSubtle">
          {t(`recorder.status.${status}`)}
        </Typography>
        <Typography variant={isNarrow ? 'smallHeading' : 'heading'} color="onInk">
          {title}
        </Typography>
        <ProtectionCaption />
      </View>
      <View style={styles.playCircle}>
        <Icon name={status === 'idle' ? 'play' : 'navigation'} size={26} color="onHighlight" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x3,
    padding: GUTTER,
    borderRadius: CORNER.card,
    backgroundColor: colors.ink,
  },
  text: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  playCircle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.highlight,
  },
}));
