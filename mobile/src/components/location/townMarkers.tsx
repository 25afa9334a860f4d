import { getTownName, sortTownsByDistance, type LatLng, type Town } from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { MapMarker } from '@/device/MapRenderer';
import { useLanguage } from '@/store/settingsStore';
import { CORNER, SPACE } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const MARKER_COUNT = 8;

function TownLabel({ town }: { town: Town }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View style={styles.marker}>
      <View style={styles.label}>
        <Typography variant="captionStrong" color="textSubtle">
          {getTownName(town, language)}
        </Typography>
      </View>
    </View>
  );
}

/** Landmarks around `position`, which are all that a rider can orient by without a base map. */
export function createTownMarkers(position: LatLng): MapMarker[] {
  return sortTownsByDistance(position)
    .slice(0, MARKER_COUNT)
    .map((town) => ({ id: town.name, position: town, content: <TownLabel town={town} /> }));
}

const useStyles = createThemedStyles((colors) => ({
  // A marker is centred on its position, so the padding moves the label from under a pin's tip.
  marker: { paddingTop: SPACE.x6 },
  label: { paddingHorizontal: SPACE.x2, borderRadius: CORNER.pill, backgroundColor: colors.card },
}));
