import type { RideStats } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureColumns } from '@/components/ui/FigureColumns';
import { useFormatter } from '@/hooks/useFormatter';

import { useRouteFigures } from './useRouteFigures';

interface RideStatsGridProps {
  stats: RideStats & { bendCount?: number };
  /** Takes the place of the bend count, which a ride has only once it is saved. */
  totalTimeS?: number;
}

export function RideStatsGrid({ stats, totalTimeS }: RideStatsGridProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { distance, climb, bends } = useRouteFigures(stats);
  const speedUnit = t('common.units.kmh');
  return (
    <>
      <FigureColumns
        columns={[
          distance,
          { label: t('rides.stats.moving'), value: formatter.formatDuration(stats.movingTimeS) },
          climb,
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
          totalTimeS === undefined
            ? bends
            : { label: t('rides.stats.totalTime'), value: formatter.formatDuration(totalTimeS) },
        ]}
      />
    </>
  );
}
