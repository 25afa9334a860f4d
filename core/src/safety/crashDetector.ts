import { getCurrentSpeedKmh, type Recording } from '../rides/recording';
import { endsInCrash, HISTORY_DURATION_MS } from './crashRule';
import {
  createMotionWindow,
  extendMotionWindow,
  type MotionConditions,
  type MotionSample,
  type MotionWindow,
} from './motionWindow';

/** A ±4 g sensor reports its range as slightly under 4 g. */
export const MIN_SENSOR_RANGE_G = 3.9;

const WINDOW_DURATION_MS = 500;
/** A longer gap counts as this much, so that missing samples are not taken for stillness. */
const MAX_SAMPLE_INTERVAL_MS = 1000;
const MAX_SPEED_AGE_MS = 5000;

export interface CrashDetectorState {
  lastSampleTimeMs: number | null;
  openWindow: MotionWindow;
  /** The closed windows of the last `HISTORY_DURATION_MS`, oldest first. */
  history: readonly MotionWindow[];
  /** True for the one sample that completes a crash. */
  isTriggered: boolean;
}

export const INITIAL_CRASH_DETECTOR_STATE: CrashDetectorState = {
  lastSampleTimeMs: null,
  openWindow: createMotionWindow(0),
  history: [],
  isTriggered: false,
};

export function applyMotionSample(
  state: CrashDetectorState,
  sample: MotionSample,
  conditions: MotionConditions,
): CrashDetectorState {
  const lastSampleTimeMs = sample.timeMs;
  const gapMs = sample.timeMs - (state.lastSampleTimeMs ?? sample.timeMs);
  const intervalMs = Math.max(0, Math.min(MAX_SAMPLE_INTERVAL_MS, gapMs));
  const gravityG = state.history.at(-1)?.meanG ?? sample.accelerationG;
  const window = extendMotionWindow(state.openWindow, sample, conditions, intervalMs, gravityG);
  if (window.endMs - window.startMs < WINDOW_DURATION_MS) {
    return { lastSampleTimeMs, openWindow: window, history: state.history, isTriggered: false };
  }

  const historyStartMs = window.endMs - HISTORY_DURATION_MS;
  const history = [...state.history.filter(({ endMs }) => endMs > historyStartMs), window];
  const isTriggered = endsInCrash(history);
  return {
    lastSampleTimeMs,
    openWindow: createMotionWindow(window.endMs),
    // Otherwise the same impact would trigger again with the next window.
    history: isTriggered ? [] : history,
    isTriggered,
  };
}

/** Returns null for a stale fix: a receiver that dies in a crash last reported riding speed. */
export function getFreshSpeedKmh(recording: Recording, nowMs: number): number | null {
  const isFresh = !!recording.lastFix && Math.abs(nowMs - recording.lastFix.t) <= MAX_SPEED_AGE_MS;
  return isFresh ? getCurrentSpeedKmh(recording, nowMs) : null;
}
