import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapColors } from '@/theme/mapColors';

import { interpolateByZoom, matchProperty, selectSourceLayer } from './expressions';

const VEGETATION_KINDS = [
  'forest',
  'wood',
  'scrub',
  'park',
  'national_park',
  'nature_reserve',
  'grass',
  'grassland',
  'golf_course',
];

/** From least to most important, with widths at zoom 6 and 18. */
const ROAD_CLASSES = [
  { kind: 'minor_road', color: 'minorRoad', minzoom: 11, widths: [0, 9] },
  { kind: 'major_road', color: 'majorRoad', minzoom: 6, widths: [0.8, 18] },
  { kind: 'highway', color: 'highway', minzoom: 4, widths: [1, 20] },
] as const;

function createRoadLayer(
  colors: MapColors,
  { kind, color, minzoom, widths }: (typeof ROAD_CLASSES)[number],
  part: 'casing' | 'surface',
): LineLayerSpecification {
  const width = interpolateByZoom([6, widths[0]], [18, widths[1]]);
  return {
    id: `${kind}-${part}`,
    type: 'line',
    ...selectSourceLayer('roads'),
    minzoom: part === 'casing' ? minzoom + 3 : minzoom,
    filter: matchProperty('kind', kind),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint:
      part === 'casing'
        ? { 'line-color': colors.roadCasing, 'line-gap-width': width, 'line-width': 0.7 }
        : { 'line-color': colors[color], 'line-width': width },
  };
}

export function createGroundLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': colors.ground } },
    ...['landcover', 'landuse'].map((name): LayerSpecification => ({
      id: name,
      type: 'fill',
      ...selectSourceLayer(name),
      filter: matchProperty('kind', ...VEGETATION_KINDS),
      paint: { 'fill-color': colors.vegetation },
    })),
    {
      id: 'water',
      type: 'fill',
      ...selectSourceLayer('water'),
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'rivers',
      type: 'line',
      ...selectSourceLayer('water'),
      filter: matchProperty('kind', 'river', 'stream', 'canal'),
      paint: { 'line-color': colors.water, 'line-width': interpolateByZoom([9, 0.7], [18, 5]) },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectSourceLayer('buildings'),
      minzoom: 14,
      paint: { 'fill-color': colors.building },
    },
    {
      id: 'boundaries',
      type: 'line',
      ...selectSourceLayer('boundaries'),
      filter: matchProperty('kind', 'country', 'region'),
      paint: { 'line-color': colors.boundary, 'line-width': 0.8, 'line-dasharray': [4, 3] },
    },
    {
      id: 'tracks',
      type: 'line',
      ...selectSourceLayer('roads'),
      filter: matchProperty('kind_detail', 'track'),
      paint: { 'line-color': colors.track, 'line-width': 1, 'line-dasharray': [3, 2] },
    },
    ...ROAD_CLASSES.map((roadClass) => createRoadLayer(colors, roadClass, 'casing')),
    ...ROAD_CLASSES.map((roadClass) => createRoadLayer(colors, roadClass, 'surface')),
  ];
}
