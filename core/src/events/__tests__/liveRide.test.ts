import { expect, test } from 'vitest';

import { offsetPosition } from '../../geo/distance';
import { findSeparatedRiders, isStalePosition } from '../liveRide';

const NOW_MS = 1_000_000;

function createRider(northM, ageMs = 0) {
  const position = {
    ...offsetPosition({ lat: 16, lng: 108 }, 0, northM),
    seenAtMs: NOW_MS - ageMs,
  };
  return { northM, position };
}

test.each([
  [59_999, false],
  [60_000, true],
])('a position with an age of %i ms is stale: %s', (ageMs, expected) => {
  expect(isStalePosition(createRider(0, ageMs).position, NOW_MS)).toBe(expected);
});

test.each([
  ['a rider just over 2 km behind', [0, 2010, 2100], [0]],
  ['no one when the gap is just under 2 km', [0, 1990, 2100], []],
  ['no one in a long line with short gaps', [0, 1500, 3000, 4500], []],
  ['no one when the group has split into pairs', [0, 100, 5000, 5100], []],
  ['no one when a rider is the only one', [0], []],
])('finds %s', (_title, offsetsM, expected) => {
  const separations = findSeparatedRiders(
    offsetsM.map((northM) => createRider(northM)),
    NOW_MS,
  );

  expect(separations.map(({ rider }) => rider.northM)).toEqual(expected);
});

test('measures a separation to the nearest rider', () => {
  const [separation] = findSeparatedRiders(
    [createRider(0), createRider(3100), createRider(3000)],
    NOW_MS,
  );

  expect(separation.distanceM).toBeCloseTo(3000);
});

test('does not report a rider whose position is stale', () => {
  const riders = [createRider(0, 120_000), createRider(3000), createRider(3100)];

  expect(findSeparatedRiders(riders, NOW_MS)).toEqual([]);
});
