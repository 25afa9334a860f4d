import { MAX_LISTED_ZONE_COUNT, type LatLng, type PrivacyZone } from '@kelok/core';
import type { Knex } from 'knex';

import { insertOnce } from '../../db/insertOnce';

type PrivacyZoneRow = Omit<PrivacyZone, 'createdAt'> & { createdAt: Date };

/** The secret part of a zone, which no response may hold. */
interface ZoneCenter extends LatLng {
  id: string;
  name: string | null;
}

export async function listPrivacyZones(db: Knex, userId: string): Promise<PrivacyZone[]> {
  const rows = await db('privacy_zones')
    .where({ userId })
    .orderByRaw('name is null, "createdAt" desc, id')
    .limit(MAX_LISTED_ZONE_COUNT)
    .select<PrivacyZoneRow[]>('id', 'name', 'lat', 'lng', 'createdAt');
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listZoneCenters(db: Knex, userId: string): Promise<ZoneCenter[]> {
  return db('privacy_zones')
    .where({ userId })
    .select<ZoneCenter[]>('id', 'name', 'centerLat as lat', 'centerLng as lng');
}

export async function insertPrivacyZone(
  db: Knex,
  zone: PrivacyZoneRow & { userId: string },
  center: LatLng,
): Promise<void> {
  const row = { ...zone, centerLat: center.lat, centerLng: center.lng };
  await insertOnce(db, 'privacy_zones', row, 'userId');
}

export async function clearZoneName(db: Knex, id: string): Promise<void> {
  await db('privacy_zones').where({ id }).update({ name: null });
}

export async function deleteZone(db: Knex, id: string): Promise<void> {
  await db('privacy_zones').where({ id }).delete();
}
