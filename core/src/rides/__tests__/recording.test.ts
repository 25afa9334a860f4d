import { describe, expect, test } from 'vitest';

import { createFix, FIX_START_TIME_MS } from '../../../../test/fakes/locationFixes';
import { getCurrentSpeedKmh, getElapsedTimeMs, getGpsSignal, replayRecording } from '../recording';
import { decodeRideTrack } from '../rideTrack';
import { createRideTrack } from '../summarizeRide';

function getTimeMs(offsetS) {
  return FIX_START_TIME_MS + offsetS * 1000;
}

function createFixEvent(offsetS, lat, overrides = {}) {
  return { type: 'fix', ...createFix({ t: getTimeMs(offsetS), lat, ...overrides }) };
}

function replayEvents(events) {
  return replayRecording(FIX_START_TIME_MS, events);
}

describe('a ride with a pause', () => {
  const { recording, points } = replayEvents([
    createFixEvent(0, 13.7),
    createFixEvent(60, 13.71),
    { type: 'pause', t: getTimeMs(60) },
    createFixEvent(400, 13.75),
    { type: 'resume', t: getTimeMs(900) },
    createFixEvent(900, 13.8),
    createFixEvent(960, 13.81),
  ]);

  test('excludes the distance covered in the pause', () => {
    expect(recording.stats.distanceM).toBeCloseTo(2224, 0);
  });

  test('has two segments', () => {
    expect(decodeRideTrack(createRideTrack(points))).toHaveLength(2);
  });

  test('excludes the pause from the elapsed time', () => {
    expect(getElapsedTimeMs(recording, getTimeMs(960))).toBe(120_000);
  });
});

test('keeps a fix from before Pause that arrives after it', () => {
  const { points } = replayEvents([
    createFixEvent(0, 13.7),
    { type: 'pause', t: getTimeMs(61) },
    createFixEvent(60, 13.71),
  ]);

  expect(points).toHaveLength(2);
});

test('drops a fix from inside a pause that arrives after Resume', () => {
  const { points } = replayEvents([
    { type: 'pause', t: getTimeMs(10) },
    { type: 'resume', t: getTimeMs(20) },
    createFixEvent(15, 13.7),
  ]);

  expect(points).toEqual([]);
});

test.each([
  ['acquiring', 'there is no fix', []],
  ['good', 'the last fix is recent and accurate', [createFixEvent(19, 13.7)]],
  ['weak', 'the last fix is stale', [createFixEvent(0, 13.7)]],
  ['weak', 'the last fix is inaccurate', [createFixEvent(19, 13.7, { accuracyM: 80 })]],
])('the signal is %s when %s', (expected, _condition, events) => {
  expect(getGpsSignal(replayEvents(events).recording, getTimeMs(20))).toBe(expected);
});

test('the current speed returns to 0 at a stop', () => {
  const { recording } = replayEvents([
    createFixEvent(0, 13.7),
    createFixEvent(60, 13.71),
    createFixEvent(65, 13.71),
  ]);

  expect(getCurrentSpeedKmh(recording, getTimeMs(65))).toBe(0);
});

describe('startFix', () => {
  const HOME_LAT = 13.7;

  test.each([
    ['a ride from home', [createFixEvent(1, HOME_LAT), createFixEvent(61, 13.705)]],
    [
      'a first fix from a cell tower',
      [
        createFixEvent(1, 13.71, { accuracyM: 1500 }),
        createFixEvent(2, HOME_LAT, { accuracyM: 80 }),
      ],
    ],
    [
      'a stray first fix that claims accuracy',
      [createFixEvent(1, 13.75), ...[2, 3, 4].map((offsetS) => createFixEvent(offsetS, HOME_LAT))],
    ],
    [
      'a ride with only inaccurate fixes',
      [
        createFixEvent(1, HOME_LAT, { accuracyM: 80 }),
        createFixEvent(61, 13.71, { accuracyM: 80 }),
      ],
    ],
    [
      'a departure during a pause',
      [
        createFixEvent(1, HOME_LAT),
        { type: 'pause', t: getTimeMs(2) },
        { type: 'resume', t: getTimeMs(600) },
        createFixEvent(601, 13.75),
      ],
    ],
  ])('is the home after %s', (_title, events) => {
    expect(replayEvents(events).recording.startFix.lat).toBe(HOME_LAT);
  });
});
