import { getCurrentSpeedKmh, type Recording } from '../rides/recording';
import { endsInCrash, HISTORY_DURATION_MS } from './crashRule';
import {
  createMotionWindow,
  estimateGravity,
  extendMotionWindow,
  selectWindows,
  type MotionConditions,
  type MotionSample,
  type MotionWindow,
} from './motionWindow';
import type { Vector } from './vector';

/** A ±4 g sensor reports its range as slightly under 4 g. */
export const MIN_SENSOR_RANGE_G = 3.9;

const WINDOW_DURATION_MS = 250;
const GRAVITY_DURATION_MS = 1000;
/** A longer gap counts as this much, so that missing samples are not taken for stillness. */
const MAX_SAMPLE_INTERVAL_MS = 1000;
const MAX_SPEED_AGE_MS = 5000;

export interface CrashDetectorState {
  lastSampleTimeMs: number | null;
  openWindow: MotionWindow;
  /** The closed windows of the last `HISTORY_DURATION_MS`, oldest first. */
  history: readonly MotionWindow[];
  gravityG: Vector | null;
  /** True for the one sample that completes a crash. */
  isTriggered: boolean;
}

export const INITIAL_CRASH_DETECTOR_STATE: CrashDetectorState = {
  lastSampleTimeMs: null,
  openWindow: createMotionWindow(0),
  history: [],
  gravityG: null,
  isTriggered: false,
};

export function applyMotionSample(
  state: CrashDetectorState,
  sample: MotionSample,
  conditions: MotionConditions,
): CrashDetectorState {
  const lastSampleTimeMs = sample.timeMs;
  const gapMs = sample.timeMs - (state.lastSampleTimeMs ?? sample.timeMs);
  // A late timestamp is followed by a negative interval. Without it, jitter would speed up time.
  const intervalMs = Math.max(-MAX_SAMPLE_INTERVAL_MS, Math.min(MAX_SAMPLE_INTERVAL_MS, gapMs));
  const gravityG = state.gravityG ?? sample.accelerationG;
  const window = extendMotionWindow(state.openWindow, sample, conditions, intervalMs, gravityG);
  if (window.endMs - window.startMs < WINDOW_DURATION_MS) {
    return { ...state, lastSampleTimeMs, openWindow: window, isTriggered: false };
  }

  const historyStartMs = window.endMs - HISTORY_DURATION_MS;
  const history = [...selectWindows(state.history, historyStartMs, Infinity), window];
  const isTriggered = endsInCrash(history);
  return {
    lastSampleTimeMs,
    openWindow: createMotionWindow(window.endMs),
    // Otherwise the same impact would trigger again with the next window.
    history: isTriggered ? [] : history,
    gravityG: estimateGravity(selectWindows(history, window.endMs - GRAVITY_DURATION_MS, Infinity)),
    isTriggered,
  };
}

/** Returns null for a stale fix: a receiver that dies in a crash last reported riding speed. */
export function getFreshSpeedKmh(recording: Recording, nowMs: number): number | null {
  const isFresh = !!recording.lastFix && Math.abs(nowMs - recording.lastFix.t) <= MAX_SPEED_AGE_MS;
  return isFresh ? getCurrentSpeedKmh(recording, nowMs) : null;
}
