import type {
  MotorcycleFields,
  OdometerReading,
  OwnMotorcycle,
  Reminder,
  ServiceEntry,
} from '@kelok/core';
import { endOfDay } from 'date-fns/endOfDay';

import { createLocalDate } from '@/lib/calendarDates';
import { indexById } from '@/lib/indexById';
import type { Photo } from '@/lib/media/photo';

/** Its photo is on the phone until it has been sent. */
export type GarageMotorcycle = Omit<OwnMotorcycle, 'photoUrl'> & { photoUrl: Photo | null };

export type GarageChange =
  | { type: 'save'; fields: MotorcycleFields; photos: Photo[] }
  | { type: 'delete' }
  | { type: 'setOdometer'; reading: OdometerReading }
  | { type: 'saveEntry'; entry: ServiceEntry }
  | { type: 'deleteEntry'; entryId: string }
  | { type: 'saveReminder'; reminder: Reminder }
  | { type: 'deleteReminder'; reminderId: string };

export function formatMotorcycleName({ make, model }: MotorcycleFields): string {
  return `${make} ${model}`;
}

export function createOdometerChange(odometerKm: number, nowMs: number): GarageChange {
  return { type: 'setOdometer', reading: { odometerKm, readAt: new Date(nowMs).toISOString() } };
}

/** The reading dates from the day of the service, so that the rides since then still add to it. */
export function createServiceReadingChange(
  { date, odometerKm }: Pick<ServiceEntry, 'date' | 'odometerKm'>,
  nowMs: number,
): GarageChange {
  const dayEndMs = endOfDay(createLocalDate(date)).getTime();
  return createOdometerChange(odometerKm, Math.min(nowMs, dayEndMs));
}

/** Replaces the item with `id`, appends `item` when there is none, and removes it for undefined. */
export function replaceItem<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  item: Item | undefined,
): Item[] {
  const itemById = indexById(items);
  if (item) itemById.set(id, item);
  else itemById.delete(id);
  return [...itemById.values()];
}

export function applyChangeToEntries(
  entries: ServiceEntry[],
  change: GarageChange,
): ServiceEntry[] {
  if (change.type === 'deleteEntry') return replaceItem(entries, change.entryId, undefined);
  if (change.type !== 'saveEntry') return entries;
  return replaceItem(entries, change.entry.id, change.entry);
}

export function applyChangeToMotorcycle(
  id: string,
  motorcycle: GarageMotorcycle | undefined,
  change: GarageChange,
): GarageMotorcycle | undefined {
  if (change.type === 'save') {
    const previous = motorcycle ?? { id, odometerKm: 0, reminders: [], latestEntries: [] };
    return { ...previous, ...change.fields, photoUrl: change.photos[0] ?? null };
  }
  if (!motorcycle || change.type === 'delete') return undefined;

  const { reminders, latestEntries } = motorcycle;
  switch (change.type) {
    case 'setOdometer':
      return { ...motorcycle, odometerKm: change.reading.odometerKm };
    case 'saveReminder':
      return {
        ...motorcycle,
        reminders: replaceItem(reminders, change.reminder.id, change.reminder),
      };
    case 'deleteReminder':
      return { ...motorcycle, reminders: replaceItem(reminders, change.reminderId, undefined) };
    case 'saveEntry':
    case 'deleteEntry':
      return { ...motorcycle, latestEntries: applyChangeToEntries(latestEntries, change) };
  }
}
