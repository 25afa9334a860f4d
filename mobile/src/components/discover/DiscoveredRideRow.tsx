import { getTwistiness, type DiscoveredRide } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/components/rides/RouteRow';
import { useFormatter } from '@/hooks/useFormatter';

export function DiscoveredRideRow({ ride }: { ride: DiscoveredRide }): ReactNode {
  const { t } = useTranslation();
  const distance = useFormatter().formatNumber(Math.max(1, ride.startDistanceM / 1000));
  const twistiness = t(`rides.twistiness.${getTwistiness(ride.curvatureScore)}`);
  return (
    <RouteRow
      route={ride}
      description={`${twistiness} · ${t(`rides.terrain.${ride.terrain}`)}`}
      caption={{
        icon: 'map-pin',
        text: `${t('rides.discover.away', { distance })} · ${ride.rider.username}`,
      }}
      onPress={() => router.push(`/ride/${ride.id}`)}
    />
  );
}
