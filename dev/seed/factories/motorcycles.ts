import { randomUUID } from 'node:crypto';

import type { MotorcycleFields, Reminder, ServiceEntry, StoredPhoto } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { formatISO } from 'date-fns';

import type { Rider } from './users';

interface MotorcycleOverrides extends Partial<MotorcycleFields> {
  photo?: StoredPhoto;
  odometerReadingKm?: number;
  createdAt?: Date;
}

export async function createMotorcycle(
  { db, clock }: ServerContext,
  owner: Rider,
  overrides: MotorcycleOverrides = {},
): Promise<{ id: string }> {
  const id = randomUUID();
  const defaults = { make: 'Honda', model: 'CB500X', year: 2021, createdAt: clock.now() };
  await db('motorcycles').insert({ id, userId: owner.id, ...defaults, ...overrides });
  return { id };
}

function createServiceDefaults({ clock }: ServerContext, motorcycle: { id: string }): object {
  return {
    id: randomUUID(),
    motorcycleId: motorcycle.id,
    kind: 'oil',
    description: '',
    date: formatISO(clock.now(), { representation: 'date' }),
    odometerKm: 0,
  };
}

export async function createReminder(
  context: ServerContext,
  motorcycle: { id: string },
  overrides: Partial<Reminder> = {},
): Promise<void> {
  const defaults = { ...createServiceDefaults(context, motorcycle), intervalKm: 3000 };
  await context.db('service_reminders').insert({ ...defaults, ...overrides });
}

export async function createServiceEntry(
  context: ServerContext,
  motorcycle: { id: string },
  overrides: Partial<ServiceEntry> = {},
): Promise<void> {
  const defaults = { ...createServiceDefaults(context, motorcycle), currency: 'VND' };
  await context.db('service_entries').insert({ ...defaults, ...overrides });
}
