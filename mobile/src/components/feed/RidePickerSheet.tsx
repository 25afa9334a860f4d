import type { RideSummary } from '@kelok/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteOutline } from '@/components/rides/RouteOutline';
import { VISIBILITY_ICONS } from '@/components/rides/visibilityIcons';
import { ActionButton } from '@/components/ui/ActionButton';
import { Icon } from '@/components/ui/Icon';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useRideHistory } from '@/hooks/queries/useRides';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACE } from '@/theme/metrics';

const OUTLINE_SIZE = 52;

function RideOption({ ride, onPress }: { ride: RideSummary; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const distance = `${useFormatter().formatKilometers(ride.distanceM)}\u00A0${t('common.units.km')}`;
  const caption = `${useDayLabel(ride.startedAt)} · ${distance}`;
  const visibility = t(`rides.visibility.${ride.visibility}`);
  return (
    <Touchable
      label={`${ride.title}, ${caption}, ${visibility}`}
      onPress={onPress}
      style={styles.option}
    >
      <RouteOutline outline={ride.outline} size={OUTLINE_SIZE} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {ride.title}
        </Typography>
        <Typography variant="caption" color="textSubtle">
          {caption}
        </Typography>
      </View>
      <Icon name={VISIBILITY_ICONS[ride.visibility]} size={16} color="textSubtle" />
    </Touchable>
  );
}

interface RidePickerSheetProps {
  onSelect: (rideId: string) => void;
  onClose: () => void;
}

export function RidePickerSheet({ onSelect, onClose }: RidePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { rides, query } = useRideHistory();

  function selectRide(rideId: string): void {
    onClose();
    onSelect(rideId);
  }

  const emptyState = query.data ? (
    <StatusMessage icon="map" title={t('rides.emptyTitle')} message={t('rides.emptyMessage')} />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={OUTLINE_SIZE} />} />
  );
  return (
    <Sheet title={t('feed.ride.attach')} onClose={onClose}>
      {rides.length === 0 && emptyState}
      {rides.map((ride) => (
        <RideOption key={ride.id} ride={ride} onPress={() => selectRide(ride.id)} />
      ))}
      {query.hasNextPage && (
        <ActionButton
          label={t('common.loadMore')}
          appearance="link"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x3, paddingVertical: SPACE.x2 },
  text: { flex: 1 },
});
