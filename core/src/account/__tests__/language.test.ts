import { expect, test } from 'vitest';

import { resolveLanguage } from '../language';

test.each([
  [['th-TH'], 'th'],
  [['in_ID'], 'id'],
  [['tl-PH'], 'fil'],
  [['zh-SG', 'ms-SG'], 'ms'],
  [['de-DE'], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
