import type { ServerEvent } from '@kelok/core';

import type { ServerContext } from '../../context';
import { isVisibleRider } from '../visibility/visibilityConditions';
import { isLiveRide } from './eventQueries';

/** Adds little to a refresh interval of 10 s, and leaves a process four queries a second. */
export const POSITION_BATCH_INTERVAL_MS = 250;

/**
 * Stores and forwards `positions`, at most one for each rider. One statement checks the right to
 * share and finds the recipients, so a leave, a removal or a block needs no cache to be cleared.
 */
export async function relayPositions(
  { db, clock, realtime }: ServerContext,
  positions: ServerEvent<'position'>[],
): Promise<void> {
  const now = clock.now();
  const reports = db.raw(
    `json_to_recordset(?) as report ("eventId" uuid, "userId" uuid, lat float8, lng float8, "ageMs" float8)`,
    [JSON.stringify(positions)],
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
    .select('report.*');
  const recipients = db('participants as recipient')
    .where('recipient.eventId', db.ref('accepted.eventId'))
    .whereNot('recipient.userId', db.ref('accepted.userId'))
    .where(isVisibleRider(db.ref('accepted.userId'), 'recipient.userId'))
    .select('recipient.userId');
  const { rows } = await db.raw<{ rows: { userId: string; recipientIds: string[] }[] }>(
    `with accepted as :accepted
     update participants
     set "lastLat" = lat, "lastLng" = lng,
       "lastSeenAt" = cast(:now as timestamptz) - "ageMs" * interval '1 millisecond'
     from accepted
     where participants."eventId" = accepted."eventId" and participants."userId" = accepted."userId"
     returning accepted."userId", to_json(array :recipients) as "recipientIds"`,
    { accepted, now, recipients },
  );

  const recipientIdsBySenderId = new Map(rows.map((row) => [row.userId, row.recipientIds]));
  for (const position of positions) {
    const { eventId, userId } = position;
    const recipientIds = recipientIdsBySenderId.get(userId);
    if (recipientIds) realtime.publish(db, recipientIds, position);
    else realtime.publish(db, [userId], { type: 'event_changed', eventId });
  }
}
