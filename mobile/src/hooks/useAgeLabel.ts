import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

/** Returns the time since `timestamp` in its largest unit, such as "2 h", or after a week the date. */
export function useAgeLabel(timestamp: string): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(60_000);
  const minuteCount = differenceInMinutes(nowMs, timestamp);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return t('feed.age.now');
  if (hourCount < 1) return t('feed.age.minutes', { value: minuteCount });
  if (dayCount < 1) return t('feed.age.hours', { value: hourCount });
  if (dayCount < 7) return t('feed.age.days', { value: dayCount });
  return formatter.formatDate(timestamp, isSameYear(nowMs, timestamp) ? 'short' : 'shortWithYear');
}
