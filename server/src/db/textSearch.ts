import type { Knex } from 'knex';

/** Wildcards are escaped after normalization, which turns U+FF05 into `%`. */
function createPatternSql(wordSql: string): string {
  return String.raw`'%' || regexp_replace(normalize_search_text(${wordSql}), '[\\%_]', '\\\&', 'g') || '%'`;
}

export function splitSearchText(searchText: string): string[] {
  // Thai keyboards and pasted text can separate words with U+200B.
  return [...new Set(searchText.split(/[\s,\u200B]+/).filter(Boolean))];
}

/**
 * A query modifier that keeps rows whose `normalizedColumn` contains every word of `searchText`,
 * ignoring case and accents. It matches substrings, because Thai has no spaces between words.
 * The column is `normalize_search_text(…)`, with a `gin_trgm_ops` index.
 */
export function filterBySearchText(
  query: Knex.QueryBuilder,
  normalizedColumn: string,
  searchText: string,
): void {
  for (const word of splitSearchText(searchText)) {
    query.whereRaw(`?? like ${createPatternSql('?')}`, [normalizedColumn, word]);
  }
}

/** Like `filterBySearchText`, with no index. `words` is the placeholder of a `splitSearchText`. */
export function filterBySearchWords(
  query: Knex.QueryBuilder,
  normalizedColumn: string,
  words: string,
): void {
  query.whereRaw(`?? like all (array(select ${createPatternSql('unnest(?::text[])')}))`, [
    normalizedColumn,
    words,
  ]);
}
