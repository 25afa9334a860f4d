import type { MonthlyTotals, Profile } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createRowStyle } from '@/components/ui/createRowStyle';
import { Figure } from '@/components/ui/Figure';
import { FigureColumns } from '@/components/ui/FigureColumns';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import { useMonthlyTotalsQuery } from '@/hooks/queries/useProfiles';
import { useFormatter } from '@/hooks/useFormatter';
import { createLocalDate } from '@/lib/calendarDates';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { CHART_HEIGHT, MonthlyDistanceChart } from './MonthlyDistanceChart';
import { useMetricColumns } from './useMetricColumns';
import { VisibleRidesNote } from './VisibleRidesNote';

function MonthRow({ month, rideCount, distanceM }: MonthlyTotals): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const monthName = formatter.formatDate(createLocalDate(`${month}-01`), 'monthWithYear');
  // Vietnamese formats a month in lower case.
  const title = monthName.charAt(0).toUpperCase() + monthName.slice(1);
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption" color="textSubtle">
          {t('profile.statistics.rideCount', { count: rideCount })}
        </Typography>
      </View>
      <Figure
        variant="smallFigure"
        value={formatter.formatTotal(distanceM / 1000)}
        unit={t('common.units.km')}
      />
    </View>
  );
}

export function RiderStatistics({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { mainColumns, detailColumns } = useMetricColumns(profile.metrics);
  const query = useMonthlyTotalsQuery(profile.id);
  const riddenMonths = query.data?.filter(({ rideCount }) => rideCount > 0).reverse();
  return (
    <ScrollView>
      <FigureColumns columns={mainColumns} />
      <FigureColumns columns={detailColumns} />
      <Section title={t('profile.statistics.byMonth')}>
        {query.data ? (
          <MonthlyDistanceChart months={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<Skeleton height={CHART_HEIGHT} />} />
        )}
        {riddenMonths?.map((totals) => (
          <MonthRow key={totals.month} {...totals} />
        ))}
        {riddenMonths?.length === 0 && (
          <Typography color="textSubtle" align="center">
            {t('profile.statistics.noRides')}
          </Typography>
        )}
      </Section>
      <VisibleRidesNote userId={profile.id} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { ...createRowStyle(colors), paddingVertical: SPACE.x2 },
  text: { flex: 1 },
}));
