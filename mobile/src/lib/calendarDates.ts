import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Noon, because the engine and the system can disagree on a zone's past offsets by an hour. */
export function createLocalDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

/** Returns `YYYY-MM-DD` in the phone's time zone. */
export function formatCalendarDate(time: Date | number | string): string {
  return formatISO(time, { representation: 'date' });
}

export function getUtcOffsetMinutes(timeMs: number): number {
  return -new Date(timeMs).getTimezoneOffset();
}
