import type { LatLng } from '@kelok/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createTownMarkers } from '@/components/location/townMarkers';
import { RouteMap } from '@/components/map/RouteMap';
import { Icon } from '@/components/ui/Icon';
import type { MapMarker } from '@/device/MapRenderer';
import { CORNER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

const PREVIEW_ZOOM = 14;

function MeetingFlag(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.flag}>
      <Icon name="flag" size={16} color="highlight" />
    </View>
  );
}

const MEETING_FLAG = <MeetingFlag />;

export function createMeetingMarker(position: LatLng): MapMarker {
  return { id: 'meeting-point', position, content: MEETING_FLAG };
}

/** It ignores touches, so that the page around it scrolls. */
export function MeetingPointMap({
  position,
  style,
}: {
  position: LatLng;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.preview, style]}>
      <RouteMap
        focus={{ center: position, zoom: PREVIEW_ZOOM }}
        markers={[...createTownMarkers(position), createMeetingMarker(position)]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { overflow: 'hidden', pointerEvents: 'none' },
  flag: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: colors.onInk,
    backgroundColor: colors.ink,
  },
}));
