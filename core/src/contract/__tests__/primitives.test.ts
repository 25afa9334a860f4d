import { expect, test } from 'vitest';

import { createTextSchema } from '../primitives';

const schema = createTextSchema(1, 5);

test('trims text and normalizes it to NFC', () => {
  expect(schema.parse(' phượt '.normalize('NFD'))).toBe('phượt');
});

test('counts an emoji as one character', () => {
  expect(schema.safeParse('🏍🏍🏍🏍🏍').success).toBe(true);
});

test.each([
  ['text over the maximum length', 'abcdef'],
  ['whitespace only', '   '],
  ['NUL', 'a\0'],
  ['a lone surrogate', 'a\uD83C'],
])('rejects %s', (_description, text) => {
  expect(schema.safeParse(text).success).toBe(false);
});
