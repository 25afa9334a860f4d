import { expect, test } from 'vitest';

import { evaluateAchievements, riderMetricsSchema } from '../achievements';

const ZERO_METRICS = Object.fromEntries(
  Object.keys(riderMetricsSchema.shape).map((name) => [name, 0]),
);

function listEarnedCodes(metrics, awards = []) {
  return evaluateAchievements({ ...ZERO_METRICS, ...metrics }, awards)
    .filter(({ isEarned }) => isEarned)
    .map(({ code }) => code);
}

test.each([
  [99_999, []],
  [100_000, ['distance_100']],
  [1_000_000, ['distance_100', 'distance_1000']],
])('a distance of %i m earns %j', (distanceM, expected) => {
  expect(listEarnedCodes({ distanceM })).toEqual(expected);
});

test('an award stays earned below its target', () => {
  expect(listEarnedCodes({}, [{ code: 'climber', earnedAt: '2026-01-01T00:00:00Z' }])).toEqual([
    'climber',
  ]);
});
