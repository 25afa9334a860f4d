import type { Language } from '@kelok/core';

import * as bundles from './messages';

type Bundles = typeof bundles;

/** A key is `<bundle>.<path>`, and English defines which keys exist. */
export type Translation = { [Name in keyof Bundles]: Bundles[Name]['en'] };

export function createTranslation(language: Language): Translation {
  const entries = Object.entries(bundles).map(([name, bundle]) => [name, bundle[language]]);
  return Object.fromEntries(entries) as Translation;
}

/** A feature translates its own error codes, under `errors` in its bundle. */
export function listErrorKeys(code: string): string[] {
  return Object.keys(bundles).map((name) => `${name}.errors.${code}`);
}
