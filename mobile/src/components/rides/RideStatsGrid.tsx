import type { RideStats } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureColumns } from '@/components/ui/FigureColumns';
import { useFormatter } from '@/hooks/useFormatter';

export function RideStatsGrid({
  stats,
  totalTimeS,
}: {
  stats: RideStats;
  totalTimeS: number;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const speedUnit = t('common.units.kmh');
  return (
    <>
      <FigureColumns
        columns={[
          {
            label: t('rides.stats.distance'),
            value: formatter.formatKilometers(stats.distanceM),
            unit: t('common.units.km'),
          },
          { label: t('rides.stats.moving'), value: formatter.formatDuration(stats.movingTimeS) },
          {
            label: t('rides.stats.climb'),
            value: formatter.formatNumber(stats.elevGainM),
            unit: t('common.units.m'),
          },
        ]}
      />
      <FigureColumns
        columns={[
          {
            label: t('rides.stats.average'),
            value: formatter.formatNumber(stats.avgSpeedKmh),
            unit: speedUnit,
          },
          {
            label: t('rides.stats.topSpeed'),
            value: formatter.formatNumber(stats.maxSpeedKmh),
            unit: speedUnit,
          },
          { label: t('rides.stats.totalTime'), value: formatter.formatDuration(totalTimeS) },
        ]}
      />
    </>
  );
}
