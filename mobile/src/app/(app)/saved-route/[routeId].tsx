import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutePage, RouteSkeleton } from '@/components/rides/RoutePage';
import { SavedRouteDetail } from '@/components/rides/SavedRouteDetail';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useSavedRouteQuery } from '@/hooks/queries/useSavedRoutes';

export default function SavedRouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { routeId } = useLocalSearchParams<{ routeId: string }>();
  const query = useSavedRouteQuery(routeId);
  return (
    <RoutePage>
      {query.data && <SavedRouteDetail route={query.data} />}
      {query.data === undefined && <QueryFallback query={query} skeleton={<RouteSkeleton />} />}
      {query.data === null && (
        <StatusMessage
          icon="eye-off"
          title={t('common.unavailableTitle')}
          message={t('common.errors.not_found')}
        />
      )}
    </RoutePage>
  );
}
