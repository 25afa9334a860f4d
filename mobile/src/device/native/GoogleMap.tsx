import type { LatLng } from '@kelok/core';
import { Fragment, memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
} from 'react-native-maps';

import { useTheme } from '@/theme/useTheme';

import {
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapLine,
  type MapMarker,
  type MapRendererProps,
} from '../MapRenderer';

const MARKER_PAINT_TIMEOUT_MS = 500;

function convertPosition({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

function GoogleLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactNode {
  const { colors } = useTheme();
  return line.segments.map((segment, index) => {
    const coordinates = segment.map(convertPosition);
    return (
      <Fragment key={index}>
        <Polyline
          coordinates={coordinates}
          strokeColor={colors.card}
          strokeWidth={MAP_LINE_CASING_WIDTH}
          zIndex={zIndex}
        />
        <Polyline
          coordinates={coordinates}
          strokeColor={line.color}
          strokeWidth={MAP_LINE_WIDTH}
          zIndex={zIndex + 1}
        />
      </Fragment>
    );
  });
}

/** While `tracksViewChanges` is on, the marker is rasterized on every frame. */
const GoogleMarker = memo(function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { position, content, label, onPress } = marker;
  const [paintedContent, setPaintedContent] = useState<ReactNode>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setPaintedContent(content), MARKER_PAINT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <Marker
      coordinate={convertPosition(position)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={paintedContent !== content}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {content}
    </Marker>
  );
});

export function GoogleMap({
  camera,
  lines,
  circles,
  markers,
  onCameraChange,
}: MapRendererProps): ReactNode {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);

  async function reportCamera(): Promise<void> {
    if (!mapRef.current) return;
    const { center, zoom = camera.zoom } = await mapRef.current.getCamera();
    onCameraChange({ center: { lat: center.latitude, lng: center.longitude }, zoom });
  }

  return (
    <MapView
      // The colour scheme is read only when the native view is created.
      key={scheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={scheme}
      camera={{ center: convertPosition(camera.center), zoom: camera.zoom, heading: 0, pitch: 0 }}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Reporting the start of a gesture stops a followed position from moving the camera under it.
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onCameraChange(camera)}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && void reportCamera()}
    >
      {circles.map(({ id, center, radiusM, strokeColor, fillColor }) => (
        <Circle
          key={id}
          center={convertPosition(center)}
          radius={radiusM}
          strokeColor={strokeColor}
          fillColor={fillColor}
        />
      ))}
      {lines.map((line, index) => (
        <GoogleLine key={line.id} line={line} zIndex={index * 2} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
