import type { LatLng } from './distance';
import {
  calculateMetersPerPoint,
  projectPosition,
  unprojectPoint,
  type MapCamera,
  type ScreenPoint,
  type ScreenSize,
} from './mapCamera';

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;
const MAX_SCALE_BAR_WIDTH = 100;

export function getScreenPoint(position: LatLng, camera: MapCamera, size: ScreenSize): ScreenPoint {
  const point = projectPosition(position, camera.zoom);
  const center = projectPosition(camera.center, camera.zoom);
  return { x: point.x - center.x + size.width / 2, y: point.y - center.y + size.height / 2 };
}

/** Applies a drag of `translation` points and a pinch by the factor `scale`. */
export function moveCamera(
  { center, zoom }: MapCamera,
  translation: ScreenPoint,
  scale: number,
): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  const { lat, lng } = unprojectPoint({ x: x - translation.x, y: y - translation.y }, zoom);
  return {
    center: { lat, lng: Math.max(-180, Math.min(180, lng)) },
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom + Math.log2(scale))),
  };
}

/** Returns the longest round distance (1, 2 or 5 times a power of ten) that fits the scale bar. */
export function getScaleBar(camera: MapCamera): { distanceM: number; width: number } {
  const metersPerPoint = calculateMetersPerPoint(camera);
  const maxDistanceM = MAX_SCALE_BAR_WIDTH * metersPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find((step) => step * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metersPerPoint };
}

/** Returns lines `spacing` points apart that are fixed to the ground, so they move with a pan. */
export function createGridPath(camera: MapCamera, size: ScreenSize, spacing: number): string {
  const origin = getScreenPoint({ lat: 0, lng: 0 }, camera, size);
  const commands: string[] = [];
  for (let x = origin.x % spacing; x < size.width; x += spacing)
    commands.push(`M${x.toFixed(1)} 0V${size.height}`);
  for (let y = origin.y % spacing; y < size.height; y += spacing)
    commands.push(`M0 ${y.toFixed(1)}H${size.width}`);
  return commands.join('');
}
