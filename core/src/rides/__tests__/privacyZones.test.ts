import { expect, test } from 'vitest';

import { FIX_ORIGIN } from '../../../../test/fakes/locationFixes';
import { calculateDistanceM, offsetPosition } from '../../geo/distance';
import { createZoneCenter, isProtected, listSensitivePositions } from '../privacyZones';

function createVertex(northM, timeOffsetS) {
  return { ...offsetPosition(FIX_ORIGIN, 0, northM), elevationM: null, timeOffsetS };
}

test.each([
  [0, 200],
  [1, 299],
])('a random value of %d puts the centre %d m away', (random, expectedM) => {
  const center = createZoneCenter(FIX_ORIGIN, () => random);

  expect(calculateDistanceM(FIX_ORIGIN, center)).toBeCloseTo(expectedM, 1);
});

test.each([
  [299, true],
  [301, false],
])('isProtected at %d m from a centre is %s', (distanceM, expected) => {
  expect(isProtected(offsetPosition(FIX_ORIGIN, distanceM, 0), [FIX_ORIGIN])).toBe(expected);
});

test.each([
  ['a night', 8 * 3600, true],
  ['a coffee', 1800, false],
])('a pause for %s (%d s) is sensitive: %s', (_description, pauseS, expected) => {
  const stop = createVertex(5000, 500);
  const segments = [
    [createVertex(0, 0), stop],
    [createVertex(5000, 500 + pauseS), createVertex(9000, 900 + pauseS)],
  ];

  expect(listSensitivePositions(segments).includes(stop)).toBe(expected);
});

test('a night with the recorder running is sensitive, although the position drifts', () => {
  const drift = Array.from({ length: 48 }, (_, index) =>
    createVertex(5000 + 40 * (index % 2), 500 + 600 * index),
  );
  const segments = [[createVertex(0, 0), ...drift, createVertex(9000, 29_100)]];

  expect(listSensitivePositions(segments)).toContain(drift[0]);
});

test('the start after a stray first segment is sensitive', () => {
  const start = createVertex(0, 10);
  const segments = [
    [createVertex(-3000, 0), createVertex(-2980, 2)],
    [start, createVertex(9000, 900)],
  ];

  expect(listSensitivePositions(segments)).toContain(start);
});
