import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { MapStatusPill } from '@/components/map/MapStatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { useEmergencyContacts } from '@/hooks/queries/useEmergencyContacts';
import { useAccountRuntime } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useAppRuntime';
import { useNow } from '@/hooks/useNow';
import { getSensorHealth } from '@/lib/safety/CrashMonitor';
import { TARGET_SIZE } from '@/theme/metrics';

const APPEARANCES = {
  off: { icon: 'shield', color: 'textSubtle' },
  starting: { icon: 'shield', color: 'textSubtle' },
  sampling: { icon: 'shield', color: 'statusOk' },
  offline: { icon: 'wifi-off', color: 'text' },
  silent: { icon: 'shield-off', color: 'statusError' },
  unsupported: { icon: 'shield-off', color: 'statusError' },
  noContact: { icon: 'user-plus', color: 'statusError' },
  unsavedContact: { icon: 'upload-cloud', color: 'statusError' },
} as const;

function useProtectionStatus(): keyof typeof APPEARANCES {
  const { safety, emergencyContacts } = useAccountRuntime();
  const nowMs = useNow(1000);
  const health = useStore(safety.crashMonitor.store, (sensor) => getSensorHealth(sensor, nowMs));
  const hasSavedContact = useStore(emergencyContacts.store, ({ value }) => !!value?.length);
  const hasContact = !!useEmergencyContacts()?.length;
  const isOnline = useIsOnline();

  if (health === 'unsupported') return health;
  if (!hasContact) return 'noContact';
  if (!hasSavedContact) return 'unsavedContact';
  return health === 'sampling' && !isOnline ? 'offline' : health;
}

export function CrashDetectionPill(): ReactNode {
  const { t } = useTranslation();
  const status = useProtectionStatus();
  const label = t(`safety.detection.${status}`);
  return (
    <Touchable label={label} onPress={() => router.push('/safety')} style={styles.target}>
      <MapStatusPill {...APPEARANCES[status]} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: TARGET_SIZE.finger },
});
