import { calculateDistanceM } from '../geo/distance';
import { KMH_PER_MS, MIN_MOVING_SPEED_MS, type LocationFix, type RidePoint } from './locationFix';

const MAX_FIX_ACCURACY_M = 30;
/** Fixes that wander within 4 m of one spot are up to 8 m apart. */
const MIN_DRIFT_RADIUS_M = 9;
const MAX_SPEED_MS = 300 / KMH_PER_MS;
/** About 1 g, the limit of a tyre's grip. */
const MAX_ACCELERATION_MS2 = 10;
/** This many consecutive outliers that agree with each other prove the last point wrong. */
const RELOCATION_FIX_COUNT = 3;
/** At 1 Hz and the slowest moving speed, it takes this many fixes to leave the drift radius. */
const MAX_ALTITUDE_COUNT = 16;

export interface FixFilterState {
  lastPoint: LocationFix | null;
  /** The latest plausible fix, whether it became a point or was dropped as drift. */
  lastFix: LocationFix | null;
  /** Speed into `lastFix`; null at the start of a segment. */
  lastSpeedMs: number | null;
  /** The implausible fixes since `lastFix` that agree with each other. */
  outliers: readonly LocationFix[];
  idleTimeMs: number;
  altitudesM: readonly number[];
}

interface FixFilterResult {
  state: FixFilterState;
  point: RidePoint | null;
}

/** The state at the start of every segment. */
export const INITIAL_FIX_FILTER_STATE: FixFilterState = {
  lastPoint: null,
  lastFix: null,
  lastSpeedMs: null,
  outliers: [],
  idleTimeMs: 0,
  altitudesM: [],
};

/** False for coordinates out of range, and for 0,0, which a receiver reports when it has no fix. */
export function hasValidPosition({ lat, lng }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

export function isAccurateFix(fix: LocationFix): boolean {
  return (fix.accuracyM ?? 0) <= MAX_FIX_ACCURACY_M;
}

function getErrorRadiusM(from: LocationFix, to: LocationFix): number {
  return Math.max(MIN_DRIFT_RADIUS_M, (from.accuracyM ?? 0) + (to.accuracyM ?? 0));
}

function calculateSpeedMs(from: LocationFix, to: LocationFix): number {
  return calculateDistanceM(from, to) / ((to.t - from.t) / 1000);
}

function isReachable(from: LocationFix, to: LocationFix, initialSpeedMs: number | null): boolean {
  const durationS = (to.t - from.t) / 1000;
  const maxMeanSpeedMs = Math.min(
    MAX_SPEED_MS,
    (initialSpeedMs ?? MAX_SPEED_MS) + (MAX_ACCELERATION_MS2 * durationS) / 2,
  );
  return calculateDistanceM(from, to) <= maxMeanSpeedMs * durationS + getErrorRadiusM(from, to);
}

function appendAltitude(altitudesM: readonly number[], { altM }: LocationFix): readonly number[] {
  return altM === null ? altitudesM : [...altitudesM, altM].slice(-MAX_ALTITUDE_COUNT);
}

/** Every field is named, because object spread here would double the time of a GPX import. */
function createPoint(
  { t, lat, lng, altM, speedMs, accuracyM, altAccuracyM }: LocationFix,
  { isSegmentStart, idleTimeMs, altitudesM }: Omit<RidePoint, keyof LocationFix>,
): RidePoint {
  return {
    t,
    lat,
    lng,
    altM,
    speedMs,
    accuracyM,
    altAccuracyM,
    isSegmentStart,
    idleTimeMs,
    altitudesM,
  };
}

function createStateAt(fix: LocationFix, lastSpeedMs: number | null): FixFilterState {
  return { lastPoint: fix, lastFix: fix, lastSpeedMs, outliers: [], idleTimeMs: 0, altitudesM: [] };
}

function startSegment(fix: LocationFix): FixFilterResult {
  return {
    state: createStateAt(fix, null),
    point: createPoint(fix, {
      isSegmentStart: true,
      idleTimeMs: 0,
      altitudesM: appendAltitude([], fix),
    }),
  };
}

function rejectOutlier(state: FixFilterState, fix: LocationFix): FixFilterResult {
  const lastOutlier = state.outliers.at(-1);
  const isConsistent = !!lastOutlier && isReachable(lastOutlier, fix, null);
  const outliers = isConsistent ? [...state.outliers, fix] : [fix];
  if (outliers.length >= RELOCATION_FIX_COUNT) return startSegment(fix);
  return { state: { ...state, outliers }, point: null };
}

/** Decides whether `fix` becomes a point, in constant time and memory. */
export function filterFix(state: FixFilterState, fix: LocationFix): FixFilterResult {
  const { lastPoint, lastFix } = state;
  if (!hasValidPosition(fix) || !isAccurateFix(fix)) return { state, point: null };
  if (!lastPoint || !lastFix) return startSegment(fix);
  if (fix.t <= (state.outliers.at(-1) ?? lastFix).t) return { state, point: null };
  if (!isReachable(lastFix, fix, state.lastSpeedMs)) return rejectOutlier(state, fix);

  const speedMs = calculateSpeedMs(lastFix, fix);
  const idleTimeMs = state.idleTimeMs + (speedMs > MIN_MOVING_SPEED_MS ? 0 : fix.t - lastFix.t);
  const altitudesM = appendAltitude(state.altitudesM, fix);
  const next = createStateAt(fix, speedMs);
  const isDrift = calculateDistanceM(lastPoint, fix) < getErrorRadiusM(lastPoint, fix);
  if (isDrift) return { state: { ...next, lastPoint, idleTimeMs, altitudesM }, point: null };

  return {
    state: next,
    point: createPoint(fix, { isSegmentStart: false, idleTimeMs, altitudesM }),
  };
}
