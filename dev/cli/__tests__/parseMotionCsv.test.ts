import { expect, test } from 'vitest';

import { parseMotionCsv } from '../parseMotionCsv';

const CSV = 'time_ms,ax_g,ay_g,az_g\n1010,0.5,0,1\n';

test.each([
  ['semicolons', CSV.replaceAll(',', ';')],
  ['tabs', CSV.replaceAll(',', '\t')],
  ['an upper-case header', CSV.toUpperCase()],
  ['a row of empty cells', `${CSV},,,\n`],
])('reads a file with %s', (_name, csv) => {
  expect(parseMotionCsv(csv)).toMatchObject([
    { timeMs: 1010, accelerationG: { x: 0.5, y: 0, z: 1 } },
  ]);
});

test('refuses a number with a thousands separator', () => {
  expect(() => parseMotionCsv(CSV.replace('1010', '"1,010"'))).toThrow('line 2: 5 cells');
});
