import type { LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '@/device/MapRenderer';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

type RouteMarkerKind = 'start' | 'end' | 'rider';

function RouteDot({ kind }: { kind: RouteMarkerKind }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, styles[kind]]} />;
}

// Constant elements, so that a marker that moves is not repainted.
const MARKER_CONTENTS = {
  start: <RouteDot kind="start" />,
  end: <RouteDot kind="end" />,
  rider: <RouteDot kind="rider" />,
};

/** Returns a marker for each position that is known. */
export function createRouteMarkers(
  positions: Partial<Record<RouteMarkerKind, LatLng | null>>,
): MapMarker[] {
  return (['start', 'end', 'rider'] as const).flatMap((kind) => {
    const position = positions[kind];
    return position ? [{ id: kind, position, content: MARKER_CONTENTS[kind] }] : [];
  });
}

const useStyles = createThemedStyles((colors) => ({
  dot: { borderRadius: CORNER.pill, borderWidth: 3 },
  start: {
    width: 16,
    height: 16,
    borderWidth: 4,
    backgroundColor: colors.card,
    borderColor: colors.text,
  },
  end: { width: 20, height: 20, backgroundColor: colors.text, borderColor: colors.card },
  rider: {
    width: 24,
    height: 24,
    backgroundColor: colors.highlight,
    borderColor: colors.onHighlight,
  },
}));
