import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

/** Returns "Today", "Yesterday" or a short date. */
export function useDayLabel(timestamp: string): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(60_000);
  const dayCount = differenceInCalendarDays(nowMs, timestamp);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return formatter.formatDate(timestamp, isSameYear(nowMs, timestamp) ? 'short' : 'shortWithYear');
}
