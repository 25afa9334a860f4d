import type { LatLng, PositionPrecision, PositionReport } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { isVisibleRider } from '../visibility/visibilityConditions';
import { isLiveRide } from './eventQueries';
import {
  isApproximateForRecipient,
  isSameStop,
  snapStopPosition,
  type StopColumns,
} from './parkedRiders';
import type { ParticipantKey } from './participantQueries';
import { concealReports, type ConcealedReport } from './positionPrivacy';

/** Adds little to a refresh interval of 10 s, and leaves a process four batches a second. */
export const POSITION_BATCH_INTERVAL_MS = 250;

interface AcceptedUpdate
  extends
    ParticipantKey,
    StopColumns,
    Pick<ConcealedReport, 'precision' | 'lat' | 'lng' | 'ageMs'> {
  previousPrecision: PositionPrecision;
  recipientIds: string[];
  /** Those of `recipientIds` who get only a rounded position. */
  distantIds: string[];
}

/**
 * One statement checks the right to share and finds the recipients, so a leave, a removal or a block
 * needs no cache to be cleared.
 */
async function storePositions(
  db: Knex,
  updates: readonly ConcealedReport[],
  now: Date,
): Promise<AcceptedUpdate[]> {
  const reports = db.raw(
    `json_to_recordset(?) as report
       ("eventId" uuid, "userId" uuid, "precision" text, lat float8, lng float8, "ageMs" float8,
        "reportedLat" float8, "reportedLng" float8, "ignoresZones" boolean)`,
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
    .select('report.*', 'participants.precision as previousPrecision')
    .select(db.raw('? as "isSameStop"', [isSameStop(db, now)]));
  const recipients = db('participants as recipient')
    .where('recipient.eventId', db.ref('accepted.eventId'))
    .whereNot('recipient.userId', db.ref('accepted.userId'))
    .where(isVisibleRider(db.ref('accepted.userId'), 'recipient.userId'))
    .select('recipient.userId');
  const distantRecipients = recipients.clone().where(isApproximateForRecipient(db, now));
  const { rows } = await db.raw<{ rows: AcceptedUpdate[] }>(
    `with accepted as :accepted
     update participants
     set "precision" = accepted."precision", "lastLat" = lat, "lastLng" = lng,
       "lastSeenAt" = cast(:now as timestamptz) - "ageMs" * interval '1 millisecond',
       "reportedPoint" = create_earth_point("reportedLat", "reportedLng"),
       "stopLat" = case when "isSameStop" then "stopLat" else lat end,
       "stopLng" = case when "isSameStop" then "stopLng" else lng end,
       "stoppedAt" = case when "isSameStop" then "stoppedAt" else cast(:now as timestamptz) end
     from accepted
     where participants."eventId" = accepted."eventId" and participants."userId" = accepted."userId"
     returning accepted."eventId", accepted."userId", accepted."precision", "previousPrecision",
       lat, lng, "ageMs", "stopLat", "stopLng", to_json(array :recipients) as "recipientIds",
       to_json(array :distantRecipients) as "distantIds"`,
    { accepted, now, recipients, distantRecipients },
  );
  return rows;
}

function publishPosition({ db, realtime }: ServerContext, update: AcceptedUpdate): void {
  const { eventId, userId, lat, lng, ageMs, precision, recipientIds, distantIds } = update;
  if (lat === null || lng === null) return;
  const event = { type: 'position', eventId, userId, lat, lng, ageMs } as const;
  let nearbyIds = recipientIds;
  const roundedPosition = distantIds.length > 0 && snapStopPosition(update);
  if (roundedPosition) {
    realtime.publish(db, distantIds, { precision: 'approximate', ...event, ...roundedPosition });
    const distantIdSet = new Set(distantIds);
    nearbyIds = recipientIds.filter((id) => !distantIdSet.has(id));
  }
  realtime.publish(db, nearbyIds, precision === 'exact' ? event : { precision, ...event });
}

/** Stores and forwards what the other participants may see of `reports`, one for each rider. */
export async function relayPositions(
  context: ServerContext,
  reports: PositionReport[],
): Promise<void> {
  const { db, clock, realtime } = context;
  const updates = await concealReports(db, reports);
  const acceptedUpdates = await storePositions(db, updates, clock.now());
  const updateBySenderId = new Map(acceptedUpdates.map((update) => [update.userId, update]));

  for (const { eventId, userId } of reports) {
    const update = updateBySenderId.get(userId);
    if (!update) {
      realtime.publish(db, [userId], { type: 'event_changed', eventId });
      continue;
    }
    publishPosition(context, update);
    if (update.precision !== update.previousPrecision)
      realtime.publish(db, [userId, ...update.recipientIds], { type: 'riders_changed', eventId });
  }
}

/** Applies a new zone to the rider's last positions, because a phone indoors may send no other. */
export async function concealStoredPositions(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { db, clock } = context;
  const rows = await db('participants')
    .where({ userId, precision: 'exact' })
    .whereNotNull('lastLat')
    .select<(ParticipantKey & LatLng & { lastSeenAt: Date })[]>(
      'eventId',
      'userId',
      'lastLat as lat',
      'lastLng as lng',
      'lastSeenAt',
    );
  for (const { lastSeenAt, ...row } of rows) {
    const ageMs = Math.max(0, clock.now().getTime() - lastSeenAt.getTime());
    await relayPositions(context, [{ type: 'position', ...row, ageMs }]);
  }
}
