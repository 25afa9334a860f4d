import { subMinutes } from 'date-fns';
import type { Knex } from 'knex';

import { isOpenRideAlert } from './alertRelay';

/** Above the 200 m by which a shared fix can be off indoors. */
export const STOP_RADIUS_M = 300;
const PARKING_DELAY_MINUTES = 5;
/** More than twice the error of `snapPosition`, so riding to the rounded position is enough. */
const HELPER_DISTANCE_M = 2000;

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
       and (create_earth_point(participants."lastLat", participants."lastLng")
         <-> create_earth_point(recipient."lastLat", recipient."lastLng") <= :distanceM) is not true
       and not exists :openAlerts)`,
    {
      parkedBefore: subMinutes(now, PARKING_DELAY_MINUTES),
      distanceM: HELPER_DISTANCE_M,
      openAlerts,
    },
  );
}
