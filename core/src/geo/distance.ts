export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function calculateDistanceM(from: LatLng, to: LatLng): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + cosines * longitudeTerm);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Flat-earth approximation, for offsets of up to some tens of kilometres. */
export function offsetPosition(origin: LatLng, eastM: number, northM: number): LatLng {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

export interface Offset {
  eastM: number;
  northM: number;
}

/** The inverse of `offsetPosition`. */
export function calculateOffset(origin: LatLng, { lat, lng }: LatLng): Offset {
  return {
    eastM: (lng - origin.lng) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function calculateLengthM(line: readonly LatLng[]): number {
  return line.reduce(
    (lengthM, vertex, index) => lengthM + calculateDistanceM(line[index - 1] ?? vertex, vertex),
    0,
  );
}
