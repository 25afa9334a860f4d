import { expect, test } from 'vitest';

import { parseWholeNumberInput, parseYearInput } from '../garageInput';

test.each([
  '12345',
  '012345',
  '12.345',
  '12,345',
  ' 12 345 KM ',
  '12345.6',
  '12.345,6',
  '๑๒๓๔๕ กม.',
  '１２３４５',
])('reads %j as 12345', (text) => {
  expect(parseWholeNumberInput(text)).toBe(12_345);
});

test.each(['', 'km', '-5', '1e3', '12k', '1,2,3', '1234.567'])('reads %j as NaN', (text) => {
  expect(parseWholeNumberInput(text)).toBeNaN();
});

test.each(['2021', '2564', '๒๕๖๔'])('reads the year %j as 2021', (text) => {
  expect(parseYearInput(text)).toBe(2021);
});
