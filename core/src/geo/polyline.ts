import polylineCodec from '@mapbox/polyline';

import type { LatLng } from './distance';

/** Google's encoded polyline format, with five decimals (about 1 m). */
export function encodePolyline(line: readonly LatLng[]): string {
  return polylineCodec.encode(line.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(polyline: string): LatLng[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}
