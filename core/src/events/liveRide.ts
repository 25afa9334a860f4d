import { calculateDistanceM, type LatLng } from '../geo/distance';

export const POSITION_INTERVAL_MS = 10_000;
const STALE_POSITION_AGE_MS = 60_000;
const SEPARATION_DISTANCE_M = 2000;

export interface TimedPosition extends LatLng {
  seenAtMs: number;
}

export function isStalePosition({ seenAtMs }: TimedPosition, nowMs: number): boolean {
  return nowMs - seenAtMs >= STALE_POSITION_AGE_MS;
}

export interface Separation<Rider> {
  rider: Rider;
  /** To the nearest other rider. */
  distanceM: number;
}

/**
 * Finds the riders who are more than 2 km from everyone else. A stale position does not count,
 * because a rider who has lost the signal may still be in the middle of the group.
 */
export function findSeparatedRiders<Rider extends { position: TimedPosition | null }>(
  riders: readonly Rider[],
  nowMs: number,
): Separation<Rider>[] {
  const located = riders.flatMap((rider) =>
    rider.position && !isStalePosition(rider.position, nowMs)
      ? [{ rider, position: rider.position }]
      : [],
  );
  if (located.length < 2) return [];

  return located
    .map(({ rider, position }) => {
      const distancesM = located
        .filter((other) => other.rider !== rider)
        .map((other) => calculateDistanceM(position, other.position));
      return { rider, distanceM: Math.min(...distancesM) };
    })
    .filter(({ distanceM }) => distanceM > SEPARATION_DISTANCE_M);
}
