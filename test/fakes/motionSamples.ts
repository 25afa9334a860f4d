import { applyMotionSample, INITIAL_CRASH_DETECTOR_STATE, type MotionSample } from '@kelok/core';

const ENGINE_FREQUENCY_HZ = 23;

export type RecordedSample = MotionSample & { speedKmh: number | null };

/** A span of uniform motion. With only a duration, it is an upright phone at rest. */
export interface MotionPhase {
  durationMs: number;
  tiltDeg?: number;
  /** The amplitude of the engine's vibration. */
  vibrationG?: number;
  /** A constant forward acceleration. */
  impactG?: number;
  rollRadS?: number;
  speedKmh?: number;
}

export const IMPACT_PHASE: MotionPhase = { durationMs: 40, impactG: 7 };
export const CRASH_PHASES: MotionPhase[] = [IMPACT_PHASE, { durationMs: 12_000 }];

export function createMotionSamples(
  phases: readonly MotionPhase[],
  rateHz = 100,
): RecordedSample[] {
  return phases
    .flatMap((phase) =>
      Array<MotionPhase>(Math.ceil((phase.durationMs * rateHz) / 1000)).fill(phase),
    )
    .map(({ tiltDeg = 0, vibrationG = 0, impactG = 0, rollRadS, speedKmh = null }, index) => {
      const timeS = index / rateHz;
      const tiltRad = (tiltDeg * Math.PI) / 180;
      const engineG = vibrationG * Math.sin(2 * Math.PI * ENGINE_FREQUENCY_HZ * timeS);
      return {
        timeMs: Math.round(timeS * 1000),
        accelerationG: { x: impactG, y: Math.sin(tiltRad), z: Math.cos(tiltRad) + engineG },
        rotationRadS: rollRadS === undefined ? null : { x: rollRadS, y: 0, z: 0 },
        speedKmh,
      };
    });
}

/** Runs the app's detector over `samples`. */
export function findTriggerTimesMs(
  samples: readonly RecordedSample[],
  rangeG = Infinity,
): number[] {
  const triggerTimesMs: number[] = [];
  let state = INITIAL_CRASH_DETECTOR_STATE;
  for (const sample of samples) {
    state = applyMotionSample(state, sample, { speedKmh: sample.speedKmh, rangeG });
    if (state.isTriggered) triggerTimesMs.push(sample.timeMs);
  }
  return triggerTimesMs;
}
