import type { RiderMetrics } from '@kelok/core';
import { useTranslation } from 'react-i18next';

import type { FigureColumn } from '@/components/ui/FigureColumns';
import { useFormatter } from '@/hooks/useFormatter';

export function useMetricColumns(metrics: RiderMetrics): {
  mainColumns: FigureColumn[];
  detailColumns: FigureColumn[];
} {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const createDistanceColumn = (label: string, distanceM: number): FigureColumn => ({
    label,
    value: formatter.formatTotal(distanceM / 1000),
    unit: t('common.units.km'),
  });
  return {
    mainColumns: [
      createDistanceColumn(t('rides.stats.distance'), metrics.distanceM),
      { label: t('rides.stats.rides'), value: formatter.formatNumber(metrics.rideCount) },
      createDistanceColumn(t('profile.statistics.longest'), metrics.longestRideM),
    ],
    detailColumns: [
      {
        label: t('rides.stats.moving'),
        value: formatter.formatTotal(metrics.movingTimeS / 3600),
        unit: t('common.units.h'),
      },
      {
        label: t('rides.stats.climb'),
        value: formatter.formatNumber(metrics.elevGainM),
        unit: t('common.units.m'),
      },
      createDistanceColumn(
        t('profile.statistics.perRide'),
        metrics.distanceM / Math.max(1, metrics.rideCount),
      ),
    ],
  };
}
