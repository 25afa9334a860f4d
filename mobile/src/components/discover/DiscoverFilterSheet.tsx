import {
  DIFFICULTIES,
  DISTANCE_BANDS,
  DISTANCE_RANGES_KM,
  TERRAINS,
  TWISTINESS_LEVELS,
  type DistanceBand,
} from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/FilterChips';
import { FilterSheet } from '@/components/ui/FilterSheet';
import { OptionalChipsField } from '@/components/ui/OptionalChipsField';
import {
  DEFAULT_DISCOVER_CRITERIA,
  DISCOVER_RADII_KM,
  type DiscoverCriteria,
} from '@/lib/rides/discoverCriteria';

interface DiscoverFilterSheetProps {
  criteria: DiscoverCriteria;
  onApply: (changes: Omit<DiscoverCriteria, 'place'>) => void;
  onClose: () => void;
}

export function DiscoverFilterSheet({
  criteria,
  onApply,
  onClose,
}: DiscoverFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(criteria.radiusKm);
  const [filters, setFilters] = useState(criteria.filters);

  function resetFields(): void {
    setRadiusKm(DEFAULT_DISCOVER_CRITERIA.radiusKm);
    setFilters({});
  }

  function getBandLabel(band: DistanceBand): string {
    const { min, max } = DISTANCE_RANGES_KM[band];
    return `${max === Infinity ? `${min}+` : `${min}–${max}`} ${t('common.units.km')}`;
  }

  return (
    <FilterSheet
      onReset={resetFields}
      onApply={() => onApply({ radiusKm, filters })}
      onClose={onClose}
    >
      <ChipsField
        label={t('rides.discover.radius')}
        options={DISCOVER_RADII_KM}
        getOptionLabel={(option) => `${option} ${t('common.units.km')}`}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      <OptionalChipsField
        label={t('rides.discover.length')}
        options={DISTANCE_BANDS}
        getOptionLabel={getBandLabel}
        value={filters.distanceBand}
        onChange={(distanceBand) => setFilters({ ...filters, distanceBand })}
      />
      <OptionalChipsField
        label={t('rides.stats.bends')}
        options={TWISTINESS_LEVELS}
        getOptionLabel={(option) => t(`rides.twistiness.${option}`)}
        value={filters.twistiness}
        onChange={(twistiness) => setFilters({ ...filters, twistiness })}
      />
      <OptionalChipsField
        label={t('rides.form.difficulty')}
        options={DIFFICULTIES}
        getOptionLabel={(option) => t(`rides.difficulty.${option}`)}
        value={filters.difficulty}
        onChange={(difficulty) => setFilters({ ...filters, difficulty })}
      />
      <OptionalChipsField
        label={t('rides.form.terrain')}
        options={TERRAINS}
        getOptionLabel={(option) => t(`rides.terrain.${option}`)}
        value={filters.terrain}
        onChange={(terrain) => setFilters({ ...filters, terrain })}
      />
    </FilterSheet>
  );
}
