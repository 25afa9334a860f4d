import { projectPosition, type LatLng, type ScreenPoint } from '@kelok/core';

export function createSvgPath(points: readonly ScreenPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns one subpath per segment, in points from `origin` at `zoom`. */
export function createRoutePath(
  segments: readonly (readonly LatLng[])[],
  origin: LatLng,
  zoom: number,
): string {
  const originPoint = projectPosition(origin, zoom);
  const projectVertex = (vertex: LatLng): ScreenPoint => {
    const { x, y } = projectPosition(vertex, zoom);
    return { x: x - originPoint.x, y: y - originPoint.y };
  };
  return segments.map((segment) => createSvgPath(segment.map(projectVertex))).join('');
}
