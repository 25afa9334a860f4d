import { z } from 'zod';

export const LANGUAGES = ['en', 'id', 'th', 'vi', 'fil', 'ms'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Android reports the withdrawn code `in` for Indonesian, and `tl` for Filipino. */
const LANGUAGE_ALIASES: Record<string, Language> = { in: 'id', tl: 'fil' };

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const [code = ''] = tag.toLowerCase().split(/[-_]/);
    const result = languageSchema.safeParse(LANGUAGE_ALIASES[code] ?? code);
    if (result.success) return result.data;
  }
  return 'en';
}
