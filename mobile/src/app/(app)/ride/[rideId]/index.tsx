import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RideActions } from '@/components/rides/RideActions';
import { RideDetail } from '@/components/rides/RideDetail';
import { RoutePage, RouteSkeleton } from '@/components/rides/RoutePage';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useRide } from '@/hooks/queries/useRides';

export default function RideScreen(): ReactNode {
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { ride, query } = useRide(rideId);
  return (
    <RoutePage actions={ride && <RideActions ride={ride} />}>
      {ride ? (
        <RideDetail ride={ride} />
      ) : (
        <QueryFallback query={query} skeleton={<RouteSkeleton />} />
      )}
    </RoutePage>
  );
}
