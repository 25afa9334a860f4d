import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';

type Expression = Extract<NonNullable<LineLayerSpecification['paint']>['line-width'], unknown[]>;

export const REGION_SOURCE_ID = 'region';

/** Names a layer of the Protomaps basemap schema, version 4. */
export function selectSourceLayer(name: string): { source: string; 'source-layer': string } {
  return { source: REGION_SOURCE_ID, 'source-layer': name };
}

export function matchProperty(name: string, ...values: string[]): Expression {
  return ['in', ['get', name], ['literal', values]];
}

/** Grows from `[zoom, value]` to `[zoom, value]`, faster as the map gets closer. */
export function interpolateByZoom(from: [number, number], to: [number, number]): Expression {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...from, ...to];
}
