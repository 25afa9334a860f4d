import { describe, expect, test } from '@jest/globals';
import { ERROR_STATUSES, LANGUAGES } from '@kelok/core';

import { createTranslation, listErrorKeys } from '../createTranslation';
import { getFormatter } from '../Formatter';
import { i18n } from '../i18n';
import { translateError } from '../translateError';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function mapPlaceholdersByKey(entries) {
  return Object.fromEntries(
    entries.map(([key, text]) => [key, (text.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) => {
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const expectedEntries = flattenMessages(createTranslation('en')).filter(
    ([key]) => hasSingular || !key.endsWith('_one'),
  );

  expect(mapPlaceholdersByKey(flattenMessages(createTranslation(language)))).toEqual(
    mapPlaceholdersByKey(expectedEntries),
  );
});

test('every error code has a translation', () => {
  expect(Object.keys(ERROR_STATUSES).filter((code) => !i18n.exists(listErrorKeys(code)))).toEqual(
    [],
  );
});

describe('translateError', () => {
  test('shows a timestamp of details as a local date', () => {
    const error = {
      code: 'username_change_too_soon',
      details: { nextAllowedAt: '2026-06-30T18:00:00.000Z' },
    };

    expect(translateError(error, i18n.t, getFormatter('en'))).toContain('1 July 2026');
  });

  test('falls back to a general text for a code from a newer server', () => {
    expect(translateError({ code: 'new_code', details: {} }, i18n.t, getFormatter('en'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
