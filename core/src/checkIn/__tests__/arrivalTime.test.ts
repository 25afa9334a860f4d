import { expect, test } from 'vitest';

import { extendArrivalTime, resolveArrivalTime } from '../arrivalTime';

const parseTime = (clockTime, day = 14) => new Date(`2026-06-${day}T${clockTime}`).getTime();

test.each([
  ['the arrival time while it is ahead', '17:45', '18:30'],
  ['now once the arrival time has passed', '19:10', '19:40'],
])('an extension counts from %s', (_title, now, expected) => {
  expect(extendArrivalTime(parseTime('18:00'), parseTime(now))).toBe(parseTime(expected));
});

test('an extension ends at most 24 hours from now', () => {
  expect(extendArrivalTime(parseTime('08:50', 15), parseTime('09:00'))).toBe(
    parseTime('09:00', 15),
  );
});

test.each([
  ['23:30', 14],
  ['01:00', 15],
])('at 22:00 on day 14, %s resolves to day %i', (clockTime, day) => {
  expect(resolveArrivalTime(new Date(parseTime(clockTime, 20)), parseTime('22:00'))).toBe(
    parseTime(clockTime, day),
  );
});
