import { expect, test } from '@jest/globals';

import { getFormatter } from '../Formatter';

test.each([
  ['en', 21_440, '21.4'],
  ['id', 21_440, '21,4'],
  ['vi', 1_461_517, '1.462'],
])('formatKilometers in %s formats %i m as %s', (language, distanceM, expected) => {
  expect(getFormatter(language).formatKilometers(distanceM)).toBe(expected);
});

test.each([
  ['en', /^05:30$/],
  ['id', /^05\.30$/],
  ['fil', /^5:30\sAM$/],
])('formatDate in %s formats a time as %s', (language, expectedPattern) => {
  expect(getFormatter(language).formatDate(new Date(2026, 2, 1, 5, 30), 'time')).toMatch(
    expectedPattern,
  );
});

test.each([
  [59.9, '0:59'],
  [2282, '38:02'],
  [36_005, '10:00:05'],
])('formatDuration formats %d s as %s', (durationS, expected) => {
  expect(getFormatter('en').formatDuration(durationS)).toBe(expected);
});
