import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useRideHistory } from '@/hooks/queries/useRides';
import { rideQueryKeys } from '@/lib/rides/rideQueryKeys';

import { RideRow } from './RideRow';
import { RIDE_OUTLINE_SIZE } from './RouteRow';

export function RideHistoryList({ header }: { header: ReactElement }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { rides, query } = useRideHistory();
  return (
    <PagedList
      items={rides}
      query={query}
      renderItem={({ item }) => <RideRow ride={item} />}
      skeleton={<SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />}
      emptyState={
        <StatusMessage icon="map" title={t('rides.emptyTitle')} message={t('rides.emptyMessage')} />
      }
      ListHeaderComponent={header}
      onRefresh={() => void queryClient.invalidateQueries({ queryKey: rideQueryKeys.totals })}
    />
  );
}
