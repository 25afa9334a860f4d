import type { RideStats } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { FigureColumn } from '@/components/ui/FigureColumns';
import { useFormatter } from '@/hooks/useFormatter';

type RouteStats = Pick<RideStats, 'distanceM' | 'elevGainM'> & { bendCount?: number };

/** The figures that a line has even without times. */
export function useRouteFigures(
  stats: RouteStats,
): Record<'distance' | 'climb' | 'bends', FigureColumn> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    distance: {
      label: t('rides.stats.distance'),
      value: formatter.formatKilometers(stats.distanceM),
      unit: t('common.units.km'),
    },
    climb: {
      label: t('rides.stats.climb'),
      value: formatter.formatNumber(stats.elevGainM),
      unit: t('common.units.m'),
    },
    bends: {
      label: t('rides.stats.bends'),
      value: formatter.formatNumber(stats.bendCount ?? null),
    },
  };
}
