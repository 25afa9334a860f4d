import { calculateDistanceM } from '../geo/distance';
import { KMH_PER_MS, type LocationFix } from '../rides/locationFix';
import type { GpxDocument, GpxPoint } from './parseGpx';

const NOMINAL_SPEED_MS = 50 / KMH_PER_MS;

export interface GpxFixes {
  segments: LocationFix[][];
  /** False when all times are generated, so that time and speed statistics are meaningless. */
  hasTimes: boolean;
}

/** Planners stamp every point with the export time, which is the same as having no times. */
function hasDistinctTimes(points: readonly GpxPoint[]): boolean {
  const firstTimeMs = points.find(({ timeMs }) => timeMs !== null)?.timeMs;
  return points.some(({ timeMs }) => timeMs !== null && timeMs !== firstTimeMs);
}

/** Returns fixes timed as if `points` were ridden at the nominal speed from `startTimeMs`. */
function createNominalFixes(points: readonly GpxPoint[], startTimeMs: number): LocationFix[] {
  let t = startTimeMs;
  return points.map((point, index) => {
    const stepM = calculateDistanceM(points[index - 1] ?? point, point);
    t += Math.round((stepM / NOMINAL_SPEED_MS) * 1000);
    const { lat, lng, elevationM: altM } = point;
    return { t, lat, lng, altM, speedMs: null, accuracyM: null, altAccuracyM: null };
  });
}

/** Moves `fixes` to the times of `points`; a point with no time is interpolated by distance. */
function applyRecordedTimes(fixes: LocationFix[], points: readonly GpxPoint[]): LocationFix[] {
  const anchors = fixes.flatMap((fix, index) => {
    const timeMs = points[index]?.timeMs ?? null;
    return timeMs === null ? [] : [{ index, nominalMs: fix.t, shiftMs: timeMs - fix.t }];
  });
  let nextAnchorIndex = 0;
  return fixes.map((fix, index) => {
    if (anchors[nextAnchorIndex]?.index === index) nextAnchorIndex += 1;
    const previous = anchors[nextAnchorIndex - 1] ?? anchors[0];
    const next = anchors[nextAnchorIndex] ?? previous;
    if (!previous || !next) return fix;
    const spanMs = next.nominalMs - previous.nominalMs;
    const fraction = spanMs > 0 ? (fix.t - previous.nominalMs) / spanMs : 0;
    const shiftMs = previous.shiftMs + (next.shiftMs - previous.shiftMs) * fraction;
    return { ...fix, t: Math.round(fix.t + shiftMs) };
  });
}

/** Gives every point a time, which the fix filter needs. */
export function convertGpxToFixes(document: GpxDocument): GpxFixes {
  const segments: LocationFix[][] = [];
  for (const points of document.segments) {
    const fixes = createNominalFixes(points, segments.at(-1)?.at(-1)?.t ?? 0);
    segments.push(hasDistinctTimes(points) ? applyRecordedTimes(fixes, points) : fixes);
  }
  return { segments, hasTimes: document.segments.some(hasDistinctTimes) };
}
