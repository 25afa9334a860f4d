import {
  concealPosition,
  type LatLng,
  type PositionPrecision,
  type PositionReport,
} from '@kelok/core';
import type { Knex } from 'knex';

import { buildNearbyZonesQuery } from '../rides/liveZones';
import { isOpenRideAlert } from './alertRelay';
import type { ParticipantKey } from './participantQueries';

/** `lat` and `lng` are what the other participants may get of `reportedLat` and `reportedLng`. */
export interface ConcealedReport extends ParticipantKey {
  precision: PositionPrecision;
  lat: number | null;
  lng: number | null;
  reportedLat: number;
  reportedLng: number;
  ageMs: number;
  ignoresZones?: boolean;
}

/** Applies each sender's privacy zones, unless the sender has an open alert. */
export async function concealReports(
  db: Knex,
  reports: readonly PositionReport[],
): Promise<ConcealedReport[]> {
  const openAlerts = db('safety_alerts')
    .where('safety_alerts.userId', db.ref('report.userId'))
    .where('safety_alerts.dueAt', '>=', db.ref('events.startedAt'))
    .where(isOpenRideAlert);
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
  return rows.map((row) => {
    const { precision, position } = concealPosition(row, row.zoneCenters, row.meetingPoint);
    return {
      eventId: row.eventId,
      userId: row.userId,
      precision,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      reportedLat: row.lat,
      reportedLng: row.lng,
      ageMs: row.ageMs,
      ignoresZones: row.ignoresZones,
    };
  });
}
