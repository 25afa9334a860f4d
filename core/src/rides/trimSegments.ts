import { calculateBounds, isWithinBounds } from '../geo/bounds';
import { calculateOffset, METERS_PER_DEGREE, type LatLng } from '../geo/distance';
import { interpolateNumber, interpolatePosition } from './interpolation';
import { ZONE_RADIUS_M } from './privacyZones';
import type { TrackVertex } from './rideTrack';

/** A polyline rounds to about 1 m, which must not move a cut end back inside its zone. */
const CUT_RADIUS_M = ZONE_RADIUS_M + 2;
const CUT_RADIUS_DEGREES = CUT_RADIUS_M / METERS_PER_DEGREE;

/** A part of an edge, as fractions of its length. */
type Interval = [start: number, end: number];

/** Intersects the edge with the zone's circle, because both its vertices can lie outside. */
function findHiddenInterval(from: LatLng, to: LatLng, center: LatLng): Interval | null {
  if (Math.min(from.lat, to.lat) > center.lat + CUT_RADIUS_DEGREES) return null;
  if (Math.max(from.lat, to.lat) < center.lat - CUT_RADIUS_DEGREES) return null;

  const start = calculateOffset(center, from);
  const end = calculateOffset(center, to);
  const eastM = end.eastM - start.eastM;
  const northM = end.northM - start.northM;
  const lengthM = Math.hypot(eastM, northM);
  if (lengthM === 0) return Math.hypot(start.eastM, start.northM) < CUT_RADIUS_M ? [0, 1] : null;

  const closestDistanceM = Math.abs(start.eastM * northM - start.northM * eastM) / lengthM;
  if (closestDistanceM >= CUT_RADIUS_M) return null;
  const closestFraction = -(start.eastM * eastM + start.northM * northM) / lengthM ** 2;
  const halfChord = Math.sqrt(CUT_RADIUS_M ** 2 - closestDistanceM ** 2) / lengthM;
  const entry = Math.max(0, closestFraction - halfChord);
  const exit = Math.min(1, closestFraction + halfChord);
  return entry < exit ? [entry, exit] : null;
}

function listVisibleIntervals(from: LatLng, to: LatLng, centers: readonly LatLng[]): Interval[] {
  const hiddenIntervals = centers
    .map((center) => findHiddenInterval(from, to, center))
    .filter((interval) => interval !== null)
    .sort(([a], [b]) => a - b);
  const intervals: Interval[] = [];
  let start = 0;
  for (const [entry, exit] of hiddenIntervals) {
    if (entry > start) intervals.push([start, entry]);
    start = Math.max(start, exit);
  }
  return start < 1 ? [...intervals, [start, 1]] : intervals;
}

function interpolateVertex(from: TrackVertex, to: TrackVertex, fraction: number): TrackVertex {
  if (fraction === 0) return from;
  if (fraction === 1) return to;
  return {
    ...interpolatePosition(from, to, fraction),
    timeOffsetS: interpolateNumber(from.timeOffsetS, to.timeOffsetS, fraction),
  };
}

function trimSegment(segment: readonly TrackVertex[], centers: readonly LatLng[]): TrackVertex[][] {
  const bounds = calculateBounds(segment, 2 * CUT_RADIUS_M);
  const nearbyCenters = centers.filter((center) => bounds && isWithinBounds(center, bounds));
  const parts: TrackVertex[][] = [];
  for (const [index, to] of segment.entries()) {
    const from = segment[index - 1];
    if (!from) continue;
    for (const [start, end] of listVisibleIntervals(from, to, nearbyCenters)) {
      const startVertex = interpolateVertex(from, to, start);
      if (parts.at(-1)?.at(-1) !== startVertex) parts.push([startVertex]);
      parts.at(-1)?.push(interpolateVertex(from, to, end));
    }
  }
  return parts;
}

/** Returns the parts of `segments` outside every zone, each as a segment of its own. */
export function trimSegments(
  segments: readonly (readonly TrackVertex[])[],
  zoneCenters: readonly LatLng[],
): TrackVertex[][] {
  return segments.flatMap((segment) => trimSegment(segment, zoneCenters));
}

export function intersectsZone(segments: readonly (readonly LatLng[])[], center: LatLng): boolean {
  return segments.some((segment) =>
    segment.some((to, index) => findHiddenInterval(segment[index - 1] ?? to, to, center)),
  );
}
