import { getScreenPoint, type ScreenPoint } from '@kelok/core';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { MapMarker, MapRendererProps } from '@/device/MapRenderer';

const MARKER_BOX_SIZE = 160;

const PositionedMarker = memo(function PositionedMarker({
  marker,
  x,
  y,
}: { marker: MapMarker } & ScreenPoint): ReactNode {
  return (
    <View
      testID={`map-marker-${marker.id}`}
      style={[styles.marker, { left: x - MARKER_BOX_SIZE / 2, top: y - MARKER_BOX_SIZE / 2 }]}
    >
      {marker.onPress ? (
        <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ) : (
        marker.content
      )}
    </View>
  );
});

/** Lays markers over a renderer that has none of its own. */
export function MarkerLayer({
  markers,
  camera,
  size,
}: Pick<MapRendererProps, 'markers' | 'camera' | 'size'>): ReactNode {
  return markers.map((marker) => (
    <PositionedMarker
      key={marker.id}
      marker={marker}
      {...getScreenPoint(marker.position, camera, size)}
    />
  ));
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
