import { RADIANS_PER_DEGREE } from '../geo/distance';
import { estimateGravity, selectWindows, type MotionWindow, type Windows } from './motionWindow';
import {
  addVectors,
  calculateAngleDeg,
  calculateMagnitude,
  ZERO_VECTOR,
  type Vector,
} from './vector';

const IMPACT_THRESHOLD_G = 4;
const MAX_MOVEMENT_G = 0.5;
const MAX_REST_SPEED_KMH = 5;
const REST_DURATION_MS = 10_000;
/** 15 s for the slide, and 1 s for the gravity estimate to follow it. */
const MAX_SETTLING_MS = 16_000;
/** A bike goes over within this time, before or after it hits. */
const FALL_DURATION_MS = 2000;
/** Above a side stand with the bars turned, and below a bike that lies on its foot peg. */
const MIN_TILT_DEG = 45;
const TUMBLE_DURATION_MS = 1000;
/** More than steering to full lock in a U-turn produces in that time. */
const MIN_TUMBLE_RAD = 120 * RADIANS_PER_DEGREE;
/** Per window. A walker's thigh swings about twice as fast. */
const MIN_STRIDE_RAD = 10 * RADIANS_PER_DEGREE;
const ORIENTATION_DURATION_MS = 10_000;
const VIBRATION_DURATION_MS = 60_000;
/** One or two earlier peaks are potholes, and say nothing of the mount. */
const MIN_VIBRATION_PEAK_COUNT = 3;
const VIBRATION_MARGIN = 1.5;

export const HISTORY_DURATION_MS =
  VIBRATION_DURATION_MS + FALL_DURATION_MS + MAX_SETTLING_MS + REST_DURATION_MS;

/** A sensor whose range ends at 4 g cannot report more, so a clipped axis counts. */
function hasPeak(window: MotionWindow): boolean {
  return window.peakG > IMPACT_THRESHOLD_G || window.isClipped;
}

function isStopped(rest: Windows): boolean {
  return rest.every(({ maxSpeedKmh }) => maxSpeedKmh < MAX_REST_SPEED_KMH);
}

function isStill(rest: Windows): boolean {
  return rest.every(({ peakMovementG }) => peakMovementG < MAX_MOVEMENT_G);
}

/**
 * A window spans five or more turns of an idling engine, so its mean cancels the vibration. Gravity
 * is removed by magnitude, so that a bike that rolls over or is lifted off its rider still counts.
 */
function isStillOnAverage(rest: Windows): boolean {
  return rest.every(({ meanG }) => Math.abs(calculateMagnitude(meanG) - 1) < MAX_MOVEMENT_G);
}

/** A window's mean cancels steps as it does an engine, but a fallen bike does not keep swinging. */
function isWalking(rest: Windows): boolean {
  const swings = rest.filter(({ rotationRad }) => calculateMagnitude(rotationRad) > MIN_STRIDE_RAD);
  return swings.length > rest.length / 2 && !isStill(rest);
}

function isTilted(windows: Windows, ridingGravity: Vector): boolean {
  return calculateAngleDeg(estimateGravity(windows), ridingGravity) >= MIN_TILT_DEG;
}

function hasTumbled(fall: Windows): boolean {
  const rotationRad = fall.reduce(
    (sum, window) => addVectors(sum, window.rotationRad),
    ZERO_VECTOR,
  );
  return calculateMagnitude(rotationRad) >= MIN_TUMBLE_RAD;
}

function isMountVibration(peak: MotionWindow, riding: Windows): boolean {
  const peaksG = riding.filter(hasPeak).map(({ peakG }) => peakG);
  return (
    peaksG.length >= MIN_VIBRATION_PEAK_COUNT && peak.peakG < Math.max(...peaksG) * VIBRATION_MARGIN
  );
}

function isCrashPeak(peak: MotionWindow, history: Windows, restStartMs: number): boolean {
  const selectAfter = (startMs: number, durationMs: number): Windows =>
    selectWindows(history, startMs, startMs + durationMs);
  const selectRiding = (durationMs: number): Windows =>
    selectAfter(peak.startMs - FALL_DURATION_MS - durationMs, durationMs);
  const ridingGravity = estimateGravity(selectRiding(ORIENTATION_DURATION_MS));
  const isTiltedAfter = (startMs: number): boolean =>
    isTilted(selectAfter(startMs, FALL_DURATION_MS), ridingGravity);

  const tumbleStartTimesMs = [peak.endMs - TUMBLE_DURATION_MS, peak.startMs, peak.endMs];
  if (tumbleStartTimesMs.some((startMs) => hasTumbled(selectAfter(startMs, TUMBLE_DURATION_MS)))) {
    return true;
  }
  const liesTilted = isTiltedAfter(restStartMs);
  // A tilt that comes long after an ordinary peak is a rider taking the phone off its mount.
  if (liesTilted && isTiltedAfter(peak.endMs + FALL_DURATION_MS)) return true;
  const isAtRest = liesTilted || isStill(selectAfter(restStartMs, Infinity));
  return isAtRest && !isMountVibration(peak, selectRiding(VIBRATION_DURATION_MS));
}

/** True when `history` ends with 10 s of rest that an impact preceded. */
export function endsInCrash(history: Windows): boolean {
  const endMs = history.at(-1)?.endMs ?? 0;
  const rest = selectWindows(history, endMs - REST_DURATION_MS, endMs);
  if (!isStopped(rest) || !isStillOnAverage(rest) || isWalking(rest)) return false;

  const restStartMs = rest[0]?.startMs ?? endMs;
  return selectWindows(history, restStartMs - MAX_SETTLING_MS, restStartMs)
    .filter(hasPeak)
    .some((peak) => isCrashPeak(peak, history, restStartMs));
}
