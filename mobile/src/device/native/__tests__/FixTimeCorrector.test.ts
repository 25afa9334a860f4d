import { expect, test } from '@jest/globals';

import { createStraightFixes } from '../../../../../test/fakes/locationFixes';
import { FixTimeCorrector } from '../FixTimeCorrector';

const HOUR_MS = 3_600_000;
const fixes = createStraightFixes({ count: 20 });

/** Delivers the fixes one at a time, and returns how far the last one was moved. */
function getFinalShiftMs(getArrivalTimeMs) {
  const corrector = new FixTimeCorrector();
  const corrected = fixes.flatMap((fix) => corrector.correctBatch([fix], getArrivalTimeMs(fix)));
  return corrected.at(-1).t - fixes.at(-1).t;
}

test.each([
  ['fast', HOUR_MS],
  ['slow', -HOUR_MS],
])('moves fixes onto a clock that is an hour %s', (_description, clockErrorMs) => {
  expect(getFinalShiftMs(({ t }) => t + clockErrorMs)).toBe(clockErrorMs);
});

test('keeps the times of fixes that arrive a few seconds late', () => {
  expect(getFinalShiftMs(({ t }) => t + 6000)).toBe(0);
});

test('keeps the times of a backlog that arrives all at once', () => {
  expect(getFinalShiftMs(() => fixes[0].t + HOUR_MS)).toBe(0);
});
