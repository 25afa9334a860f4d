import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';

/** Returns a day and a time, such as "Tomorrow · 07:00" or "Sun 10 Jan · 07:00". */
export function useEventTimeLabel(startsAt: string): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(60_000);
  const dayCount = differenceInCalendarDays(startsAt, nowMs);
  const time = formatter.formatDate(startsAt, 'time');
  if (dayCount === 0) return `${t('common.today')} · ${time}`;
  if (dayCount === 1) return `${t('common.tomorrow')} · ${time}`;
  return `${formatter.formatDate(startsAt, isSameYear(nowMs, startsAt) ? 'shortWeekday' : 'shortWithYear')} · ${time}`;
}
