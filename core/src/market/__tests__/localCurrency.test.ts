import { expect, test } from 'vitest';

import { getLocalCurrency } from '../localCurrency';

test.each([
  ['Changi', { lat: 1.36, lng: 103.99 }, 'SGD'],
  ['Skudai', { lat: 1.54, lng: 103.66 }, 'MYR'],
  ['Nongsa', { lat: 1.19, lng: 104.1 }, 'IDR'],
  ['Pai', { lat: 19.36, lng: 98.44 }, 'THB'],
])('returns the currency of %s', (_name, position, expected) => {
  expect(getLocalCurrency(position)).toBe(expected);
});
