import { expect, test } from 'vitest';

import { calculateStanding, isReviewOverdue } from '../sanctions';

const NOW = new Date('2026-03-10T00:00:00Z');
const WARNING = { type: 'warn', expiresAt: null };
const BAN = { type: 'ban', expiresAt: null };

function createSuspension(endDate) {
  return { type: 'suspend', expiresAt: new Date(endDate) };
}

test.each([
  ['active', []],
  ['active', [createSuspension('2026-03-10')]],
  ['warned', [createSuspension('2026-03-09'), WARNING]],
  ['suspended', [createSuspension('2026-03-11'), WARNING]],
  ['banned', [BAN, createSuspension('2026-03-11'), WARNING]],
])('the status is %s after %j', (expected, sanctions) => {
  expect(calculateStanding(sanctions, NOW).status).toBe(expected);
});

test('overlapping suspensions end with the later one', () => {
  const sanctions = [createSuspension('2026-03-15'), createSuspension('2026-03-12')];

  expect(calculateStanding(sanctions, NOW).suspendedUntil).toEqual(new Date('2026-03-15'));
});

test('a review is overdue after 24 hours', () => {
  expect(isReviewOverdue('2026-03-09T00:00:00Z', NOW.getTime())).toBe(false);
  expect(isReviewOverdue('2026-03-08T23:59:59Z', NOW.getTime())).toBe(true);
});
