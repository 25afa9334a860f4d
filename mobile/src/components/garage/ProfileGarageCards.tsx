import { listReminderStatuses, type Profile, type ReminderStatus } from '@kelok/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/ui/Skeleton';
import { useGarage } from '@/hooks/queries/useGarage';
import { useNow } from '@/hooks/useNow';
import { formatMotorcycleName, type GarageMotorcycle } from '@/lib/garage/garageChanges';
import { CORNER } from '@/theme/metrics';

import { GARAGE_CARD_HEIGHT, GarageCard } from './GarageCard';
import { OwnMotorcycleCard } from './OwnMotorcycleCard';

function useGarageEyebrow(count: number): string {
  const { t } = useTranslation();
  return count > 1 ? `${t('garage.title')} · ${t('garage.count', { count })}` : t('garage.title');
}

/** The first motorcycle with work due, or else with work due soon, or else the last one ridden. */
function selectFeaturedMotorcycle(
  motorcycles: readonly GarageMotorcycle[],
  now: Date,
): GarageMotorcycle | undefined {
  const findByUrgency = (urgency: ReminderStatus['urgency']): GarageMotorcycle | undefined =>
    motorcycles.find((motorcycle) => listReminderStatuses(motorcycle, now)[0]?.urgency === urgency);
  return findByUrgency('due') ?? findByUrgency('soon') ?? motorcycles[0];
}

function openGarage(): void {
  router.push('/garage');
}

export function OwnGarageCard(): ReactNode {
  const { t } = useTranslation();
  const { motorcycles, query } = useGarage();
  const eyebrow = useGarageEyebrow(motorcycles.length);
  const motorcycle = selectFeaturedMotorcycle(motorcycles, new Date(useNow(60_000)));
  if (motorcycle)
    return <OwnMotorcycleCard motorcycle={motorcycle} eyebrow={eyebrow} onPress={openGarage} />;
  if (query.isLoading) return <Skeleton height={GARAGE_CARD_HEIGHT} borderRadius={CORNER.card} />;
  if (query.data === undefined) {
    return (
      <GarageCard
        photo={null}
        eyebrow={eyebrow}
        title={t('common.loadFailedTitle')}
        onPress={openGarage}
      />
    );
  }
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
