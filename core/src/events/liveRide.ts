import { calculateDistanceM, type LatLng } from '../geo/distance';
import { isInsidePrivacyZone } from '../rides/privacyZones';
import type { PositionPrecision } from './eventSchemas';

export const POSITION_INTERVAL_MS = 10_000;
const STALE_POSITION_AGE_MS = 60_000;
const SEPARATION_DISTANCE_M = 2000;

export interface TimedPosition extends LatLng {
  seenAtMs: number;
}

export function isStalePosition({ seenAtMs }: TimedPosition, nowMs: number): boolean {
  return nowMs - seenAtMs >= STALE_POSITION_AGE_MS;
}

/**
 * Returns what the other participants get of `position`. The result is the same everywhere inside a
 * zone, so no choice of `meetingPoint` tells an admin where in it the home is.
 */
export function concealPosition(
  { lat, lng }: LatLng,
  zoneCenters: readonly LatLng[],
  meetingPoint: LatLng,
): { precision: PositionPrecision; position: LatLng | null } {
  const position = { lat, lng };
  const enclosingCenters = zoneCenters.filter((center) => isInsidePrivacyZone(position, [center]));
  if (enclosingCenters.length === 0) return { precision: 'exact', position };
  return isInsidePrivacyZone(meetingPoint, enclosingCenters)
    ? { precision: 'meeting_point', position: meetingPoint }
    : { precision: 'hidden', position: null };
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
