import { runSteps } from '../concurrency/steps';
import type { LatLng } from '../geo/distance';
import { countVertices, limitVertexCountInSteps, simplifyLine } from '../geo/simplifyLine';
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
  /** Where the next simplification of `history` starts, so that its passes do not grow in number. */
  toleranceM: number;
}

export function createLiveLine(segments: LatLng[][], minToleranceM = TAIL_TOLERANCE_M): LiveLine {
  const isAtLimit = countVertices(segments) > MAX_LIVE_VERTEX_COUNT - MAX_TAIL_VERTEX_COUNT;
  if (!isAtLimit) return { history: segments, tail: [], toleranceM: minToleranceM };

  const { segments: history, toleranceM } = runSteps(
    limitVertexCountInSteps(segments, MAX_LIVE_VERTEX_COUNT / 2, minToleranceM),
  );
  // Simplification drops a short segment, but the current one must stay for the tail to continue.
  const lastVertex = segments.at(-1)?.at(-1);
  if (lastVertex && history.at(-1)?.at(-1) !== lastVertex) history.push([lastVertex]);
  return { history, tail: [], toleranceM };
}

export function getLiveSegments({ history, tail }: LiveLine): LatLng[][] {
  return history.map((segment, index) =>
    index === history.length - 1 ? segment.concat(tail) : segment,
  );
}

export function extendLiveLine(line: LiveLine, { lat, lng, isSegmentStart }: RidePoint): LiveLine {
  const { history, toleranceM } = line;
  if (isSegmentStart) return createLiveLine([...getLiveSegments(line), [{ lat, lng }]], toleranceM);

  const tail = [...line.tail, { lat, lng }];
  if (tail.length < MAX_TAIL_VERTEX_COUNT) return { history, tail, toleranceM };
  const segments = getLiveSegments({ ...line, tail: simplifyLine(tail, TAIL_TOLERANCE_M) });
  return createLiveLine(segments, toleranceM);
}
