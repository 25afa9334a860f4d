import type { ReminderStatus, Service } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

interface GarageTexts {
  /** Rounds down, as an odometer does. */
  formatDistance: (distanceKm: number) => string;
  getWorkName: (work: Pick<Service, 'kind' | 'description'>) => string;
  /** For example "Oil change in 420 km". */
  describeStatus: (status: ReminderStatus) => string;
}

export function useGarageTexts(): GarageTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const formatDistance: GarageTexts['formatDistance'] = (distanceKm) =>
    `${formatter.formatNumber(Math.floor(distanceKm))}\u00A0${t('common.units.km')}`;
  const getWorkName: GarageTexts['getWorkName'] = ({ kind, description }) =>
    kind === 'other' ? description : t(`garage.kinds.${kind}`);

  function describeStatus({ reminder, unit, remaining }: ReminderStatus): string {
    const work = getWorkName(reminder);
    if (remaining <= 0) return t('garage.status.due', { work });
    const amount =
      unit === 'km' ? formatDistance(remaining) : t('garage.days', { count: remaining });
    return t('garage.status.upcoming', { work, amount });
  }

  return { formatDistance, getWorkName, describeStatus };
}
