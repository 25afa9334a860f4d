import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';

const EXTENSION_MS = 30 * millisecondsInMinute;

export const REMINDER_LEAD_MS = 15 * millisecondsInMinute;
/** From the arrival time to the text that tells the contacts. */
export const OVERDUE_DELAY_MS = 15 * millisecondsInMinute;
export const MAX_CHECK_IN_DURATION_MS = millisecondsInDay;

/** Counts from now once the arrival time has passed, so that a late rider gets the full 30 minutes. */
export function extendArrivalTime(arriveByMs: number, nowMs: number): number {
  const extendedMs = Math.max(arriveByMs, nowMs) + EXTENSION_MS;
  return roundToNearestMinutes(Math.min(extendedMs, nowMs + MAX_CHECK_IN_DURATION_MS)).getTime();
}

/** Returns the next moment at which the local clock shows the hour and minute of `clockTime`. */
export function resolveArrivalTime(clockTime: Date, nowMs: number): number {
  const today = set(nowMs, {
    hours: clockTime.getHours(),
    minutes: clockTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  return (today.getTime() > nowMs ? today : addDays(today, 1)).getTime();
}
