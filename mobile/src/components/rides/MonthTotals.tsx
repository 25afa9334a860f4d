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

  function formatTotal(total: number | undefined, unitSize: number): string {
    if (total === undefined) return formatter.formatNumber(null);
    return formatter.formatTotal(total / unitSize);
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
