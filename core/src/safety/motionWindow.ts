import {
  addVectors,
  calculateDistance,
  calculateMagnitude,
  scaleVector,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** A saturated axis reads slightly under the nominal range. */
const CLIPPING_RATIO = 0.98;
/** One reading of a vibrating gyroscope, held across a longer gap, would add up to a tumble. */
const MAX_ROTATION_INTERVAL_MS = 100;

export interface MotionSample {
  /** The sensor's own clock, which is unrelated to the time of day. A value can repeat. */
  timeMs: number;
  /** Includes gravity, so rest reads 1 g. */
  accelerationG: Vector;
  /** Null on a phone with no gyroscope. */
  rotationRadS: Vector | null;
}

export interface MotionConditions {
  /** Null when the speed is unknown or stale. */
  speedKmh: number | null;
  /** The largest value that one axis of the accelerometer can report. */
  rangeG: number;
}

/** A summary of consecutive samples. Its times count only time for which samples arrived. */
export interface MotionWindow {
  startMs: number;
  endMs: number;
  sampleCount: number;
  meanG: Vector;
  peakG: number;
  /** The largest acceleration with gravity removed. */
  peakMovementG: number;
  isClipped: boolean;
  rotationRad: Vector;
  maxSpeedKmh: number;
}

export function createMotionWindow(startMs: number): MotionWindow {
  return {
    startMs,
    endMs: startMs,
    sampleCount: 0,
    meanG: ZERO_VECTOR,
    peakG: 0,
    peakMovementG: 0,
    isClipped: false,
    rotationRad: ZERO_VECTOR,
    maxSpeedKmh: 0,
  };
}

function hasClippedAxis({ x, y, z }: Vector, rangeG: number): boolean {
  return Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) >= rangeG * CLIPPING_RATIO;
}

export function extendMotionWindow(
  window: MotionWindow,
  { accelerationG, rotationRadS }: MotionSample,
  { speedKmh, rangeG }: MotionConditions,
  intervalMs: number,
  gravityG: Vector,
): MotionWindow {
  const sampleCount = window.sampleCount + 1;
  const sumG = addVectors(scaleVector(window.meanG, window.sampleCount), accelerationG);
  const rotationIntervalS = Math.min(intervalMs, MAX_ROTATION_INTERVAL_MS) / 1000;
  const rotationRad = scaleVector(rotationRadS ?? ZERO_VECTOR, rotationIntervalS);
  return {
    startMs: window.startMs,
    endMs: window.endMs + intervalMs,
    sampleCount,
    meanG: scaleVector(sumG, 1 / sampleCount),
    peakG: Math.max(window.peakG, calculateMagnitude(accelerationG)),
    peakMovementG: Math.max(window.peakMovementG, calculateDistance(accelerationG, gravityG)),
    isClipped: window.isClipped || hasClippedAxis(accelerationG, rangeG),
    rotationRad: addVectors(window.rotationRad, rotationRad),
    maxSpeedKmh: Math.max(window.maxSpeedKmh, speedKmh ?? 0),
  };
}

/** Consecutive windows, oldest first. */
export type Windows = readonly MotionWindow[];

function countWindowsEndedBy(windows: Windows, timeMs: number): number {
  let lowIndex = 0;
  let highIndex = windows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((windows[middleIndex]?.endMs ?? Infinity) <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the windows that end after `startMs` and no later than `endMs`. */
export function selectWindows(windows: Windows, startMs: number, endMs: number): Windows {
  return windows.slice(countWindowsEndedBy(windows, startMs), countWindowsEndedBy(windows, endMs));
}

/** Returns the zero vector for no windows. */
export function estimateGravity(windows: Windows): Vector {
  const sumG = windows.reduce((sum, { meanG }) => addVectors(sum, meanG), ZERO_VECTOR);
  return scaleVector(sumG, 1 / Math.max(1, windows.length));
}
