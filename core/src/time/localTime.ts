import { millisecondsInMinute } from 'date-fns/constants';

// These avoid Intl, whose output can hold a Buddhist year or a space outside the GSM alphabet.

function createLocalTimestamp(timeMs: number, utcOffsetMinutes: number): string {
  return new Date(timeMs + utcOffsetMinutes * millisecondsInMinute).toISOString();
}

/** For example `2026-03-02`. */
export function formatCalendarDate(timeMs: number, utcOffsetMinutes: number): string {
  return createLocalTimestamp(timeMs, utcOffsetMinutes).slice(0, 10);
}

/** For example `18:00`. */
export function formatClockTime(timeMs: number, utcOffsetMinutes: number): string {
  return createLocalTimestamp(timeMs, utcOffsetMinutes).slice(11, 16);
}

/** For example `UTC+6:30`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  return `UTC${sign}${minutes === 0 ? hours : `${hours}:${String(minutes).padStart(2, '0')}`}`;
}

/** For example `2026-03-02 18:00 (UTC+7)`. */
export function formatLocalTime(timeMs: number, utcOffsetMinutes: number): string {
  const date = formatCalendarDate(timeMs, utcOffsetMinutes);
  const time = formatClockTime(timeMs, utcOffsetMinutes);
  return `${date} ${time} (${formatUtcOffset(utcOffsetMinutes)})`;
}
