import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useGarage } from '@/hooks/queries/useGarage';
import { formatMotorcycleName } from '@/lib/garage/garageChanges';

import { useGarageTexts } from './useGarageTexts';
import type { MotorcycleChoice } from './useMotorcycleChoice';

/** Renders nothing for a rider with an empty garage. */
export function MotorcyclePicker({ choice }: { choice: MotorcycleChoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useGarageTexts();
  const [isOpen, setIsOpen] = useState(false);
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
  return (
    <>
      <PickerField
        label={t('garage.motorcycle')}
        icon="chevron-down"
        value={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('garage.motorcycle')} onClose={() => setIsOpen(false)}>
          {[...options, otherOption].map(({ id, ...texts }) => (
            <ListRow
              key={String(id)}
              {...texts}
              isSelected={id === selectedOption.id}
              trailingIcon={id === selectedOption.id ? 'check' : null}
              onPress={() => {
                setIsOpen(false);
                choice.setMotorcycleId(id);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
