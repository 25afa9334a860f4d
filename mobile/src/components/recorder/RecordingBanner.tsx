import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBanner } from '@/components/rides/TabBanner';
import { useActiveRide } from '@/hooks/useActiveRide';
import { useFormatter } from '@/hooks/useFormatter';

const STATUS_ICONS = {
  recording: 'disc',
  paused: 'pause',
  interrupted: 'alert-triangle',
  stopped: 'flag',
} as const;

/** Leads from the tabs back to a ride that is not saved yet. */
export function RecordingBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ride = useActiveRide();
  if (!ride) return null;

  const distance = formatter.formatKilometers(ride.recording.stats.distanceM);
  return (
    <TabBanner
      icon={STATUS_ICONS[ride.status]}
      tone="highlight"
      title={t(`recorder.banner.${ride.status}`)}
      value={`${distance} ${t('common.units.km')}`}
      onPress={() => router.push('/recorder')}
    />
  );
}
