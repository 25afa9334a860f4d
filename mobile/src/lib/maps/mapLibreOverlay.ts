import { offsetPosition, type LatLng, type MapCamera } from '@kelok/core';
import type {
  FillLayerSpecification,
  LineLayerSpecification,
  LngLat,
} from '@maplibre/maplibre-react-native';

import {
  MAP_LINE_CASING_WIDTH,
  MAP_LINE_WIDTH,
  type MapCircle,
  type MapLine,
} from '@/device/MapRenderer';

export const OVERLAY_SOURCE_ID = 'overlay';
const CIRCLE_VERTEX_COUNT = 64;
/** MapLibre's tiles are 512 points wide and a `MapCamera`'s are 256. */
const ZOOM_OFFSET = 1;

interface MapLibreCamera {
  center: LngLat;
  zoom: number;
}

export function convertToLngLat({ lat, lng }: LatLng): LngLat {
  return [lng, lat];
}

export function convertToMapLibreCamera({ center, zoom }: MapCamera): MapLibreCamera {
  return { center: convertToLngLat(center), zoom: zoom - ZOOM_OFFSET };
}

export function convertFromMapLibreCamera({ center: [lng, lat], zoom }: MapLibreCamera): MapCamera {
  return { center: { lat, lng }, zoom: zoom + ZOOM_OFFSET };
}

function createCircleFeature({
  center,
  radiusM,
  strokeColor,
  fillColor,
}: MapCircle): GeoJSON.Feature {
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
    return convertToLngLat(
      offsetPosition(center, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
    );
  });
  return {
    type: 'Feature',
    properties: { color: strokeColor, width: 1.5, fillColor },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

/** MapLibre on a phone refuses the whole collection if a line has fewer than two vertices. */
function createLineFeatures({ segments, color }: MapLine, casingColor: string): GeoJSON.Feature[] {
  const coordinates = segments
    .filter((segment) => segment.length > 1)
    .map((segment) => segment.map(convertToLngLat));
  if (coordinates.length === 0) return [];
  return [
    { color: casingColor, width: MAP_LINE_CASING_WIDTH },
    { color, width: MAP_LINE_WIDTH },
  ].map((properties) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'MultiLineString', coordinates },
  }));
}

export function createOverlayData(
  lines: readonly MapLine[],
  circles: readonly MapCircle[],
  casingColor: string,
): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [
      ...circles.map(createCircleFeature),
      ...lines.flatMap((line) => createLineFeatures(line, casingColor)),
    ],
  };
}

export const OVERLAY_LAYERS: (FillLayerSpecification | LineLayerSpecification)[] = [
  {
    id: 'overlay-fills',
    type: 'fill',
    source: OVERLAY_SOURCE_ID,
    filter: ['has', 'fillColor'],
    paint: { 'fill-color': ['get', 'fillColor'] },
  },
  {
    id: 'overlay-lines',
    type: 'line',
    source: OVERLAY_SOURCE_ID,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
  },
];
