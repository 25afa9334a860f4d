import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureColumns } from '@/components/ui/FigureColumns';
import { useRideTotals } from '@/hooks/queries/useRides';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

export function MonthTotals(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totals = useRideTotals(startOfMonth(useNow(60_000)).toISOString());

  /** A decimal below 10, so that a first short ride does not read as zero. */
  function formatTotal(total: number | undefined, unitSize: number): string {
    if (total === undefined) return formatter.formatNumber(null);
    return formatter.formatNumber(total / unitSize, total > 0 && total < 10 * unitSize ? 1 : 0);
  }

  return (
    <FigureColumns
      columns={[
        {
          label: t('rides.stats.distance'),
          value: formatTotal(totals?.distanceM, 1000),
          unit: t('common.units.km'),
        },
        { label: t('rides.stats.rides'), value: formatter.formatNumber(totals?.rideCount ?? null) },
        {
          label: t('rides.stats.moving'),
          value: formatTotal(totals?.movingTimeS, 3600),
          unit: t('common.units.h'),
        },
      ]}
    />
  );
}
