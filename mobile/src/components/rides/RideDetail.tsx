import type { Ride } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RiderRow } from '@/components/riders/RiderRow';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAccount } from '@/hooks/useAccount';
import { createSavedRoute } from '@/lib/rides/savedRoute';
import { SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { HiddenPartsLegend } from './HiddenPartsLegend';
import { RideHeading } from './RideHeading';
import { RideStatsGrid } from './RideStatsGrid';
import { RouteActions } from './RouteActions';
import { RouteViewer } from './RouteViewer';

export function RideDetail({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOwn = ride.userId === useAccount().id;
  const summary = (
    <>
      <RideHeading ride={ride} isOwn={isOwn} />
      {!isOwn && (
        <View style={styles.rider}>
          <RiderRow rider={ride.rider} description={t('common.viewProfile')} />
        </View>
      )}
      <RideStatsGrid stats={ride} />
    </>
  );

  if (ride.polyline === '') {
    return (
      <ScrollView>
        <View style={[styles.noRoute, { paddingTop: insets.top + SPACE.x8 }]}>
          <StatusMessage
            icon={isOwn ? 'navigation' : 'eye-off'}
            title={t('rides.noRoute.title')}
            message={t(isOwn ? 'rides.noRoute.notRecorded' : 'rides.noRoute.hidden')}
          />
        </View>
        {summary}
      </ScrollView>
    );
  }
  return (
    <>
      <RouteViewer track={ride} sharedTrack={ride.sharedView}>
        {ride.sharedView && <HiddenPartsLegend />}
        {summary}
      </RouteViewer>
      <RouteActions route={createSavedRoute(ride)} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  noRoute: { backgroundColor: colors.mapGround },
}));
