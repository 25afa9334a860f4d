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
  [59.9, '0:59'],
  [2282, '38:02'],
  [36_005, '10:00:05'],
])('formatDuration formats %d s as %s', (durationS, expected) => {
  expect(getFormatter('en').formatDuration(durationS)).toBe(expected);
});
