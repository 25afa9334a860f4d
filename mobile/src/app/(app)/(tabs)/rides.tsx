import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StartRideCard } from '@/components/recorder/StartRideCard';
import { MonthTotals } from '@/components/rides/MonthTotals';
import { RIDE_OUTLINE_SIZE, RideRow } from '@/components/rides/RideRow';
import { TabPage } from '@/components/shell/TabPage';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Typography } from '@/components/ui/Typography';
import { useRideHistory } from '@/hooks/queries/useRides';
import { GUTTER } from '@/theme/metrics';

export default function RidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { rides, query } = useRideHistory();
  return (
    <TabPage eyebrow={t('rides.thisMonth')} title={t('common.tabs.rides')}>
      <PagedList
        items={rides}
        query={query}
        renderItem={({ item }) => <RideRow ride={item} />}
        skeleton={<SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />}
        emptyState={
          <StatusMessage
            icon="map"
            title={t('rides.emptyTitle')}
            message={t('rides.emptyMessage')}
          />
        }
        ListHeaderComponent={
          <>
            <MonthTotals />
            <View style={styles.header}>
              <StartRideCard />
              <Typography variant="subheading" role="heading">
                {t('rides.myRides')}
              </Typography>
            </View>
          </>
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
