import { calculateDistanceM } from '../geo/distance';
import type { AlertPosition } from '../safety/alertText';

/** Two hours of riding, at one report a minute. */
const MAX_TRAIL_LENGTH = 120;
const MIN_TRAIL_STEP_M = 30;

/** A position near the last one replaces it, so that a long stop does not push out the trail. */
export function extendTrail(
  trail: readonly AlertPosition[],
  position: AlertPosition | null,
): readonly AlertPosition[] {
  const last = trail.at(-1);
  if (!position || (last && position.locatedAtMs <= last.locatedAtMs)) return trail;
  const isStationary = !!last && calculateDistanceM(last, position) < MIN_TRAIL_STEP_M;
  return [...(isStationary ? trail.slice(0, -1) : trail), position].slice(-MAX_TRAIL_LENGTH);
}
