import type { Ride } from '@kelok/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPage } from '@/components/ui/FormPage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRide } from '@/hooks/queries/useRides';
import { useAccount } from '@/hooks/useAccount';

interface OwnRidePageProps {
  title: string;
  renderContent: (ride: Ride) => ReactNode;
}

/** A page about the route's `rideId` that is only for the ride's owner. */
export function OwnRidePage({ title, renderContent }: OwnRidePageProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { ride, query } = useRide(rideId);
  if (ride && ride.userId !== account.id) return <Redirect href={`/ride/${ride.id}`} />;
  return (
    <FormPage eyebrow={t('common.tabs.rides')} title={title}>
      {ride ? (
        renderContent(ride)
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton height={320} />} />
      )}
    </FormPage>
  );
}
