import {
  applyMotionSample,
  getFreshSpeedKmh,
  INITIAL_CRASH_DETECTOR_STATE,
  MIN_SENSOR_RANGE_G,
  type MotionSample,
} from '@kelok/core';
import { createStore } from 'zustand';

import type { DeviceServices } from '@/device/DeviceServices';
import { logError } from '@/lib/logError';
import { isTracking, type RideRecorder } from '@/lib/recorder/RideRecorder';

const SAMPLE_TIMEOUT_MS = 3000;

interface SensorState {
  phase: 'off' | 'starting' | 'sampling' | 'unsupported';
  /** The time of the start or of the latest batch. */
  lastEventAtMs: number;
}

export type SensorHealth = SensorState['phase'] | 'silent';

export function getSensorHealth(
  { phase, lastEventAtMs }: SensorState,
  nowMs: number,
): SensorHealth {
  const expectsSamples = phase === 'starting' || phase === 'sampling';
  return expectsSamples && nowMs - lastEventAtMs > SAMPLE_TIMEOUT_MS ? 'silent' : phase;
}

interface CrashListener {
  handleCrash(): void;
  handleBatch(): void;
}

/** Feeds the crash detector for as long as a ride is recording or paused. */
export class CrashMonitor {
  readonly store = createStore<SensorState>(() => ({ phase: 'off', lastEventAtMs: 0 }));
  private detector = INITIAL_CRASH_DETECTOR_STATE;
  private rangeG = 0;

  constructor(
    private readonly services: Pick<DeviceServices, 'clock' | 'motion'>,
    private readonly recorder: RideRecorder,
    private readonly listener: CrashListener,
  ) {}

  /** Returns a function that stops it. */
  start(): () => void {
    const unsubscribe = this.recorder.store.subscribe(({ ride }) =>
      this.setEnabled(isTracking(ride)),
    );
    return () => {
      unsubscribe();
      this.setEnabled(false);
    };
  }

  private setEnabled(isEnabled: boolean): void {
    const wasEnabled = this.store.getState().phase !== 'off';
    if (isEnabled === wasEnabled) return;
    this.setPhase(isEnabled ? 'starting' : 'off');
    try {
      if (isEnabled) this.startSampling();
      else this.services.motion.stopSampling();
    } catch (error) {
      // The ride must go on recording. With no samples, the recorder shows that detection is off.
      logError(`cannot switch the motion sensor ${isEnabled ? 'on' : 'off'}`, error);
    }
  }

  private startSampling(): void {
    const { motion } = this.services;
    this.detector = INITIAL_CRASH_DETECTOR_STATE;
    this.rangeG = motion.startSampling((samples) => this.handleSamples(samples));
    if (this.rangeG < MIN_SENSOR_RANGE_G) {
      motion.stopSampling();
      this.setPhase('unsupported');
    }
  }

  private handleSamples(samples: readonly MotionSample[]): void {
    const { ride } = this.recorder.store.getState();
    const conditions = {
      speedKmh: ride && getFreshSpeedKmh(ride.recording, this.services.clock.now()),
      rangeG: this.rangeG,
    };
    for (const sample of samples) {
      this.detector = applyMotionSample(this.detector, sample, conditions);
      if (this.detector.isTriggered) this.listener.handleCrash();
    }
    this.setPhase('sampling');
    this.listener.handleBatch();
  }

  private setPhase(phase: SensorState['phase']): void {
    this.store.setState({ phase, lastEventAtMs: this.services.clock.now() });
  }
}
