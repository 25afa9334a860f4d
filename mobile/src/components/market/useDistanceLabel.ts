import { calculateDistanceM, type LatLng } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

/** Whole kilometres and at least one, because both positions are snapped to about 1 km. */
export function useDistanceLabel(center: LatLng | null, position: LatLng): string | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!center) return null;
  const distanceKm = Math.max(1, calculateDistanceM(center, position) / 1000);
  return t('market.kilometers', { value: formatter.formatNumber(distanceKm) });
}
