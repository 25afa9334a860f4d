import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RoutePage, RouteSkeleton } from '@/components/rides/RoutePage';
import { SavedRouteDetail } from '@/components/rides/SavedRouteDetail';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { UnavailableMessage } from '@/components/ui/UnavailableMessage';
import { useSavedRouteQuery } from '@/hooks/queries/useSavedRoutes';

export default function SavedRouteScreen(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useSavedRouteQuery(routeId);
  return (
    <RoutePage>
      {query.data && <SavedRouteDetail route={query.data} />}
      {query.data === undefined && <QueryFallback query={query} skeleton={<RouteSkeleton />} />}
      {query.data === null && <UnavailableMessage />}
    </RoutePage>
  );
}
