import { calculateOffset, type LatLng, type Offset } from './distance';

export const HEADING_STEP_M = 10;
/** The rest of a longer edge is as straight as its start, so the sample count stays bounded. */
const MAX_EDGE_LENGTH_M = 200;
/** A Gaussian with a standard deviation of 20 m: wide enough to flatten GPS jitter. */
const SMOOTHING_WEIGHTS = [0.04, 0.14, 0.32, 0.61, 0.88, 1, 0.88, 0.61, 0.32, 0.14, 0.04];

/** Returns the displacement over each `HEADING_STEP_M` of `line`. */
function splitIntoSteps(line: readonly LatLng[]): Offset[] {
  const steps: Offset[] = [];
  let step = { eastM: 0, northM: 0 };
  let missingM = HEADING_STEP_M;
  for (const [index, vertex] of line.entries()) {
    const edge = calculateOffset(line[index - 1] ?? vertex, vertex);
    const edgeLengthM = Math.hypot(edge.eastM, edge.northM);
    let remainingM = Math.min(edgeLengthM, MAX_EDGE_LENGTH_M);
    while (remainingM > 0) {
      const lengthM = Math.min(remainingM, missingM);
      step.eastM += (edge.eastM * lengthM) / edgeLengthM;
      step.northM += (edge.northM * lengthM) / edgeLengthM;
      remainingM -= lengthM;
      missingM -= lengthM;
      if (missingM > 0) continue;
      steps.push(step);
      step = { eastM: 0, northM: 0 };
      missingM = HEADING_STEP_M;
    }
  }
  return steps;
}

/**
 * Returns the smoothed heading in radians at every `HEADING_STEP_M` of `line`. Sampling by distance
 * makes the result independent of how densely the line was recorded.
 */
export function sampleHeadings(line: readonly LatLng[]): number[] {
  const steps = splitIntoSteps(line);
  const halfWidth = (SMOOTHING_WEIGHTS.length - 1) / 2;
  return steps.map((_step, index) => {
    let eastM = 0;
    let northM = 0;
    SMOOTHING_WEIGHTS.forEach((weight, weightIndex) => {
      const step = steps[index + weightIndex - halfWidth];
      eastM += weight * (step?.eastM ?? 0);
      northM += weight * (step?.northM ?? 0);
    });
    return Math.atan2(eastM, northM);
  });
}
