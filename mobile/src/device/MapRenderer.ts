import type { LatLng, MapCamera, ScreenSize } from '@kelok/core';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType, ReactElement } from 'react';

export interface MapLine {
  id: string;
  segments: readonly (readonly LatLng[])[];
  color: string;
}

export interface MapCircle {
  id: string;
  center: LatLng;
  radiusM: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapMarker {
  id: string;
  position: LatLng;
  /** Drawn centred on `position`. A renderer repaints it only when this element changes. */
  content: ReactElement;
  /** What a screen reader announces for a marker that can be pressed. */
  label?: string;
  onPress?: () => void;
}

export const MAP_LINE_WIDTH = 4.5;
export const MAP_LINE_CASING_WIDTH = 8.5;

export interface MapRendererProps {
  size: ScreenSize;
  camera: MapCamera;
  /** Drawn in order, so the last is on top. */
  lines: readonly MapLine[];
  circles: readonly MapCircle[];
  markers: readonly MapMarker[];
  /** Called only for the rider's own gestures. */
  onCameraChange: (camera: MapCamera) => void;
}

export interface OfflineMapProps extends Omit<MapRendererProps, 'lines' | 'circles'> {
  mapStyle: StyleSpecification;
  /** The lines and circles, for `OVERLAY_LAYERS`. */
  overlay: GeoJSON.FeatureCollection;
}

export interface MapRenderers {
  /** Null when the build has no Google Maps key. */
  OnlineMap: ComponentType<MapRendererProps> | null;
  OfflineMap: ComponentType<OfflineMapProps>;
}
