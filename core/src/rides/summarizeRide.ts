import { runSteps, type Steps } from '../concurrency/steps';
import { calculateDistanceM } from '../geo/distance';
import {
  countVertices,
  limitVertexCountInSteps,
  selectVerticesInSteps,
  simplifyLine,
} from '../geo/simplifyLine';
import { filterFix, INITIAL_FIX_FILTER_STATE } from './fixFilter';
import { MIN_MOVING_SPEED_MS, type LocationFix, type RidePoint } from './locationFix';
import type { RideStats } from './rideContract';
import { foldRidePoint, getRideStats, INITIAL_RIDE_STATS_STATE } from './rideStats';
import {
  encodeRideTrack,
  MAX_TRACK_VERTEX_COUNT,
  type RideTrack,
  type TrackVertex,
} from './rideTrack';

const TRACK_TOLERANCE_M = 1.5;
const MIN_SERIES_SAMPLE_COUNT = 400;

/** Runs complete segments of fixes, such as a file's, through the recorder's filter. */
export function filterSegments(segments: readonly (readonly LocationFix[])[]): RidePoint[] {
  const points: RidePoint[] = [];
  for (const segment of segments) {
    let state = INITIAL_FIX_FILTER_STATE;
    for (const fix of segment) {
      const result = filterFix(state, fix);
      state = result.state;
      if (result.point) points.push(result.point);
    }
  }
  return points;
}

export function calculateRideStats(points: readonly RidePoint[]): RideStats {
  return getRideStats(points.reduce(foldRidePoint, INITIAL_RIDE_STATS_STATE));
}

export function groupPointsBySegment(points: readonly RidePoint[]): TrackVertex[][] {
  const startTimeMs = points[0]?.t ?? 0;
  const segments: TrackVertex[][] = [];
  for (const { lat, lng, altM, t, isSegmentStart } of points) {
    if (isSegmentStart) segments.push([]);
    segments.at(-1)?.push({ lat, lng, elevationM: altM, timeOffsetS: (t - startTimeMs) / 1000 });
  }
  return segments;
}

function isStop(from: TrackVertex | undefined, to: TrackVertex | undefined): boolean {
  if (!from || !to) return false;
  return calculateDistanceM(from, to) < MIN_MOVING_SPEED_MS * (to.timeOffsetS - from.timeOffsetS);
}

/**
 * Regular samples stay, so that a straight road keeps its hills, and so do stops, so that moving
 * time can be measured again on the trimmed line.
 */
function selectTrackVertices(line: readonly TrackVertex[], sampleInterval: number): TrackVertex[] {
  const corners = new Set(simplifyLine(line, TRACK_TOLERANCE_M));
  return line.filter(
    (vertex, index) =>
      corners.has(vertex) ||
      index % sampleInterval === 0 ||
      isStop(line[index - 1], vertex) ||
      isStop(vertex, line[index + 1]),
  );
}

export function* createTrackInSteps(segments: readonly TrackVertex[][]): Steps<RideTrack> {
  const sampleInterval = Math.ceil(countVertices(segments) / MIN_SERIES_SAMPLE_COUNT);
  const simplified: TrackVertex[][] = [];
  for (const segment of segments.filter(({ length }) => length > 1)) {
    simplified.push(
      yield* selectVerticesInSteps(segment, (batch) => selectTrackVertices(batch, sampleInterval)),
    );
  }
  const limited = yield* limitVertexCountInSteps(simplified, MAX_TRACK_VERTEX_COUNT);
  return encodeRideTrack(limited.segments);
}

/** Simplifies `points` for upload. */
export function createRideTrack(points: readonly RidePoint[]): RideTrack {
  return runSteps(createTrackInSteps(groupPointsBySegment(points)));
}
