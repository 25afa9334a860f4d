import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { OwnMotorcycle } from './garageContract';
import type { Reminder, Service } from './serviceSchemas';

/** The share of an interval from which a reminder is due soon. */
const DUE_SOON_FRACTION = 0.9;

interface IntervalProgress {
  unit: 'km' | 'days';
  /** Negative once the interval has passed. */
  remaining: number;
  elapsedFraction: number;
}

/** Its progress is that of the reminder's distance or time interval, whichever is further on. */
export interface ReminderStatus extends IntervalProgress {
  reminder: Reminder;
  urgency: 'later' | 'soon' | 'due';
  dueOdometerKm: number | null;
  dueDate: string | null;
}

type Work = Pick<Service, 'kind' | 'description'>;
type ServiceState = Pick<OwnMotorcycle, 'odometerKm' | 'reminders' | 'latestEntries'>;

function isSameWork(a: Work, b: Work): boolean {
  if (a.kind !== b.kind) return false;
  return a.kind !== 'other' || a.description.toLowerCase() === b.description.toLowerCase();
}

export function compareServicesNewestFirst(a: Service, b: Service): number {
  return b.date.localeCompare(a.date) || b.odometerKm - a.odometerKm;
}

export function findLastService(work: Work, services: readonly Service[]): Service | undefined {
  return services
    .filter((service) => isSameWork(service, work))
    .sort(compareServicesNewestFirst)[0];
}

function measureInterval(
  unit: IntervalProgress['unit'],
  elapsed: number,
  interval: number | null,
): IntervalProgress {
  if (interval === null) return { unit, remaining: Infinity, elapsedFraction: -Infinity };
  return { unit, remaining: interval - elapsed, elapsedFraction: elapsed / interval };
}

function getUrgency({ elapsedFraction }: IntervalProgress): ReminderStatus['urgency'] {
  if (elapsedFraction >= 1) return 'due';
  return elapsedFraction >= DUE_SOON_FRACTION ? 'soon' : 'later';
}

function calculateReminderStatus(
  reminder: Reminder,
  { odometerKm, latestEntries }: ServiceState,
  now: Date,
): ReminderStatus {
  const { intervalKm, intervalMonths } = reminder;
  const lastService = findLastService(reminder, [reminder, ...latestEntries]) ?? reminder;
  const lastDate = parseISO(lastService.date);
  const dueDate = intervalMonths === null ? null : addMonths(lastDate, intervalMonths);

  const byDistance = measureInterval(
    'km',
    Math.floor(odometerKm) - lastService.odometerKm,
    intervalKm,
  );
  const byDate = measureInterval(
    'days',
    differenceInCalendarDays(now, lastDate),
    dueDate && differenceInCalendarDays(dueDate, lastDate),
  );
  const progress = byDistance.elapsedFraction >= byDate.elapsedFraction ? byDistance : byDate;
  return {
    ...progress,
    reminder,
    urgency: getUrgency(progress),
    dueOdometerKm: intervalKm === null ? null : lastService.odometerKm + intervalKm,
    dueDate: dueDate && formatISO(dueDate, { representation: 'date' }),
  };
}

/** The most urgent first. A service entry restarts the reminders for the same work. */
export function listReminderStatuses(motorcycle: ServiceState, now: Date): ReminderStatus[] {
  return motorcycle.reminders
    .map((reminder) => calculateReminderStatus(reminder, motorcycle, now))
    .sort((a, b) => b.elapsedFraction - a.elapsedFraction);
}
