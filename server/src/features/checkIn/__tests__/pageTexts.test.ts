import { LANGUAGES } from '@kelok/core';
import { expect, test } from 'vitest';

import { PAGE_TEXTS } from '../page/pageTexts';

function listStatesWithName(language) {
  return Object.entries(PAGE_TEXTS[language].states)
    .filter(([, { title }]) => title.includes('{name}'))
    .map(([state]) => state);
}

test.each(LANGUAGES.slice(1))('%s names the rider in the same titles as English', (language) => {
  expect(listStatesWithName(language)).toEqual(listStatesWithName('en'));
});
