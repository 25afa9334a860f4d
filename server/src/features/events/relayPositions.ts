import type { PositionPrecision, PositionReport } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { isVisibleRider } from '../visibility/visibilityConditions';
import { isLiveRide } from './eventQueries';
import type { ParticipantKey } from './participantQueries';
import { concealReports } from './positionPrivacy';

/** Adds little to a refresh interval of 10 s, and leaves a process four batches a second. */
export const POSITION_BATCH_INTERVAL_MS = 250;

interface PositionUpdate extends ParticipantKey {
  precision: PositionPrecision;
  lat: number | null;
  lng: number | null;
  ageMs: number;
}

interface AcceptedUpdate extends PositionUpdate {
  previousPrecision: PositionPrecision;
  recipientIds: string[];
}

/**
 * One statement checks the right to share and finds the recipients, so a leave, a removal or a block
 * needs no cache to be cleared.
 */
async function storePositions(
  db: Knex,
  updates: readonly PositionUpdate[],
  now: Date,
): Promise<AcceptedUpdate[]> {
  const reports = db.raw(
    `json_to_recordset(?) as report
       ("eventId" uuid, "userId" uuid, "precision" text, lat float8, lng float8, "ageMs" float8)`,
    [JSON.stringify(updates)],
  );
  // Waiting for a row that is being changed would hold up every ride, and could deadlock.
  const accepted = db
    .from(reports)
    .joinRaw('join participants using ("eventId", "userId")')
    .join('events', 'events.id', 'report.eventId')
    .where('participants.isSharing', true)
    .where(isLiveRide(now))
    .forNoKeyUpdate('participants')
    .skipLocked()
    .select('report.*', 'participants.precision as previousPrecision');
  const recipients = db('participants as recipient')
    .where('recipient.eventId', db.ref('accepted.eventId'))
    .whereNot('recipient.userId', db.ref('accepted.userId'))
    .where(isVisibleRider(db.ref('accepted.userId'), 'recipient.userId'))
    .select('recipient.userId');
  const { rows } = await db.raw<{ rows: AcceptedUpdate[] }>(
    `with accepted as :accepted
     update participants
     set "precision" = accepted."precision", "lastLat" = lat, "lastLng" = lng,
       "lastSeenAt" = cast(:now as timestamptz) - "ageMs" * interval '1 millisecond'
     from accepted
     where participants."eventId" = accepted."eventId" and participants."userId" = accepted."userId"
     returning accepted.*, to_json(array :recipients) as "recipientIds"`,
    { accepted, now, recipients },
  );
  return rows;
}

/** Stores and forwards what the other participants may see of `reports`, one for each rider. */
export async function relayPositions(
  { db, clock, realtime }: ServerContext,
  reports: PositionReport[],
): Promise<void> {
  const updates = (await concealReports(db, reports)).map(({ position, ...report }) => ({
    ...report,
    ...(position ?? { lat: null, lng: null }),
  }));
  const acceptedUpdates = await storePositions(db, updates, clock.now());
  const updateBySenderId = new Map(acceptedUpdates.map((update) => [update.userId, update]));

  for (const { eventId, userId } of reports) {
    const update = updateBySenderId.get(userId);
    if (!update) {
      realtime.publish(db, [userId], { type: 'event_changed', eventId });
      continue;
    }
    const { lat, lng, ageMs, recipientIds } = update;
    if (lat !== null && lng !== null)
      realtime.publish(db, recipientIds, { type: 'position', eventId, userId, lat, lng, ageMs });
    if (update.precision !== update.previousPrecision)
      realtime.publish(db, [userId, ...recipientIds], { type: 'riders_changed', eventId });
  }
}
