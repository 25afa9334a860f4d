import { calculateDistanceM, type LatLng } from '../geo/distance';
import { interpolateNumber, interpolatePosition } from './interpolation';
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
  return {
    ...interpolatePosition(previous, next, fraction),
    distanceM: interpolateNumber(previous.distanceM, next.distanceM, fraction),
    timeS: interpolateNumber(previous.timeS, next.timeS, fraction),
  };
}
