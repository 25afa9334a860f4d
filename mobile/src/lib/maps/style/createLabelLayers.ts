import type { LayerSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { MapColors } from '@/theme/mapColors';

import { matchProperty, selectSourceLayer } from './expressions';

/** Keys of `FONT_ASSETS`. */
export const LABEL_FONTS = {
  latin: 'Archivo_600SemiBold',
  thai: 'NotoSansThai_600SemiBold',
} as const;

const TEXT_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-font': [LABEL_FONTS.latin, LABEL_FONTS.thai],
  // The name on the road signs, or the English one for a script that the fonts lack.
  'text-field': [
    'match',
    ['coalesce', ['get', 'script'], 'Latin'],
    ['Latin', 'Thai'],
    ['get', 'name'],
    ['get', 'name:en'],
  ],
};

/** Where labels collide, a later layer wins. */
export function createLabelLayers(colors: MapColors): LayerSpecification[] {
  const createTextPaint = (color: string): SymbolLayerSpecification['paint'] => ({
    'text-color': color,
    'text-halo-color': colors.ground,
    'text-halo-width': 1.4,
  });

  // The two kinds of place that a rider with no signal may need to find.
  const serviceLayers = (['fuel', 'hospital'] as const).flatMap((kind): LayerSpecification[] => {
    const features = {
      ...selectSourceLayer('pois'),
      minzoom: 13,
      filter: matchProperty('kind', kind),
    };
    return [
      {
        id: `${kind}-dots`,
        type: 'circle',
        ...features,
        paint: {
          'circle-color': colors[kind],
          'circle-radius': 3.5,
          'circle-stroke-color': colors.ground,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: `${kind}-labels`,
        type: 'symbol',
        ...features,
        minzoom: 14.5,
        layout: { ...TEXT_LAYOUT, 'text-size': 11, 'text-anchor': 'top', 'text-offset': [0, 0.6] },
        paint: createTextPaint(colors[kind]),
      },
    ];
  });

  return [
    {
      id: 'road-labels',
      type: 'symbol',
      ...selectSourceLayer('roads'),
      minzoom: 12,
      filter: matchProperty('kind', 'highway', 'major_road', 'minor_road'),
      layout: { ...TEXT_LAYOUT, 'text-size': 11, 'symbol-placement': 'line' },
      paint: createTextPaint(colors.subtleLabel),
    },
    ...serviceLayers,
    {
      id: 'village-labels',
      type: 'symbol',
      ...selectSourceLayer('places'),
      minzoom: 9,
      filter: ['!', matchProperty('kind_detail', 'city', 'town')],
      layout: { ...TEXT_LAYOUT, 'text-size': 12, 'text-padding': 12 },
      paint: createTextPaint(colors.subtleLabel),
    },
    {
      id: 'town-labels',
      type: 'symbol',
      ...selectSourceLayer('places'),
      filter: matchProperty('kind_detail', 'city', 'town'),
      layout: {
        ...TEXT_LAYOUT,
        'text-size': ['match', ['get', 'kind_detail'], 'city', 15, 12.5],
        'text-padding': 8,
        'symbol-sort-key': ['coalesce', ['get', 'min_zoom'], 0],
      },
      paint: createTextPaint(colors.label),
    },
  ];
}
