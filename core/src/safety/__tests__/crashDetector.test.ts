import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFix, FIX_START_TIME_MS } from '../../../../test/fakes/locationFixes';
import {
  CRASH_PHASES,
  createMotionSamples,
  findTriggerTimesMs,
  IMPACT_PHASE,
} from '../../../../test/fakes/motionSamples';
import { createRecording } from '../../rides';
import {
  applyMotionSample,
  getFreshSpeedKmh,
  INITIAL_CRASH_DETECTOR_STATE,
} from '../crashDetector';

const ROUGH_RIDE = { durationMs: 60_000, vibrationG: 6, speedKmh: 40 };

function countTriggers(...phases) {
  return findTriggerTimesMs(createMotionSamples(phases)).length;
}

test('triggers 10 s after the impact', () => {
  const [triggerTimeMs] = findTriggerTimesMs(createMotionSamples(CRASH_PHASES));

  expect(Math.floor(triggerTimeMs / 1000)).toBe(10);
});

test('triggers 10 s after the impact with timestamps that are out of order', () => {
  const samples = createMotionSamples(CRASH_PHASES).map((sample, index) => ({
    ...sample,
    timeMs: sample.timeMs + (index % 2) * 30,
  }));

  expect(Math.floor(findTriggerTimesMs(samples)[0] / 1000)).toBe(10);
});

test('triggers once for any isolated spike before stillness, at any rate and orientation', () => {
  const integer = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      integer(0, 30_000),
      integer(4, 16),
      integer(0, 359),
      integer(10, 200),
      (leadMs, impactG, tiltDeg, rateHz) => {
        const phases = [
          { durationMs: leadMs, tiltDeg },
          { durationMs: 1, impactG, tiltDeg },
          { durationMs: 40_000, tiltDeg },
        ];

        expect(findTriggerTimesMs(createMotionSamples(phases, rateHz))).toHaveLength(1);
      },
    ),
    { numRuns: 40 },
  );
});

describe('triggers', () => {
  test('after a slide of 15 s', () => {
    expect(
      countTriggers(IMPACT_PHASE, { durationMs: 15_000, vibrationG: 2 }, { durationMs: 12_000 }),
    ).toBe(1);
  });

  test('for a bike on its side with the engine running', () => {
    expect(
      countTriggers(ROUGH_RIDE, IMPACT_PHASE, {
        durationMs: 40_000,
        tiltDeg: 70,
        vibrationG: 5,
        speedKmh: 0,
      }),
    ).toBe(1);
  });

  test('for a tumble that ends upright with the engine running', () => {
    const tumble = { durationMs: 1000, rollRadS: 6.3 };

    expect(
      countTriggers(ROUGH_RIDE, IMPACT_PHASE, tumble, { durationMs: 15_000, vibrationG: 2 }),
    ).toBe(1);
  });

  test('for an upright impact far above the vibration of the mount', () => {
    expect(countTriggers(ROUGH_RIDE, { durationMs: 40, impactG: 15 }, { durationMs: 15_000 })).toBe(
      1,
    );
  });

  test('for an impact no harder than one earlier pothole', () => {
    expect(countTriggers(IMPACT_PHASE, { durationMs: 30_000, speedKmh: 40 }, ...CRASH_PHASES)).toBe(
      1,
    );
  });

  test('for an axis that clips just under 4 g', () => {
    const clipped = {
      timeMs: 0,
      accelerationG: { x: 0, y: 0, z: 3.99 },
      rotationRadS: null,
      speedKmh: null,
    };

    expect(
      findTriggerTimesMs([clipped, ...createMotionSamples([{ durationMs: 12_000 }])], 4),
    ).toHaveLength(1);
  });
});

describe('does not trigger', () => {
  test('for a peak under 4 g', () => {
    expect(countTriggers({ durationMs: 40, impactG: 3.8 }, { durationMs: 30_000 })).toBe(0);
  });

  test('for 9 s of stillness', () => {
    expect(
      countTriggers(IMPACT_PHASE, { durationMs: 9000 }, { durationMs: 30_000, vibrationG: 0.7 }),
    ).toBe(0);
  });

  test('for stillness that begins 17 s after the impact', () => {
    expect(
      countTriggers(IMPACT_PHASE, { durationMs: 17_000, vibrationG: 2 }, { durationMs: 30_000 }),
    ).toBe(0);
  });

  test('at 5 km/h', () => {
    expect(countTriggers(IMPACT_PHASE, { durationMs: 30_000, speedKmh: 5 })).toBe(0);
  });

  test('for parking on the side stand after a rough ride', () => {
    expect(countTriggers(ROUGH_RIDE, { durationMs: 30_000, tiltDeg: 12, speedKmh: 0 })).toBe(0);
  });

  test('for a phone that is taken off its mount 5 s after parking', () => {
    expect(
      countTriggers(ROUGH_RIDE, { durationMs: 5000 }, { durationMs: 30_000, tiltDeg: 70 }),
    ).toBe(0);
  });

  test('for a rider who knocks a pocketed phone and walks away', () => {
    const stride = [1.5, -1.5].map((rollRadS) => ({
      durationMs: 550,
      tiltDeg: 80,
      vibrationG: 1,
      rollRadS,
      speedKmh: 4,
    }));

    expect(
      countTriggers({ durationMs: 15_000 }, IMPACT_PHASE, ...Array(30).fill(stride).flat()),
    ).toBe(0);
  });

  test('for a gap that ends on a vibrating gyroscope, on a ride with no GPS', () => {
    const ride = { durationMs: 20_000, vibrationG: 6 };
    const samples = createMotionSamples([ride, { durationMs: 10, rollRadS: 3 }, ride]).filter(
      ({ timeMs }) => timeMs < 19_100 || timeMs >= 20_000,
    );

    expect(findTriggerTimesMs(samples)).toEqual([]);
  });

  test('for a gap in the samples after an impact', () => {
    const samples = createMotionSamples([IMPACT_PHASE, { durationMs: 3000 }]).map((sample) => ({
      ...sample,
      timeMs: sample.timeMs + (sample.timeMs > 2000 ? 10_000 : 0),
    }));

    expect(findTriggerTimesMs(samples)).toEqual([]);
  });
});

test('keeps a state of constant size', () => {
  const countWindows = (durationMs) =>
    createMotionSamples([{ durationMs }], 20).reduce(
      (state, sample) => applyMotionSample(state, sample, { speedKmh: 40, rangeG: 16 }),
      INITIAL_CRASH_DETECTOR_STATE,
    ).history.length;

  expect(countWindows(1_200_000)).toBe(countWindows(120_000));
});

test.each([
  [1000, 36],
  [6000, null],
])('the speed of a fix that is %i ms old is %s', (ageMs, expectedSpeedKmh) => {
  const recording = {
    ...createRecording(0),
    lastFix: createFix({ t: FIX_START_TIME_MS, speedMs: 10 }),
  };

  expect(getFreshSpeedKmh(recording, FIX_START_TIME_MS + ageMs)).toBe(expectedSpeedKmh);
});
