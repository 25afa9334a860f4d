import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionCard } from '@/components/ui/ActionCard';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { SPACE } from '@/theme/metrics';

/** It names crash detection only when a crash would reach a contact. */
function ProtectionCaption(): ReactNode {
  const { t } = useTranslation();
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
  const status = useRecorderStatus();
  return (
    <ActionCard
      eyebrow={t(`recorder.status.${status}`)}
      title={t(status === 'idle' ? 'recorder.startRide' : 'recorder.backToRide')}
      icon={status === 'idle' ? 'play' : 'navigation'}
      onPress={() => router.push('/recorder')}
    >
      {status === 'interrupted' || status === 'stopped' ? (
        <Typography variant="caption" color="onInkSubtle">
          {t(`recorder.banner.${status}`)}
        </Typography>
      ) : (
        <ProtectionCaption />
      )}
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 },
  text: { flex: 1 },
});
