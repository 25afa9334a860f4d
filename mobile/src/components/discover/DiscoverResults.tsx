import type { LatLng } from '@kelok/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RIDE_OUTLINE_SIZE } from '@/components/rides/RouteRow';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDiscoverQuery } from '@/hooks/queries/useDiscover';
import {
  countFilters,
  createDiscoverSearch,
  DISCOVER_RADII_KM,
  type DiscoverCriteria,
} from '@/lib/rides/discoverCriteria';
import { createThemedStyles } from '@/theme/useTheme';

import { DiscoveredRideRow } from './DiscoveredRideRow';
import { DiscoverMap, type DiscoverMapProps } from './DiscoverMap';

interface NoResultsProps {
  criteria: DiscoverCriteria;
  onWiden: (changes: Partial<DiscoverCriteria>) => void;
}

function NoResults({ criteria, onWiden }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const hasFilters = countFilters(criteria.filters) > 0;
  const radiusKm = DISCOVER_RADII_KM.find((option) => option > criteria.radiusKm);
  const clearAction = {
    label: t('rides.discover.clearFilters'),
    onPress: () => onWiden({ filters: {} }),
  };
  const widenAction = radiusKm
    ? { label: t('rides.discover.widen', { radiusKm }), onPress: () => onWiden({ radiusKm }) }
    : undefined;
  return (
    <StatusMessage
      icon="compass"
      title={t('rides.discover.emptyTitle')}
      message={t(hasFilters ? 'rides.discover.noMatchMessage' : 'rides.discover.emptyMessage')}
      action={hasFilters ? clearAction : widenAction}
    />
  );
}

interface DiscoverResultsProps
  extends NoResultsProps, Pick<DiscoverMapProps, 'toolbar' | 'onAreaChange'> {
  center: LatLng;
}

export function DiscoverResults({
  center,
  criteria,
  onWiden,
  ...mapProps
}: DiscoverResultsProps): ReactNode {
  const styles = useStyles();
  const search = createDiscoverSearch(center, criteria);
  const query = useDiscoverQuery(search);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rides = query.data ?? [];
  const selectedRide = rides.find(({ id }) => id === selectedId);
  return (
    <View style={styles.container}>
      <DiscoverMap
        {...mapProps}
        search={search}
        rides={rides}
        selectedRide={selectedRide}
        onSelect={(rideId) => setSelectedId(rideId === selectedId ? null : rideId)}
      />
      <PagedList
        // A new key scrolls back to the top, where the selected ride is.
        key={selectedId}
        items={rides}
        query={query}
        renderItem={({ item }) =>
          item === selectedRide ? null : <DiscoveredRideRow ride={item} />
        }
        skeleton={<SkeletonRows pictureSize={RIDE_OUTLINE_SIZE} />}
        emptyState={<NoResults criteria={criteria} onWiden={onWiden} />}
        ListHeaderComponent={
          selectedRide && (
            <View testID="selected-route" style={styles.selected}>
              <DiscoveredRideRow ride={selectedRide} />
            </View>
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  selected: { backgroundColor: colors.accentSurface },
}));
