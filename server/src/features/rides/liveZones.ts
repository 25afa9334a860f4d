import { isProtected, METERS_PER_DEGREE, ZONE_RADIUS_M, type LatLng } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../http/RateLimiter';
import { ensureAutomaticZones, runWithZoneLock } from './privacyZoneService';

const ZONE_RADIUS_DEGREES = ZONE_RADIUS_M / METERS_PER_DEGREE;
const LIVE_ZONE_LIMIT: RateLimit = { name: 'live-zone', maxCount: 30, windowS: 3600 };

/** Gives the centres of the zones that reach `lat`, so its cost does not grow with a rider's zones. */
export function buildNearbyZonesQuery(
  db: Knex,
  userId: string | Knex.Raw,
  lat: number | Knex.Raw,
): Knex.QueryBuilder {
  return db('privacy_zones')
    .where('privacy_zones.userId', userId)
    .whereRaw(
      '"centerLat" between cast(:lat as float8) - :radius and cast(:lat as float8) + :radius',
      {
        lat,
        radius: ZONE_RADIUS_DEGREES,
      },
    )
    .select('centerLat as lat', 'centerLng as lng');
}

/** Gives a possible home its zone during a shared ride, ahead of the upload that would. */
export async function protectPosition(
  { db, clock, rateLimiter }: ServerContext,
  userId: string,
  position: LatLng,
): Promise<void> {
  const centers: LatLng[] = await buildNearbyZonesQuery(db, userId, position.lat);
  if (isProtected(position, centers)) return;
  await rateLimiter.consume(LIVE_ZONE_LIMIT, userId);
  await runWithZoneLock(db, userId, async (transaction) => {
    await ensureAutomaticZones(transaction, userId, [position], clock.now());
  });
}
