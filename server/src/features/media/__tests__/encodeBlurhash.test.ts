import { expect, test } from 'vitest';

import { encodeBlurhash } from '../encodeBlurhash';

test('encodes black as zero colour and neutral detail', () => {
  expect(encodeBlurhash(Buffer.alloc(4 * 4 * 3), 4)).toBe(`K00000${'fQ'.repeat(8)}`);
});

test('encodes the average colour as 24-bit sRGB in base 83', () => {
  const red = Buffer.alloc(4 * 4 * 3, Buffer.from([255, 0, 0]));

  expect(encodeBlurhash(red, 4).slice(2, 6)).toBe('TI:j');
});

test('encodes a white left half as the maximum of the first horizontal component', () => {
  const row = Buffer.concat([Buffer.alloc(2 * 3, 255), Buffer.alloc(2 * 3, 0)]);

  expect(encodeBlurhash(Buffer.alloc(4 * row.length, row), 4).slice(6, 8)).toBe('~q');
});
