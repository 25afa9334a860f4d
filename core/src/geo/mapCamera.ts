import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLng } from './distance';

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;
const MAX_FIT_ZOOM = 17;

export interface MapCamera {
  center: LatLng;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** Web Mercator projection, with the origin at 0,0 and y growing southwards. */
export function projectPosition({ lat, lng }: LatLng, zoom: number): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latitude = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: (lng / 360) * worldSize,
    y: (-Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: ScreenPoint, zoom: number): LatLng {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((-y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize) * 360,
  };
}

export function calculateMetersPerPoint({ center, zoom }: MapCamera): number {
  const parallelLengthM = 360 * METERS_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** Returns the closest camera that shows all `positions` in `size`, or null if there are none. */
export function fitCamera(positions: readonly LatLng[], size: ScreenSize): MapCamera | null {
  if (positions.length === 0) return null;
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    const { x, y } = projectPosition(position, 0);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const scale = Math.min(
    Math.max(1, size.width) / (right - left),
    Math.max(1, size.height) / (bottom - top),
  );
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, 0),
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(scale)),
  };
}
