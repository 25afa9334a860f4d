import { expect, test } from 'vitest';

import { commentTextSchema } from '../commentContract';
import { postTextSchema } from '../postContract';

const CHARACTERS = ['a', '🛵', 'ợ'.normalize('NFD')];

test.each(CHARACTERS)('a post holds exactly 2,000 of %j', (character) => {
  expect(postTextSchema.safeParse(character.repeat(2000)).success).toBe(true);
  expect(postTextSchema.safeParse(character.repeat(2001)).success).toBe(false);
});

test.each(CHARACTERS)('a comment holds exactly 500 of %j', (character) => {
  expect(commentTextSchema.safeParse(character.repeat(500)).success).toBe(true);
  expect(commentTextSchema.safeParse(character.repeat(501)).success).toBe(false);
});
