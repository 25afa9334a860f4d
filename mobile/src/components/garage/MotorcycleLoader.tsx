import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { UnavailableMessage } from '@/components/ui/UnavailableMessage';
import { useGarage } from '@/hooks/queries/useGarage';
import type { GarageMotorcycle } from '@/lib/garage/garageChanges';

interface MotorcycleLoaderProps {
  children: (motorcycle: GarageMotorcycle) => ReactNode;
}

/** Renders `children` with the route's motorcycle, or a page that says why there is none. */
export function MotorcycleLoader({ children }: MotorcycleLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { motorcycleId } = useLocalSearchParams<{ motorcycleId: string }>();
  const { motorcycles, query } = useGarage();
  const motorcycle = motorcycles.find(({ id }) => id === motorcycleId);
  if (motorcycle) return children(motorcycle);
  return (
    <Page>
      <PageHeader eyebrow={t('garage.title')} title={t('garage.motorcycle')} />
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={44} />} />
      ) : (
        <UnavailableMessage />
      )}
    </Page>
  );
}
