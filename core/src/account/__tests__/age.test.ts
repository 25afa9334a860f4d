import { expect, test } from 'vitest';

import { formatCalendarDate } from '../../time/localTime';
import { isAdult } from '../age';

test.each([
  ['2008-06-15', '2026-06-14', false],
  ['2008-06-15', '2026-06-15', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['9990-01-01', '2026-03-01', false],
])('isAdult(%s, %s) returns %s', (birthDate, currentDate, expected) => {
  expect(isAdult(birthDate, currentDate)).toBe(expected);
});

test('formatCalendarDate applies utcOffsetMinutes', () => {
  expect(formatCalendarDate(Date.parse('2026-06-14T17:00:00Z'), 420)).toBe('2026-06-15');
});
