import {
  calculateMetersPerPoint,
  MAX_DISCOVER_RADIUS_KM,
  snapPosition,
  type DiscoverFilters,
  type DiscoverSearch,
  type LatLng,
  type MapCamera,
} from '@kelok/core';

import type { Place } from '@/hooks/usePlace';

export const DISCOVER_RADII_KM = [10, 25, 50, 100, 250, MAX_DISCOVER_RADIUS_KM];

export interface DiscoverCriteria {
  /** Null until the rider chooses one. */
  place: Place | null;
  radiusKm: number;
  filters: DiscoverFilters;
}

export const DEFAULT_DISCOVER_CRITERIA: DiscoverCriteria = {
  place: null,
  radiusKm: 50,
  filters: {},
};

/** The centre is snapped, because the rider may be searching from home. */
export function createDiscoverSearch(
  center: LatLng,
  { radiusKm, filters }: DiscoverCriteria,
): DiscoverSearch {
  return { ...snapPosition(center), radiusKm, ...filters };
}

/** Returns the place and the smallest radius that cover a map of `mapWidth` points. */
export function getVisibleArea(
  camera: MapCamera,
  mapWidth: number,
): Pick<DiscoverCriteria, 'place' | 'radiusKm'> {
  const halfWidthKm = (calculateMetersPerPoint(camera) * mapWidth) / 2 / 1000;
  // A map that is dragged past the date line reports a longitude beyond 180.
  const lng = ((((camera.center.lng + 180) % 360) + 360) % 360) - 180;
  return {
    place: { source: 'pin', lat: camera.center.lat, lng },
    radiusKm: DISCOVER_RADII_KM.find((radius) => radius >= halfWidthKm) ?? MAX_DISCOVER_RADIUS_KM,
  };
}

export function countFilters(filters: DiscoverFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}
