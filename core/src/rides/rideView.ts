import type { LatLng } from '../geo/distance';
import { limitVertexCount } from '../geo/simplifyLine';
import { calculateCurvature } from './curvature';
import type { RidePoint } from './locationFix';
import type { RideMeasurements, RideStats, RideView } from './rideContract';
import {
  createTrackPreview,
  decodeRideTrack,
  encodeRideTrack,
  MAX_TRACK_VERTEX_COUNT,
  type RideTrack,
  type TrackVertex,
} from './rideTrack';
import { calculateRideStats } from './summarizeRide';
import { trimSegments } from './trimSegments';

/** Returns `ride` with what derives from its whole line, as its owner sees it. */
export function createFullView<Source extends RideMeasurements>(ride: Source): Source & RideView {
  const segments = decodeRideTrack(ride);
  return { ...ride, ...createTrackPreview(segments), ...calculateCurvature(segments) };
}

/** The time spent out of sight, times the speed, would give the distance to a hidden place. */
function removeTimeGaps(segments: readonly TrackVertex[][]): TrackVertex[][] {
  let elapsedS = 0;
  return segments.map((segment) => {
    const shiftS = (segment[0]?.timeOffsetS ?? 0) - elapsedS;
    const shifted = segment.map((vertex) => ({
      ...vertex,
      timeOffsetS: Math.round(vertex.timeOffsetS - shiftS),
    }));
    elapsedS = shifted.at(-1)?.timeOffsetS ?? elapsedS;
    return shifted;
  });
}

function convertToPoints(segment: readonly TrackVertex[]): RidePoint[] {
  return segment.map(({ lat, lng, elevationM, timeOffsetS }, index) => ({
    lat,
    lng,
    t: timeOffsetS * 1000,
    altM: elevationM,
    altitudesM: elevationM === null ? [] : [elevationM],
    altAccuracyM: null,
    accuracyM: null,
    speedMs: null,
    idleTimeMs: 0,
    isSegmentStart: index === 0,
  }));
}

function measureTrack(track: RideTrack): RideStats {
  return calculateRideStats(decodeRideTrack(track).flatMap(convertToPoints));
}

/** A simplified line misjudges climb, so it gives only the share of the climb that is visible. */
function measureTrimmedTrack(track: RideTrack, ride: RideMeasurements): RideStats {
  const stats = measureTrack(track);
  if (stats.elevGainM === null || ride.elevGainM === null) return { ...stats, elevGainM: null };
  const lineGainM = Math.max(1, stats.elevGainM, measureTrack(ride).elevGainM ?? 0);
  return { ...stats, elevGainM: Math.floor((ride.elevGainM * stats.elevGainM) / lineGainM) };
}

/**
 * Returns the ride as other riders see it. Its figures and times are those of the trimmed line,
 * because the whole distance minus the visible one is the distance from a cut end to the door.
 */
export function createSharedView(ride: RideMeasurements, zoneCenters: readonly LatLng[]): RideView {
  const visibleSegments = limitVertexCount(
    trimSegments(decodeRideTrack(ride), zoneCenters),
    MAX_TRACK_VERTEX_COUNT,
  );
  const track = encodeRideTrack(removeTimeGaps(visibleSegments));
  const firstVertex = visibleSegments[0]?.[0];
  const { startedAt, endedAt, distanceM, movingTimeS, maxSpeedKmh, avgSpeedKmh, elevGainM } = ride;
  if (!firstVertex) {
    const stats = { distanceM, movingTimeS, maxSpeedKmh, avgSpeedKmh, elevGainM };
    return createFullView({ startedAt, endedAt, ...stats, ...track });
  }

  const startTimeMs = Date.parse(startedAt) + Math.round(firstVertex.timeOffsetS) * 1000;
  return createFullView({
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(startTimeMs + (track.timeOffsetsS.at(-1) ?? 0) * 1000).toISOString(),
    ...measureTrimmedTrack(track, ride),
    // A top speed locates nothing, and whole-second times are too coarse to measure it again.
    maxSpeedKmh,
    ...track,
  });
}
