import { calculateDistanceM } from '../geo/distance';
import {
  foldElevation,
  getElevationGainM,
  INITIAL_ELEVATION_STATE,
  type ElevationState,
} from './elevationGain';
import { KMH_PER_MS, MIN_MOVING_SPEED_MS, type RidePoint } from './locationFix';
import type { RideStats } from './rideContract';

/** One displaced point inflates two consecutive intervals, so a top speed must hold for three. */
const SUSTAINED_INTERVAL_COUNT = 3;
/** Position error matters less over an interval this long, so two of them suffice. */
const LONG_INTERVAL_S = 5;
const MAX_SPEED_DISAGREEMENT_FACTOR = 2;

export interface RideStatsState {
  lastPoint: RidePoint | null;
  distanceM: number;
  movingTimeS: number;
  maxSpeedMs: number;
  /** Oldest first. */
  recentSpeedsMs: readonly number[];
  elevation: ElevationState;
}

export const INITIAL_RIDE_STATS_STATE: RideStatsState = {
  lastPoint: null,
  distanceM: 0,
  movingTimeS: 0,
  maxSpeedMs: 0,
  recentSpeedsMs: [],
  elevation: INITIAL_ELEVATION_STATE,
};

/** The receiver's Doppler speed is the more precise, unless it contradicts the positions. */
function selectSpeedMs(reportedSpeedMs: number | null, derivedSpeedMs: number): number {
  const isConsistent =
    reportedSpeedMs !== null &&
    reportedSpeedMs <= derivedSpeedMs * MAX_SPEED_DISAGREEMENT_FACTOR &&
    reportedSpeedMs >= derivedSpeedMs / MAX_SPEED_DISAGREEMENT_FACTOR;
  return isConsistent ? reportedSpeedMs : derivedSpeedMs;
}

function getSustainedSpeedMs(recentSpeedsMs: readonly number[], durationS: number): number {
  const intervalCount = durationS >= LONG_INTERVAL_S ? 2 : SUSTAINED_INTERVAL_COUNT;
  if (recentSpeedsMs.length < intervalCount) return 0;
  return Math.min(...recentSpeedsMs.slice(-intervalCount));
}

/** The one fold behind live and saved statistics; constant in time and memory per point. */
export function foldRidePoint(state: RideStatsState, point: RidePoint): RideStatsState {
  const elevation = foldElevation(state.elevation, point);
  if (point.isSegmentStart || !state.lastPoint) {
    return { ...state, lastPoint: point, recentSpeedsMs: [], elevation };
  }

  const distanceM = calculateDistanceM(state.lastPoint, point);
  const durationS = (point.t - state.lastPoint.t - point.idleTimeMs) / 1000;
  const derivedSpeedMs = durationS > 0 ? distanceM / durationS : 0;
  const speedMs = selectSpeedMs(point.speedMs, derivedSpeedMs);
  const recentSpeedsMs = [...state.recentSpeedsMs, speedMs].slice(-SUSTAINED_INTERVAL_COUNT);

  return {
    lastPoint: point,
    distanceM: state.distanceM + distanceM,
    movingTimeS: state.movingTimeS + (derivedSpeedMs > MIN_MOVING_SPEED_MS ? durationS : 0),
    maxSpeedMs: Math.max(state.maxSpeedMs, getSustainedSpeedMs(recentSpeedsMs, durationS)),
    recentSpeedsMs,
    elevation,
  };
}

export function getRideStats(state: RideStatsState): RideStats {
  const avgSpeedMs = state.movingTimeS > 0 ? state.distanceM / state.movingTimeS : 0;
  return {
    distanceM: state.distanceM,
    movingTimeS: Math.round(state.movingTimeS),
    // A ride of one or two short intervals has no sustained speed.
    maxSpeedKmh: Math.max(state.maxSpeedMs, avgSpeedMs) * KMH_PER_MS,
    avgSpeedKmh: avgSpeedMs * KMH_PER_MS,
    elevGainM: getElevationGainM(state.elevation),
  };
}
