import { snapPosition, type LatLng } from '@kelok/core';
import { subMinutes } from 'date-fns';
import type { Knex } from 'knex';

import { isOpenRideAlert } from './alertRelay';
import type { ParticipantRow } from './participantQueries';

const STOP_RADIUS_M = 300;
/** `STOP_RADIUS_M` plus the 200 m by which a shared fix can be off indoors. */
const DEPARTURE_RADIUS_M = 500;
const PARKING_DELAY_MINUTES = 5;
/** Above the 1.3 km by which `snapStopPosition` can miss the rider, so riding there is enough. */
const HELPER_DISTANCE_M = 2000;

export type StopColumns = Pick<ParticipantRow, 'stopLat' | 'stopLng'>;

/** Rounding each fix instead would show a home near a grid line by alternating between its cells. */
export function snapStopPosition({ stopLat: lat, stopLng: lng }: StopColumns): LatLng | null {
  return lat === null || lng === null ? null : snapPosition({ lat, lng });
}

/** A condition: the row `report` continues the stop of the row `participants`. */
export function isSameStop(db: Knex, now: Date): Knex.Raw {
  return db.raw(
    `(report."ignoresZones" is not true
       and create_earth_point(report.lat, report.lng) <-> create_earth_point("stopLat", "stopLng")
         <= case when "stoppedAt" < ? then ${DEPARTURE_RADIUS_M} else ${STOP_RADIUS_M} end)`,
    [subMinutes(now, PARKING_DELAY_MINUTES)],
  );
}

/**
 * A condition: the row `recipient` gets only a rounded position of the row `participants`. A long
 * stop can be a home with no zone, or a crash with no alert, so it is exact for whoever comes near.
 */
export function isApproximateForRecipient(db: Knex, now: Date): Knex.Raw {
  const openAlerts = db('safety_alerts')
    .where('safety_alerts.userId', db.ref('participants.userId'))
    .where(
      'safety_alerts.dueAt',
      '>=',
      db('events').where('events.id', db.ref('participants.eventId')).select('events.startedAt'),
    )
    .where(isOpenRideAlert);
  return db.raw(
    `(participants."stoppedAt" < :parkedBefore
       and participants."precision" = 'exact'
       and participants.signal is distinct from 'breakdown'
       and (participants."reportedPoint" <-> recipient."reportedPoint" <= :distanceM) is not true
       and not exists :openAlerts)`,
    {
      parkedBefore: subMinutes(now, PARKING_DELAY_MINUTES),
      distanceM: HELPER_DISTANCE_M,
      openAlerts,
    },
  );
}
