import type { LatLng } from '../geo/distance';
import { countVertices, limitVertexCount } from '../geo/simplifyLine';
import type { RidePoint } from './locationFix';

export const MAX_LIVE_VERTEX_COUNT = 1000;

/**
 * Returns `segments` with `point` appended. At the limit the line is simplified to half of it, so
 * the work per point does not depend on the length of the ride.
 */
export function extendLiveLine(segments: LatLng[][], point: RidePoint): LatLng[][] {
  const vertex = { lat: point.lat, lng: point.lng };
  const lastSegment = segments.at(-1);
  const extended =
    point.isSegmentStart || !lastSegment
      ? [...segments, [vertex]]
      : [...segments.slice(0, -1), lastSegment.concat(vertex)];
  return countVertices(extended) > MAX_LIVE_VERTEX_COUNT ? createLiveLine(extended) : extended;
}

export function createLiveLine(segments: LatLng[][]): LatLng[][] {
  return limitVertexCount(segments, MAX_LIVE_VERTEX_COUNT / 2);
}
