import type { Profile } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/ui/Skeleton';
import { useGarage } from '@/hooks/queries/useGarage';
import { formatMotorcycleName } from '@/lib/garage/garageChanges';
import { CORNER } from '@/theme/metrics';

import { GARAGE_CARD_HEIGHT, GarageCard } from './GarageCard';
import { OwnMotorcycleCard } from './OwnMotorcycleCard';

function useGarageEyebrow(count: number): string {
  const { t } = useTranslation();
  return count > 1 ? `${t('garage.title')} · ${t('garage.count', { count })}` : t('garage.title');
}

function openGarage(): void {
  router.push('/garage');
}

export function OwnGarageCard(): ReactNode {
  const { t } = useTranslation();
  const { motorcycles, query } = useGarage();
  const eyebrow = useGarageEyebrow(motorcycles.length);
  const [motorcycle] = motorcycles;
  if (motorcycle)
    return <OwnMotorcycleCard motorcycle={motorcycle} eyebrow={eyebrow} onPress={openGarage} />;
  if (query.isLoading) return <Skeleton height={GARAGE_CARD_HEIGHT} borderRadius={CORNER.card} />;
  return (
    <GarageCard
      photo={null}
      eyebrow={eyebrow}
      title={t('garage.add')}
      caption={{ text: t('garage.addHint') }}
      onPress={() => router.push('/garage/new')}
    />
  );
}

/** Renders nothing for a rider with no motorcycle. */
export function RiderGarageCard({ profile }: { profile: Profile }): ReactNode {
  const eyebrow = useGarageEyebrow(profile.motorcycles.length);
  const [motorcycle] = profile.motorcycles;
  if (!motorcycle) return null;
  return (
    <GarageCard
      photo={motorcycle.photoUrl}
      eyebrow={eyebrow}
      title={formatMotorcycleName(motorcycle)}
      caption={{ text: String(motorcycle.year) }}
      onPress={() => router.push(`/rider/${profile.id}/garage`)}
    />
  );
}
