import { offsetPosition, type LatLng } from './distance';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function createBoundsAround(center: LatLng, marginM: number): Bounds {
  const { lat: south, lng: west } = offsetPosition(center, -marginM, -marginM);
  const { lat: north, lng: east } = offsetPosition(center, marginM, marginM);
  return { south, west, north, east };
}

/** Returns the box around `positions`, wider by `marginM` on each side; null if there are none. */
export function calculateBounds(positions: readonly LatLng[], marginM = 0): Bounds | null {
  if (positions.length === 0) return null;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const position of positions) {
    const { south, west, north, east } = createBoundsAround(position, marginM);
    bounds.south = Math.min(bounds.south, south);
    bounds.west = Math.min(bounds.west, west);
    bounds.north = Math.max(bounds.north, north);
    bounds.east = Math.max(bounds.east, east);
  }
  return bounds;
}

export function isWithinBounds(
  { lat, lng }: LatLng,
  { south, west, north, east }: Bounds,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
