import type { Motorcycle, MotorcycleFields, OwnMotorcycle, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { createNotFoundError } from '../../http/ApiError';
import { signPhotoUrl } from '../media/photoUrls';

/** Identifies a motorcycle together with its owner, so that a query cannot reach another rider's. */
export interface OwnMotorcycleKey {
  id: string;
  userId: string;
}

type MotorcycleRow = MotorcycleFields & { id: string; photo: StoredPhoto | null };
type OwnMotorcycleRow = MotorcycleRow & Omit<OwnMotorcycle, 'photoUrl'>;

const PUBLIC_COLUMNS = ['id', 'make', 'model', 'year', 'photo'];

/** `rides.motorcycleId` has no foreign key, so only the owner's rides count. */
const MOTORCYCLE_RIDES_SQL =
  'rides where rides."motorcycleId" = motorcycles.id and rides."userId" = motorcycles."userId"';

const PRIVATE_COLUMNS_SQL = `
  "odometerReadingKm" + (select coalesce(sum("distanceM"), 0) / 1000
    from ${MOTORCYCLE_RIDES_SQL} and "endedAt" > "odometerReadAt") as "odometerKm",
  to_jsonb(array(select to_jsonb(reminder) - 'motorcycleId'
    from service_reminders reminder where "motorcycleId" = motorcycles.id order by id)) as reminders,
  to_jsonb(array(select distinct on (kind, name) to_jsonb(entry) - 'motorcycleId'
    from service_entries entry, lower(case when kind = 'other' then description end) as name
    where "motorcycleId" = motorcycles.id
    order by kind, name, date desc, "odometerKm" desc)) as "latestEntries"`;

/** The last one ridden comes first. */
export function buildGarageQuery(db: Knex, userId: string): Knex.QueryBuilder {
  return db('motorcycles')
    .where('motorcycles.userId', userId)
    .orderByRaw(`(select max("endedAt") from ${MOTORCYCLE_RIDES_SQL}) desc nulls last`)
    .orderBy(['motorcycles.createdAt', 'motorcycles.id']);
}

async function fetchOwnMotorcycles(
  context: ServerContext,
  query: Knex.QueryBuilder,
): Promise<OwnMotorcycle[]> {
  const rows: OwnMotorcycleRow[] = await query.select(
    ...PUBLIC_COLUMNS,
    context.db.raw(PRIVATE_COLUMNS_SQL),
  );
  return rows.map(({ photo, ...row }) => ({ ...row, photoUrl: signPhotoUrl(context, photo) }));
}

export function listOwnMotorcycles(
  context: ServerContext,
  userId: string,
): Promise<OwnMotorcycle[]> {
  return fetchOwnMotorcycles(context, buildGarageQuery(context.db, userId));
}

export async function getOwnMotorcycle(
  context: ServerContext,
  key: OwnMotorcycleKey,
): Promise<OwnMotorcycle> {
  const [motorcycle] = await fetchOwnMotorcycles(context, context.db('motorcycles').where(key));
  if (!motorcycle) throw createNotFoundError('motorcycle', key.id);
  return motorcycle;
}

/** In the order added, because the order of use would reveal private rides. */
export async function listPublicMotorcycles(
  context: ServerContext,
  userId: string,
): Promise<Motorcycle[]> {
  const rows: MotorcycleRow[] = await context
    .db('motorcycles')
    .where({ userId })
    .orderBy(['createdAt', 'id'])
    .select(PUBLIC_COLUMNS);
  return rows.map(({ photo, ...row }) => ({ ...row, photoUrl: signPhotoUrl(context, photo) }));
}

export async function assertOwnMotorcycle(db: Knex, key: OwnMotorcycleKey): Promise<void> {
  if (!(await hasRows(db('motorcycles').where(key))))
    throw createNotFoundError('motorcycle', key.id);
}
