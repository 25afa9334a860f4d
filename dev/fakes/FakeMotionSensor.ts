import type { MotionSample } from '@kelok/core';

import type { MotionSensor } from '@/device/SafetyDevices';

import {
  createMotionSamples,
  CRASH_PHASES,
  type MotionPhase,
} from '../../test/fakes/motionSamples';
import type { PhoneStateStore } from './phoneState';

export class FakeMotionSensor implements MotionSensor {
  private listener: ((samples: MotionSample[]) => void) | null = null;
  private timeMs = 0;

  constructor(private readonly state: PhoneStateStore) {}

  get isSampling(): boolean {
    return this.listener !== null;
  }

  startSampling(listener: (samples: MotionSample[]) => void): number {
    this.listener = listener;
    return this.state.getState().accelerometerRangeG;
  }

  stopSampling(): void {
    this.listener = null;
  }

  /** Delivers all of `phases` at once, in one batch. */
  emitMotion(phases: readonly MotionPhase[]): void {
    if (!this.listener || this.state.getState().isMotionSensorSilent) return;
    const startMs = this.timeMs;
    this.timeMs += phases.reduce((sum, { durationMs }) => sum + durationMs, 0);
    this.listener(
      createMotionSamples(phases).map((sample) => ({ ...sample, timeMs: startMs + sample.timeMs })),
    );
  }

  emitRest(): void {
    this.emitMotion([{ durationMs: 200 }]);
  }

  /** A calm minute comes first, so that earlier simulated crashes do not pass for vibration. */
  emitCrash(): void {
    this.emitMotion([{ durationMs: 65_000 }, ...CRASH_PHASES]);
  }
}
