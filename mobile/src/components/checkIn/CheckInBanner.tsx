import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBanner } from '@/components/rides/TabBanner';
import { useCheckIn } from '@/hooks/queries/useCheckIn';
import { useRecorderStatus } from '@/hooks/useActiveRide';
import { useFormatter } from '@/hooks/useFormatter';

import { CHECK_IN_APPEARANCES } from './statusAppearances';

/** Leads from the tabs to a check-in that needs attention or has no ride to be found through. */
export function CheckInBanner(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const checkIn = useCheckIn();
  const hasRide = useRecorderStatus() !== 'idle';
  if (!checkIn || (checkIn.status === 'armed' && hasRide)) return null;

  return (
    <TabBanner
      {...CHECK_IN_APPEARANCES[checkIn.status]}
      title={t(`checkIn.status.${checkIn.status}.title`)}
      value={formatter.formatDate(checkIn.arriveByMs, 'time')}
      onPress={() => router.push('/check-in')}
    />
  );
}
