import simplify from 'simplify-js';

import { runSteps, type Steps } from '../concurrency/steps';
import { calculateDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE, type LatLng } from './distance';

const INITIAL_TOLERANCE_M = 1;
const MIN_TOLERANCE_GROWTH_FACTOR = 1.5;
const VERTICES_PER_STEP = 1000;

/** Douglas-Peucker simplification. Returns a subset of `line` that includes both ends. */
export function simplifyLine<Vertex extends LatLng>(
  line: readonly Vertex[],
  toleranceM: number,
): Vertex[] {
  const longitudeScale = Math.cos((line[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const projected = line.map((vertex) => ({
    x: vertex.lng * longitudeScale,
    y: vertex.lat,
    vertex,
  }));
  // simplify-js returns the objects that it was given, although its types say otherwise.
  const retained = simplify(projected, toleranceM / METERS_PER_DEGREE) as typeof projected;
  return retained.map(({ vertex }) => vertex);
}

export function countVertices(segments: readonly (readonly unknown[])[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** True when `segment` gets further than `distanceM` from its start. */
export function isLongerThan(segment: readonly LatLng[], distanceM: number): boolean {
  const [start] = segment;
  return !!start && segment.some((vertex) => calculateDistanceM(start, vertex) > distanceM);
}

/** Joins what `selectVertices` keeps of each batch of `line`. It must keep a batch's two ends. */
export function* selectVerticesInSteps<Vertex>(
  line: readonly Vertex[],
  selectVertices: (batch: Vertex[]) => Vertex[],
): Steps<Vertex[]> {
  const selected = line.slice(0, 1);
  for (let index = 0; index < line.length - 1; index += VERTICES_PER_STEP) {
    selected.push(...selectVertices(line.slice(index, index + VERTICES_PER_STEP + 1)).slice(1));
    yield;
  }
  return selected;
}

interface Simplification<Vertex> {
  segments: Vertex[][];
  toleranceM: number;
}

/**
 * Raises the tolerance until `segments` has at most `maxVertexCount` vertices. Segments smaller
 * than the tolerance are dropped, so the bound holds for any number of segments.
 */
export function* limitVertexCountInSteps<Vertex extends LatLng>(
  segments: Vertex[][],
  maxVertexCount: number,
  toleranceM = INITIAL_TOLERANCE_M,
): Steps<Simplification<Vertex>> {
  if (countVertices(segments) <= maxVertexCount) return { segments, toleranceM };

  const simplified: Vertex[][] = [];
  for (const segment of segments.filter((line) => isLongerThan(line, toleranceM))) {
    simplified.push(
      yield* selectVerticesInSteps(segment, (batch) => simplifyLine(batch, toleranceM)),
    );
  }
  const excessRatio = countVertices(simplified) / maxVertexCount;
  if (excessRatio <= 1) return { segments: simplified, toleranceM };

  // Far above the limit, small increases would only repeat the pass over almost the same vertices.
  const growthFactor = Math.max(MIN_TOLERANCE_GROWTH_FACTOR, Math.sqrt(excessRatio));
  return yield* limitVertexCountInSteps(simplified, maxVertexCount, toleranceM * growthFactor);
}

export function limitVertexCount<Vertex extends LatLng>(
  segments: Vertex[][],
  maxVertexCount: number,
): Vertex[][] {
  return runSteps(limitVertexCountInSteps(segments, maxVertexCount)).segments;
}
