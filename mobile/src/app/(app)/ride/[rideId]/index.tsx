import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RideDetail } from '@/components/rides/RideDetail';
import { RideMenuButton } from '@/components/rides/RideMenuButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRide } from '@/hooks/queries/useRides';
import { navigateBack } from '@/lib/navigateBack';
import { GUTTER, SPACE } from '@/theme/metrics';

function RideSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={320} borderRadius={0} />
      <View style={styles.skeletonBody}>
        <Skeleton width="35%" height={12} />
        <Skeleton width="65%" height={28} />
        <Skeleton height={150} />
      </View>
    </>
  );
}

export default function RideScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { rideId } = useLocalSearchParams<{ rideId: string }>();
  const { ride, query } = useRide(rideId);
  return (
    <Page safeEdges="bottom">
      <View style={[styles.topBar, { top: insets.top + SPACE.x3 }]}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          appearance="floating"
          onPress={navigateBack}
        />
        {ride && <RideMenuButton ride={ride} />}
      </View>
      {ride ? (
        <RideDetail ride={ride} />
      ) : (
        <QueryFallback query={query} skeleton={<RideSkeleton />} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    left: SPACE.x4,
    right: SPACE.x4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  skeletonBody: { padding: GUTTER, gap: SPACE.x3 },
});
