import {
  concealPosition,
  isProtected,
  METERS_PER_DEGREE,
  ZONE_RADIUS_M,
  type LatLng,
  type PositionPrecision,
  type PositionReport,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../http/RateLimiter';
import { ensureAutomaticZones, runWithZoneLock } from '../rides/privacyZoneService';
import { isOpenAlert } from './alertRelay';
import type { ParticipantKey } from './participantQueries';

const ZONE_RADIUS_DEGREES = ZONE_RADIUS_M / METERS_PER_DEGREE;
const START_ZONE_LIMIT: RateLimit = { name: 'ride-start-zone', maxCount: 30, windowS: 3600 };

interface ConcealedReport extends ParticipantKey {
  precision: PositionPrecision;
  position: LatLng | null;
  ageMs: number;
}

/** Gives the centres of the zones that reach `lat`, so its cost does not grow with a rider's zones. */
function buildNearbyZonesQuery(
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

/** Creates the zone that the ride's upload would, because a first ride from home has none yet. */
export async function protectRideStart(
  { db, clock, rateLimiter }: ServerContext,
  userId: string,
  rideStart: LatLng,
): Promise<void> {
  const centers: LatLng[] = await buildNearbyZonesQuery(db, userId, rideStart.lat);
  if (isProtected(rideStart, centers)) return;
  await rateLimiter.consume(START_ZONE_LIMIT, userId);
  await runWithZoneLock(db, userId, async (transaction) => {
    await ensureAutomaticZones(transaction, userId, [rideStart], clock.now());
  });
}

/** Applies each sender's privacy zones, unless the sender has an open alert. */
export async function concealReports(
  db: Knex,
  reports: readonly PositionReport[],
): Promise<ConcealedReport[]> {
  const openAlerts = db('safety_alerts')
    .where('safety_alerts.userId', db.ref('report.userId'))
    .where('safety_alerts.dueAt', '>=', db.ref('events.startedAt'))
    .where(isOpenAlert);
  const zones = buildNearbyZonesQuery(db, db.ref('report.userId'), db.ref('report.lat'))
    .whereRaw('report."ignoresZones" is not true')
    .whereNotExists(openAlerts);
  const { rows } = await db.raw<{
    rows: (PositionReport & { meetingPoint: LatLng; zoneCenters: LatLng[] })[];
  }>(
    `select report.*, json_build_object('lat', "meetLat", 'lng', "meetLng") as "meetingPoint",
       to_json(array(select center from :zones center)) as "zoneCenters"
     from json_to_recordset(:reports) as report
       ("eventId" uuid, "userId" uuid, lat float8, lng float8, "ageMs" float8, "ignoresZones" boolean)
     join events on events.id = report."eventId"`,
    { zones, reports: JSON.stringify(reports) },
  );
  return rows.map(({ eventId, userId, lat, lng, ageMs, zoneCenters, meetingPoint }) => ({
    eventId,
    userId,
    ageMs,
    ...concealPosition({ lat, lng }, zoneCenters, meetingPoint),
  }));
}
