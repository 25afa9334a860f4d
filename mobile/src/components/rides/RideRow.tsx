import type { RideSummary } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayLabel } from '@/hooks/useDayLabel';
import { useFirstOutboxEntry } from '@/hooks/useOutboxEntries';

import { RouteRow, type RouteCaption } from './RouteRow';
import { VISIBILITY_ICONS } from './visibilityIcons';

function useRideCaption(ride: RideSummary): RouteCaption {
  const { t } = useTranslation();
  const dayLabel = useDayLabel(ride.startedAt);
  const entry = useFirstOutboxEntry(ride.id);
  if (entry?.failure)
    return { icon: 'alert-circle', text: t('rides.uploadFailed'), color: 'statusError' };
  if (entry) return { icon: 'upload-cloud', text: t('rides.waitingToUpload') };
  const text = `${dayLabel} · ${t(`rides.difficulty.${ride.difficulty}`)}`;
  return { icon: VISIBILITY_ICONS[ride.visibility], text };
}

export function RideRow({ ride }: { ride: RideSummary }): ReactNode {
  const caption = useRideCaption(ride);
  return (
    <RouteRow route={ride} caption={caption} onPress={() => router.push(`/ride/${ride.id}`)} />
  );
}
