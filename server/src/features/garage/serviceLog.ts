import {
  MAX_REMINDER_COUNT,
  type OwnMotorcycle,
  type Page,
  type PageQuery,
  type Reminder,
  type ServiceEntry,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { fetchPage, type SortOrder } from '../../db/pagination';
import { ApiError } from '../../http/ApiError';
import { assertOwnMotorcycle, getOwnMotorcycle, type OwnMotorcycleKey } from './motorcycleQueries';
import { changeGarage } from './motorcycleService';

const NEWEST_FIRST: SortOrder<ServiceEntry> = {
  columns: ['service_entries.date', 'id'],
  direction: 'desc',
  valueType: 'timestamp',
  getCursorValues: (entry) => [new Date(entry.date), entry.id],
};

export async function listServiceEntries(
  db: Knex,
  key: OwnMotorcycleKey,
  pageQuery: PageQuery,
): Promise<Page<ServiceEntry>> {
  await assertOwnMotorcycle(db, key);
  // Without the casts, pg returns a date in the server's time zone and a bigint as a string.
  const query = db('service_entries')
    .where({ motorcycleId: key.id })
    .select('id', 'kind', 'description', 'odometerKm', 'currency')
    .select(db.raw('date::text, "costMinor"::float8'));
  return fetchPage(query, NEWEST_FIRST, pageQuery);
}

async function changeServiceLog(
  context: ServerContext,
  key: OwnMotorcycleKey,
  applyChange: (transaction: Knex.Transaction) => Promise<unknown>,
): Promise<OwnMotorcycle> {
  await changeGarage(context, key.userId, async (transaction) => {
    await assertOwnMotorcycle(transaction, key);
    await applyChange(transaction);
  });
  return getOwnMotorcycle(context, key);
}

export function saveServiceEntry(
  context: ServerContext,
  key: OwnMotorcycleKey,
  entry: ServiceEntry,
): Promise<OwnMotorcycle> {
  return changeServiceLog(context, key, (transaction) =>
    transaction('service_entries')
      .insert({ ...entry, motorcycleId: key.id })
      .onConflict(['motorcycleId', 'id'])
      .merge(),
  );
}

export function saveReminder(
  context: ServerContext,
  key: OwnMotorcycleKey,
  reminder: Reminder,
): Promise<OwnMotorcycle> {
  const motorcycleId = key.id;
  return changeServiceLog(context, key, async (transaction) => {
    await transaction('service_reminders')
      .insert({ ...reminder, motorcycleId })
      .onConflict(['motorcycleId', 'id'])
      .merge();
    const reminderIds = await transaction('service_reminders').where({ motorcycleId }).pluck('id');
    if (reminderIds.length > MAX_REMINDER_COUNT) {
      const maximum = MAX_REMINDER_COUNT;
      throw new ApiError('too_many_reminders', `a motorcycle has at most ${maximum} reminders`, {
        maximum,
      });
    }
  });
}

export function deleteServiceLogRow(
  context: ServerContext,
  key: OwnMotorcycleKey,
  tableName: 'service_entries' | 'service_reminders',
  id: string,
): Promise<OwnMotorcycle> {
  return changeServiceLog(context, key, (transaction) =>
    transaction(tableName).where({ id, motorcycleId: key.id }).delete(),
  );
}
