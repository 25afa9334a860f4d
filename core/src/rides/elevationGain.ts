import type { RidePoint } from './locationFix';

const SMOOTHING_WINDOW_SIZE = 5;
/** A centred window has three samples at the first point of a segment. */
const MIN_WINDOW_SIZE = 3;

export interface ElevationState {
  /** The latest altitudes, oldest first. */
  windowM: readonly number[];
  noiseBandM: number;
  /** The highest smoothed altitude of the current climb, or the lowest of the current descent. */
  extremeAltitudeM: number | null;
  isClimbing: boolean;
  /** Null until a point has an altitude. */
  gainM: number | null;
}

export const INITIAL_ELEVATION_STATE: ElevationState = {
  windowM: [],
  noiseBandM: 0,
  extremeAltitudeM: null,
  isClimbing: false,
  gainM: null,
};

/**
 * Applies the mean of `windowM`. A change of direction counts only once it exceeds the noise band,
 * so wander adds nothing and a slow climb is counted in full.
 */
function applyWindow(
  state: ElevationState,
  windowM: readonly number[],
  noiseBandM: number,
): ElevationState {
  const { extremeAltitudeM, isClimbing: wasClimbing } = state;
  const next = {
    windowM,
    noiseBandM,
    extremeAltitudeM,
    isClimbing: wasClimbing,
    gainM: state.gainM ?? 0,
  };
  if (windowM.length < MIN_WINDOW_SIZE) return next;

  const altitudeM = windowM.reduce((sum, value) => sum + value) / windowM.length;
  if (extremeAltitudeM === null) return { ...next, extremeAltitudeM: altitudeM };

  const changeM = altitudeM - extremeAltitudeM;
  const isClimbing = changeM > 0;
  if (isClimbing !== wasClimbing && Math.abs(changeM) <= noiseBandM) return next;
  const gainM = next.gainM + Math.max(0, changeM);
  return { windowM, noiseBandM, extremeAltitudeM: altitudeM, isClimbing, gainM };
}

/** Returns the gain as if the segment ended now, where a centred window shrinks again. */
export function getElevationGainM(state: ElevationState): number | null {
  let closed = state;
  while (closed.windowM.length > MIN_WINDOW_SIZE) {
    closed = applyWindow(closed, closed.windowM.slice(1), closed.noiseBandM);
  }
  return closed.gainM;
}

/** Sums the positive changes of the centred 5-point mean altitude, within each segment. */
export function foldElevation(previous: ElevationState, point: RidePoint): ElevationState {
  let state = point.isSegmentStart
    ? { ...INITIAL_ELEVATION_STATE, gainM: getElevationGainM(previous) }
    : previous;
  const noiseBandM = 2 * (point.altAccuracyM ?? 0);
  for (const altitudeM of point.altitudesM) {
    const windowM = [...state.windowM, altitudeM].slice(-SMOOTHING_WINDOW_SIZE);
    state = applyWindow(state, windowM, noiseBandM);
  }
  return state;
}
