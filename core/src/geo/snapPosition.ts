import type { LatLng } from './distance';

const CELLS_PER_DEGREE = 100;

/** Rounds to a fixed grid of about 1.1 km. Unlike random noise, it cannot be averaged away. */
export function snapPosition({ lat, lng }: LatLng): LatLng {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    lng: Math.round(lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}
