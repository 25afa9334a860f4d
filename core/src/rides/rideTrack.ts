import { z } from 'zod';

import type { LatLng } from '../geo/distance';
import { decodePolyline, encodePolyline } from '../geo/polyline';
import { limitVertexCount } from '../geo/simplifyLine';

export const MAX_TRACK_VERTEX_COUNT = 8000;
const MAX_OUTLINE_VERTEX_COUNT = 64;
const MAX_POLYLINE_CHARACTERS_PER_VERTEX = 12;

/** The wire form of a route. Both series have one item per vertex of `polyline`. */
export const rideTrackSchema = z.object({
  polyline: z
    .string()
    .max(MAX_TRACK_VERTEX_COUNT * MAX_POLYLINE_CHARACTERS_PER_VERTEX)
    .regex(/^[?-~]*$/),
  /** The vertex index at which each segment starts; no line connects two segments. */
  segmentStartIndexes: z.array(z.int().min(0)).max(MAX_TRACK_VERTEX_COUNT),
  elevationsM: z.array(z.int32().nullable()).max(MAX_TRACK_VERTEX_COUNT),
  /** Seconds since the first vertex. */
  timeOffsetsS: z.array(z.int32().min(0)).max(MAX_TRACK_VERTEX_COUNT),
});
export type RideTrack = z.infer<typeof rideTrackSchema>;

export interface TrackVertex extends LatLng {
  elevationM: number | null;
  timeOffsetS: number;
}

export function encodeRideTrack(segments: readonly (readonly TrackVertex[])[]): RideTrack {
  const vertices = segments.flat();
  const segmentStartIndexes: number[] = [];
  let startIndex = 0;
  for (const segment of segments) {
    segmentStartIndexes.push(startIndex);
    startIndex += segment.length;
  }
  return {
    polyline: encodePolyline(vertices),
    segmentStartIndexes,
    elevationsM: vertices.map(({ elevationM }) =>
      elevationM === null ? null : Math.round(elevationM),
    ),
    timeOffsetsS: vertices.map(({ timeOffsetS }) => Math.round(timeOffsetS)),
  };
}

export function decodeRideTrack(track: RideTrack): TrackVertex[][] {
  const vertices = decodePolyline(track.polyline).map(({ lat, lng }, index) => ({
    lat,
    lng,
    elevationM: track.elevationsM[index] ?? null,
    timeOffsetS: track.timeOffsetsS[index] ?? 0,
  }));
  return track.segmentStartIndexes.map((startIndex, segmentIndex) =>
    vertices.slice(startIndex, track.segmentStartIndexes[segmentIndex + 1]),
  );
}

/** Returns the first inconsistency between the fields of `track`, or null if there is none. */
export function findTrackError(track: RideTrack): string | null {
  const { segmentStartIndexes, elevationsM, timeOffsetsS } = track;
  const vertices = decodePolyline(track.polyline);
  if (!vertices.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) {
    return 'has a coordinate out of range';
  }
  if (elevationsM.length !== vertices.length || timeOffsetsS.length !== vertices.length) {
    return `has ${vertices.length} vertices, but elevationsM has ${elevationsM.length} items and timeOffsetsS has ${timeOffsetsS.length}`;
  }
  if (timeOffsetsS.some((offsetS, index) => offsetS < (timeOffsetsS[index - 1] ?? 0))) {
    return 'has decreasing timeOffsetsS';
  }
  const boundaries = [...segmentStartIndexes, vertices.length];
  const isIncreasing = boundaries.every((value, index) => value > (boundaries[index - 1] ?? -1));
  if (boundaries[0] !== 0 || !isIncreasing) {
    return `needs segmentStartIndexes that increase from 0 and stay below ${vertices.length}`;
  }
  return null;
}

export interface TrackPreview {
  outline: string[];
  startLat: number | null;
  startLng: number | null;
}

export function createTrackPreview(segments: LatLng[][]): TrackPreview {
  const start = segments[0]?.[0];
  return {
    outline: limitVertexCount(segments, MAX_OUTLINE_VERTEX_COUNT).map(encodePolyline),
    startLat: start?.lat ?? null,
    startLng: start?.lng ?? null,
  };
}
