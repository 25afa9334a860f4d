import { expect, test } from 'vitest';

import { findCountryByTimeZone } from '../../geo/countries';
import { getAmbulanceNumber } from '../ambulanceNumber';

test.each([
  ['an unknown position', 'Asia/Bangkok', '1669', null],
  ['Hanoi', 'Asia/Bangkok', '115', { lat: 21.03, lng: 105.85 }],
  ['Batam, beside Singapore', 'Asia/Jakarta', '119', { lat: 1.13, lng: 104.05 }],
  ['Vientiane, beside Thailand', 'Asia/Vientiane', '112', { lat: 17.97, lng: 102.6 }],
])('at %s in zone %s the number is %s', (_name, timeZone, expectedNumber, position) => {
  expect(getAmbulanceNumber(findCountryByTimeZone(timeZone), position)).toBe(expectedNumber);
});
