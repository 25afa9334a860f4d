import type { LatLng } from '../geo/distance';
import { countVertices, limitVertexCount, simplifyLine } from '../geo/simplifyLine';
import type { RidePoint } from './locationFix';

export const MAX_LIVE_VERTEX_COUNT = 1000;
const MAX_TAIL_VERTEX_COUNT = 30;
const TAIL_TOLERANCE_M = 4;

/** The route on the live map. Its size, and the work to extend it, are bounded. */
export interface LiveLine {
  /** Simplified segments; the last one continues in `tail`. */
  history: LatLng[][];
  /** The latest vertices, unsimplified. */
  tail: LatLng[];
}

export function createLiveLine(segments: LatLng[][]): LiveLine {
  const isAtLimit = countVertices(segments) > MAX_LIVE_VERTEX_COUNT - MAX_TAIL_VERTEX_COUNT;
  if (!isAtLimit) return { history: segments, tail: [] };

  const history = limitVertexCount(segments, MAX_LIVE_VERTEX_COUNT / 2);
  // Simplification drops a short segment, but the current one must stay for the tail to continue.
  const lastVertex = segments.at(-1)?.at(-1);
  if (lastVertex && history.at(-1)?.at(-1) !== lastVertex) history.push([lastVertex]);
  return { history, tail: [] };
}

export function getLiveSegments({ history, tail }: LiveLine): LatLng[][] {
  return history.map((segment, index) =>
    index === history.length - 1 ? segment.concat(tail) : segment,
  );
}

export function extendLiveLine(line: LiveLine, { lat, lng, isSegmentStart }: RidePoint): LiveLine {
  if (isSegmentStart) return createLiveLine([...getLiveSegments(line), [{ lat, lng }]]);

  const { history } = line;
  const tail = [...line.tail, { lat, lng }];
  if (tail.length < MAX_TAIL_VERTEX_COUNT) return { history, tail };
  return createLiveLine(getLiveSegments({ history, tail: simplifyLine(tail, TAIL_TOLERANCE_M) }));
}
