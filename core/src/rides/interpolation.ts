import type { TrackVertex } from './rideTrack';

type Position = Omit<TrackVertex, 'timeOffsetS'>;

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lng: interpolateNumber(from.lng, to.lng, fraction),
    elevationM:
      from.elevationM === null || to.elevationM === null
        ? null
        : interpolateNumber(from.elevationM, to.elevationM, fraction),
  };
}
