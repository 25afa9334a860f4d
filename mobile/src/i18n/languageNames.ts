import type { Language } from '@kelok/core';

/** Each language's own name, so that a rider finds it whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  id: 'Bahasa Indonesia',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  fil: 'Filipino',
  ms: 'Bahasa Melayu',
};
