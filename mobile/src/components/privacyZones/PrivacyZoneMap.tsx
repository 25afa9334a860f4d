import {
  calculateDistanceM,
  MAX_HIDDEN_RADIUS_M,
  MIN_HIDDEN_RADIUS_M,
  offsetPosition,
  type PrivacyZone,
} from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RouteMap } from '@/components/map/RouteMap';
import { Icon } from '@/components/ui/Icon';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

const MAX_NEIGHBOR_DISTANCE_M = 20_000;

function ZoneMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <Icon name="eye-off" size={13} color="highlight" />
    </View>
  );
}

const ZONE_MARKER = <ZoneMarker />;

interface PrivacyZoneMapProps {
  zones: readonly PrivacyZone[];
  focusedZone: PrivacyZone;
}

/** The true edge of a zone is secret, so it draws the least and the most that one can hide. */
export function PrivacyZoneMap({ zones, focusedZone }: PrivacyZoneMapProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const nearbyZones = zones.filter(
    (zone) => calculateDistanceM(zone, focusedZone) <= MAX_NEIGHBOR_DISTANCE_M,
  );
  const corners = [-MAX_HIDDEN_RADIUS_M, MAX_HIDDEN_RADIUS_M].map((offsetM) =>
    offsetPosition(focusedZone, offsetM, offsetM),
  );
  return (
    <RouteMap
      // A new key discards the camera that the rider's gestures left.
      key={focusedZone.id}
      style={styles.map}
      focus={{ positions: corners }}
      circles={nearbyZones.flatMap((zone) => [
        {
          id: `${zone.id}-most`,
          center: zone,
          radiusM: MAX_HIDDEN_RADIUS_M,
          strokeColor: `${colors.accent}44`,
          fillColor: `${colors.accent}18`,
        },
        {
          id: `${zone.id}-least`,
          center: zone,
          radiusM: MIN_HIDDEN_RADIUS_M,
          strokeColor: colors.accent,
          fillColor: `${colors.accent}44`,
        },
      ])}
      markers={nearbyZones.map((zone) => ({ id: zone.id, position: zone, content: ZONE_MARKER }))}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: '28%' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: colors.ink,
  },
}));
