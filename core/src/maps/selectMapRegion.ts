import { projectPosition, type MapCamera, type ScreenSize } from '../geo/mapCamera';
import type { MapRegion } from './mapRegionContract';

/** Returns the area of the view that `bounds` covers, in square points. */
function calculateCoveredArea(
  { west, south, east, north }: MapRegion['bounds'],
  { center, zoom }: MapCamera,
  { width, height }: ScreenSize,
): number {
  const { x, y } = projectPosition(center, zoom);
  const topLeft = projectPosition({ lat: north, lng: west }, zoom);
  const bottomRight = projectPosition({ lat: south, lng: east }, zoom);
  const getOverlap = (start: number, end: number, length: number): number =>
    Math.max(0, Math.min(end, length / 2) - Math.max(start, -length / 2));
  return (
    getOverlap(topLeft.x - x, bottomRight.x - x, width) *
    getOverlap(topLeft.y - y, bottomRight.y - y, height)
  );
}

function calculateExtent({ bounds }: MapRegion): number {
  return (bounds.east - bounds.west) * (bounds.north - bounds.south);
}

/**
 * Returns the region that covers most of the view, or null if none is in it. Of equals it takes the
 * smallest, because a city is cut in more detail than its country.
 */
export function selectMapRegion(
  regions: readonly MapRegion[],
  camera: MapCamera,
  size: ScreenSize,
): MapRegion | null {
  const [best] = regions
    .map((region) => ({ region, area: calculateCoveredArea(region.bounds, camera, size) }))
    .filter(({ area }) => area > 0)
    .sort((a, b) => b.area - a.area || calculateExtent(a.region) - calculateExtent(b.region));
  return best?.region ?? null;
}
