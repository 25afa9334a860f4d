import { expect, jest, test } from '@jest/globals';
import { LANGUAGES } from '@kelok/core';

function listPromptKeys(language) {
  return Object.keys(jest.requireActual(`../../../locales/${language}.json`).ios).sort();
}

test.each(LANGUAGES.slice(1))('%s has the permission prompts of English', (language) => {
  expect(listPromptKeys(language)).toEqual(listPromptKeys('en'));
});
