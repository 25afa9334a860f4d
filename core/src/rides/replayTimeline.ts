import { calculateDistanceM, type LatLng } from '../geo/distance';
import { MIN_MOVING_SPEED_MS } from './locationFix';
import type { TrackVertex } from './rideTrack';

export interface ReplayFrame extends LatLng {
  elevationM: number | null;
  distanceM: number;
  /** Playback time: pauses take none, and stops are shortened. */
  timeS: number;
}

export function createReplayTimeline(segments: readonly (readonly TrackVertex[])[]): ReplayFrame[] {
  const frames: ReplayFrame[] = [];
  let distanceM = 0;
  let timeS = 0;
  for (const segment of segments) {
    for (const [index, vertex] of segment.entries()) {
      const previous = segment[index - 1] ?? vertex;
      const stepM = calculateDistanceM(previous, vertex);
      distanceM += stepM;
      timeS += Math.min(vertex.timeOffsetS - previous.timeOffsetS, stepM / MIN_MOVING_SPEED_MS);
      const { lat, lng, elevationM } = vertex;
      frames.push({ lat, lng, elevationM, distanceM, timeS });
    }
  }
  return frames;
}

/** Returns the frame at which `axis` equals `value`, clamped to the ends; null if there are none. */
export function interpolateReplayFrame(
  frames: readonly ReplayFrame[],
  axis: 'timeS' | 'distanceM',
  value: number,
): ReplayFrame | null {
  const nextIndex = frames.findIndex((frame) => frame[axis] >= value);
  const next = frames.at(nextIndex);
  const previous = frames[nextIndex - 1];
  if (!next || !previous) return next ?? null;

  const fraction = (value - previous[axis]) / (next[axis] - previous[axis]);
  const interpolateValue = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    lat: interpolateValue(previous.lat, next.lat),
    lng: interpolateValue(previous.lng, next.lng),
    distanceM: interpolateValue(previous.distanceM, next.distanceM),
    timeS: interpolateValue(previous.timeS, next.timeS),
    elevationM:
      previous.elevationM === null || next.elevationM === null
        ? null
        : interpolateValue(previous.elevationM, next.elevationM),
  };
}
