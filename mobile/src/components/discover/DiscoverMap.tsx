import {
  calculateDistanceM,
  decodePolyline,
  offsetPosition,
  type DiscoveredRide,
  type DiscoverSearch,
  type MapCamera,
} from '@kelok/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { ActionButton } from '@/components/ui/ActionButton';
import type { MapLine } from '@/device/MapRenderer';
import { getVisibleArea } from '@/lib/rides/discoverCriteria';
import { CORNER, GUTTER, SPACE, TARGET_SIZE } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

/** More lines than this make a cheap phone's map stutter, and cannot be told apart. */
const MAX_DRAWN_RIDE_COUNT = 40;

export interface DiscoverMapProps {
  search: DiscoverSearch;
  rides: readonly DiscoveredRide[];
  selectedRide: DiscoveredRide | undefined;
  /** Floats along the top edge. */
  toolbar: ReactNode;
  onSelect: (rideId: string) => void;
  onAreaChange: (area: ReturnType<typeof getVisibleArea>) => void;
}

function StartMarker({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.markerTarget}>
      <View style={[styles.marker, isSelected && styles.selectedMarker]} />
    </View>
  );
}

function createLine(id: string, { outline }: DiscoveredRide, color: string): MapLine {
  return { id, segments: outline.map(decodePolyline), color };
}

export function DiscoverMap({
  search,
  rides,
  selectedRide,
  toolbar,
  onSelect,
  onAreaChange,
}: DiscoverMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const movedCamera = useRef<MapCamera>(null);
  const [hasMoved, setHasMoved] = useState(false);
  const radiusM = search.radiusKm * 1000;
  const drawnRides = rides.slice(0, MAX_DRAWN_RIDE_COUNT);
  const lines = drawnRides.map((ride) => createLine(ride.id, ride, colors.accent));
  // A tour that starts here can end a thousand kilometres away.
  const nearbyPositions = lines
    .flatMap(({ segments }) => segments.flat())
    .filter((position) => calculateDistanceM(search, position) <= radiusM);
  const areaCorners = [-radiusM, radiusM].map((offsetM) =>
    offsetPosition(search, offsetM, offsetM),
  );

  function trackCamera(camera: MapCamera): void {
    movedCamera.current = camera;
    setHasMoved(true);
  }

  function searchVisibleArea(): void {
    if (movedCamera.current) onAreaChange(getVisibleArea(movedCamera.current, width));
    setHasMoved(false);
  }

  return (
    <View testID="discover-map" style={styles.container}>
      <RouteMap
        style={StyleSheet.absoluteFill}
        focus={{
          positions: nearbyPositions.length > 0 ? [search, ...nearbyPositions] : areaCorners,
          topInset: TARGET_SIZE.finger,
        }}
        circles={[
          {
            id: 'area',
            center: search,
            radiusM,
            strokeColor: colors.controlBorder,
            fillColor: 'transparent',
          },
        ]}
        lines={selectedRide ? [...lines, createLine('selected', selectedRide, colors.text)] : lines}
        markers={drawnRides.map((ride) => ({
          id: ride.id,
          position: { lat: ride.startLat, lng: ride.startLng },
          label: t('rides.discover.startOf', { title: ride.title }),
          content: <StartMarker isSelected={ride === selectedRide} />,
          onPress: () => onSelect(ride.id),
        }))}
        onCameraChange={trackCamera}
        controls={
          hasMoved && (
            <ActionButton
              label={t('rides.discover.searchArea')}
              icon="search"
              size="compact"
              onPress={searchVisibleArea}
              style={styles.searchButton}
            />
          )
        }
      />
      <View style={styles.toolbar}>{toolbar}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Not `flex: 1`: Yoga would add the map's share of the free space to its `minHeight`.
  container: { height: '48%', minHeight: 190 },
  toolbar: {
    position: 'absolute',
    top: SPACE.x3,
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
  searchButton: { borderRadius: CORNER.pill },
  markerTarget: {
    width: TARGET_SIZE.finger,
    height: TARGET_SIZE.finger,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: 18,
    height: 18,
    borderRadius: CORNER.pill,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  selectedMarker: {
    width: 24,
    height: 24,
    borderColor: colors.onHighlight,
    backgroundColor: colors.highlight,
  },
}));
