import type { TFunction } from 'i18next';

import type { ErrorDescription } from '@/lib/describeError';

import { listErrorKeys } from './createTranslation';
import type { Formatter } from './Formatter';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

/** The text can name any field of `details`; a timestamp appears as a date. */
export function translateError(
  { code, details }: ErrorDescription,
  t: TFunction,
  formatter: Formatter,
): string {
  const values = Object.entries(details).map(([name, value]) => [
    name,
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value)
      ? formatter.formatDate(value, 'long')
      : value,
  ]);
  return t(listErrorKeys(code), {
    defaultValue: t('common.errors.unknown'),
    replace: Object.fromEntries(values),
  });
}
