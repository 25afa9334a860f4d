import { calculateDistanceM, offsetPosition, type LatLng } from '../geo/distance';
import { isLongerThan } from '../geo/simplifyLine';
import type { TrackVertex } from './rideTrack';

export const ZONE_RADIUS_M = 500;
const MIN_CENTER_OFFSET_M = 200;
const MAX_CENTER_OFFSET_M = 300;
/** Wherever its secret centre lies, a zone hides at least this far around its place. */
export const MIN_HIDDEN_RADIUS_M = ZONE_RADIUS_M - MAX_CENTER_OFFSET_M;
export const MAX_HIDDEN_RADIUS_M = ZONE_RADIUS_M + MAX_CENTER_OFFSET_M;

const MIN_STAY_DURATION_S = 3 * 3600;
/** Indoors, a phone that is still recording drifts by tens of metres. */
const STAY_RADIUS_M = 150;
const MAX_STAY_COUNT = 20;

/** `getRandom` returns a number from 0 to 1 that no other rider can predict. */
export function createZoneCenter(position: LatLng, getRandom: () => number): LatLng {
  const bearing = 2 * Math.PI * getRandom();
  // 1 m short of the maximum, so that rounding cannot leave `position` unprotected by its own zone.
  const offsetRangeM = MAX_CENTER_OFFSET_M - MIN_CENTER_OFFSET_M - 1;
  const offsetM = MIN_CENTER_OFFSET_M + offsetRangeM * getRandom();
  return offsetPosition(position, offsetM * Math.sin(bearing), offsetM * Math.cos(bearing));
}

export function isInsidePrivacyZone(position: LatLng, zoneCenters: readonly LatLng[]): boolean {
  return zoneCenters.some((center) => calculateDistanceM(center, position) <= ZONE_RADIUS_M);
}

/** True when `position` is at least `MIN_HIDDEN_RADIUS_M` inside one of the zones. */
export function isProtected(position: LatLng, zoneCenters: readonly LatLng[]): boolean {
  return zoneCenters.some((center) => calculateDistanceM(center, position) <= MAX_CENTER_OFFSET_M);
}

interface Edge {
  from: TrackVertex;
  to: TrackVertex;
}

/** The time spent within `STAY_RADIUS_M` of the start of `slowestEdge`. */
interface Stay {
  durationS: number;
  slowestEdge: Edge;
}

function getDurationS({ from, to }: Edge): number {
  return to.timeOffsetS - from.timeOffsetS;
}

/** Returns the vertices on both sides of the longest stops, such as a night at home mid-tour. */
function listStayPositions(vertices: readonly TrackVertex[]): LatLng[] {
  const stays: Stay[] = [];
  for (const [index, from] of vertices.entries()) {
    const edge = { from, to: vertices[index + 1] ?? from };
    const stay = stays.at(-1);
    if (!stay || calculateDistanceM(stay.slowestEdge.from, from) > STAY_RADIUS_M) {
      stays.push({ durationS: getDurationS(edge), slowestEdge: edge });
      continue;
    }
    stay.durationS += getDurationS(edge);
    if (getDurationS(edge) > getDurationS(stay.slowestEdge)) stay.slowestEdge = edge;
  }
  return stays
    .filter(({ durationS }) => durationS >= MIN_STAY_DURATION_S)
    .sort((a, b) => b.durationS - a.durationS)
    .slice(0, MAX_STAY_COUNT)
    .flatMap(({ slowestEdge }) => [slowestEdge.from, slowestEdge.to]);
}

function listEnds(segments: readonly (readonly LatLng[])[]): LatLng[] {
  return [segments[0]?.[0], segments.at(-1)?.at(-1)].filter((end) => end !== undefined);
}

/** Returns the positions of a ride that could be a home, and so need a zone. */
export function listSensitivePositions(segments: readonly (readonly TrackVertex[])[]): LatLng[] {
  // A receiver's first fixes can form a stray segment far from where the ride really starts.
  const mainSegments = segments.filter((segment) => isLongerThan(segment, ZONE_RADIUS_M));
  return [...listEnds(segments), ...listEnds(mainSegments), ...listStayPositions(segments.flat())];
}
