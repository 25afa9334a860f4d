import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuField } from '@/components/ui/MenuField';
import { useGarage } from '@/hooks/queries/useGarage';
import { formatMotorcycleName } from '@/lib/garage/garageChanges';

import { useGarageTexts } from './useGarageTexts';
import type { MotorcycleChoice } from './useMotorcycleChoice';

/** Renders nothing for a rider with an empty garage. */
export function MotorcyclePicker({ choice }: { choice: MotorcycleChoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useGarageTexts();
  const { motorcycles } = useGarage();
  if (motorcycles.length === 0 || choice.motorcycleId === undefined) return null;

  const otherOption = {
    id: null,
    label: t('garage.otherBike'),
    description: t('garage.otherBikeHint'),
  };
  const options = motorcycles.map((motorcycle) => ({
    id: motorcycle.id,
    label: formatMotorcycleName(motorcycle),
    description: `${motorcycle.year} · ${formatDistance(motorcycle.odometerKm)}`,
  }));
  const selectedOption = options.find(({ id }) => id === choice.motorcycleId) ?? otherOption;
  const items = [...options, otherOption].map(({ id, ...texts }) => ({
    ...texts,
    isSelected: id === selectedOption.id,
    onPress: () => choice.setMotorcycleId(id),
  }));
  return <MenuField label={t('garage.motorcycle')} value={selectedOption.label} items={items} />;
}
