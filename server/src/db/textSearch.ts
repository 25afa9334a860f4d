import type { Knex } from 'knex';

/**
 * A query modifier that keeps rows whose `normalizedColumn` contains every word of `searchText`,
 * ignoring case and accents. It matches substrings, because Thai has no spaces between words.
 * The column or expression is `normalize_search_text(…)`, with a `gin_trgm_ops` index.
 */
export function filterBySearchText(
  query: Knex.QueryBuilder,
  normalizedColumn: string | Knex.Raw,
  searchText: string,
): void {
  // Thai keyboards and pasted text can separate words with U+200B.
  for (const word of new Set(searchText.split(/[\s,\u200B]+/).filter(Boolean))) {
    // Wildcards are escaped after normalization, which turns U+FF05 into `%`.
    query.whereRaw(`?? like '%' || regexp_replace(normalize_search_text(?), ?, ?, 'g') || '%'`, [
      normalizedColumn,
      word,
      String.raw`[\\%_]`,
      String.raw`\\\&`,
    ]);
  }
}
