import { expect, test } from 'vitest';

import { extendTrail } from '../trail';

const createPosition = (index) => ({ lat: 16 + index / 100, lng: 108, locatedAtMs: index });

test('keeps the newest 120 positions', () => {
  const positions = Array.from({ length: 130 }, (_value, index) => createPosition(index));

  expect(positions.reduce(extendTrail, [])).toEqual(positions.slice(10));
});

test('ignores a position that is older than the last one', () => {
  expect(extendTrail([createPosition(2)], createPosition(1))).toEqual([createPosition(2)]);
});

test('replaces the last position during a stop', () => {
  const laterPosition = { ...createPosition(1), locatedAtMs: 60_000 };

  expect(extendTrail([createPosition(1)], laterPosition)).toEqual([laterPosition]);
});
