import { calculateDistanceM } from '../geo/distance';
import { KMH_PER_MS, type LocationFix } from '../rides/locationFix';
import type { GpxPoint } from './parseGpx';

const NOMINAL_SPEED_MS = 50 / KMH_PER_MS;

/** How far a point's recorded time is from its nominal one. */
interface TimeAnchor {
  nominalMs: number;
  shiftMs: number;
}

export function findFirstTimeMs(points: readonly GpxPoint[]): number | null {
  return points.find(({ timeMs }) => timeMs !== null)?.timeMs ?? null;
}

/** Planners stamp every point with the export time, which is the same as having no times. */
export function hasRecordedTimes(points: readonly GpxPoint[]): boolean {
  const firstTimeMs = findFirstTimeMs(points);
  return points.some(({ timeMs }) => timeMs !== null && timeMs !== firstTimeMs);
}

function shiftFixes(fixes: LocationFix[], previous: TimeAnchor, next: TimeAnchor): LocationFix[] {
  const spanMs = next.nominalMs - previous.nominalMs;
  for (const fix of fixes) {
    const fraction = spanMs > 0 ? (fix.t - previous.nominalMs) / spanMs : 1;
    fix.t = Math.round(fix.t + previous.shiftMs + (next.shiftMs - previous.shiftMs) * fraction);
  }
  return fixes;
}

/**
 * Gives every point a time, which the fix filter needs. A missing one is interpolated by distance;
 * with none at all, the points are timed from 0 as if ridden at a nominal speed.
 */
export function* convertGpxToFixes(points: readonly GpxPoint[]): Generator<LocationFix> {
  const isRecorded = hasRecordedTimes(points);
  let t = 0;
  let previousPoint: GpxPoint | null = null;
  let previousAnchor: TimeAnchor | null = null;
  let unshiftedFixes: LocationFix[] = [];
  for (const point of points) {
    t += Math.round((calculateDistanceM(previousPoint ?? point, point) / NOMINAL_SPEED_MS) * 1000);
    previousPoint = point;
    const { lat, lng, elevationM: altM, timeMs } = point;
    const fix = { t, lat, lng, altM, speedMs: null, accuracyM: null, altAccuracyM: null };
    if (!isRecorded) {
      yield fix;
      continue;
    }
    unshiftedFixes.push(fix);
    if (timeMs === null) continue;
    const anchor = { nominalMs: t, shiftMs: timeMs - t };
    yield* shiftFixes(unshiftedFixes, previousAnchor ?? anchor, anchor);
    unshiftedFixes = [];
    previousAnchor = anchor;
  }
  if (previousAnchor) yield* shiftFixes(unshiftedFixes, previousAnchor, previousAnchor);
}
