import { afterEach, describe, expect, test } from '@jest/globals';
import { ERROR_STATUSES, LANGUAGES } from '@kelok/core';

import { useSettingsStore } from '@/store/settingsStore';

import { createTranslation, listErrorKeys } from '../createTranslation';
import { getFormatter } from '../Formatter';
import { i18n } from '../i18n';
import { translateError } from '../translateError';

const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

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

afterEach(() => {
  useSettingsStore.setState({ language: 'en' });
});

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) => {
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
  const expectedEntries = flattenMessages(createTranslation('en')).filter(
    ([key]) => hasSingular || !key.endsWith('_one'),
  );

  expect(mapPlaceholdersByKey(flattenMessages(createTranslation(language)))).toEqual(
    mapPlaceholdersByKey(expectedEntries),
  );
});

test('every English text with a count has a singular and a plural form', () => {
  const entries = flattenMessages(createTranslation('en'));
  const expectedKeys = entries
    .filter(([key, text]) => PLURAL_SUFFIX_PATTERN.test(key) || /{{count\b/.test(text))
    .map(([key]) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .flatMap((key) => [`${key}_one`, `${key}_other`]);

  expect(expectedKeys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test.each([
  ['en', 1, '1 like'],
  ['en', 1200, '1,200 likes'],
  ['id', 1200, '1.200 suka'],
  ['fil', 3, '3 like'],
  ['fil', 4, '4 na like'],
])('%s writes a count of %i as "%s"', (language, count, expected) => {
  useSettingsStore.setState({ language });

  expect(i18n.t('feed.likeCount', { count })).toBe(expected);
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
