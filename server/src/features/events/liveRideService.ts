import type { AgedPosition, LiveRider, RideSignal } from '@kelok/core';
import { subMinutes } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { pushToRiders } from '../notifications/notificationService';
import { serializeRiderSummary } from '../riders/riderSummaries';
import type { AlertRow, PositionColumns } from '../safety/alertQueries';
import { isOpenRideAlert } from './alertRelay';
import { isLiveRide } from './eventQueries';
import { isApproximateForRecipient, snapStopPosition } from './parkedRiders';
import {
  buildVisibleParticipantsQuery,
  listParticipantIds,
  NOT_SHARING,
  publishToParticipants,
  type ParticipantKey,
  type ParticipantRow,
} from './participantQueries';

/** A rider who is back on the road rarely clears Fuel or Break. Breakdown stays until cleared. */
const SIGNAL_TIMEOUT_MINUTES = 15;
const SIGNAL_LIMIT: RateLimit = { name: 'ride-signal', maxCount: 10, windowS: 60 };

/** Throws unless the ride is live and `userId` is a participant. In a transaction, it stays live. */
async function getLiveRide(
  db: Knex,
  { eventId, userId }: ParticipantKey,
  now: Date,
): Promise<{ title: string; startedAt: Date }> {
  const query = db('events')
    .where({ id: eventId })
    .where(isLiveRide(now))
    .whereExists(db('participants').where({ eventId, userId }));
  if (db.isTransaction) query.forShare();
  const ride = await query.first<{ title: string; startedAt: Date } | undefined>(
    'title',
    'startedAt',
  );
  if (!ride)
    throw new ApiError(
      'not_found',
      `event ${eventId} is not a live ride that the rider has joined`,
    );
  return ride;
}

function serializePosition(
  { lat, lng, locatedAt }: PositionColumns,
  now: Date,
): AgedPosition | null {
  if (lat === null || lng === null || locatedAt === null) return null;
  return { lat, lng, ageMs: now.getTime() - locatedAt.getTime() };
}

function getCurrentSignal(
  { signal, signalledAt }: Pick<ParticipantRow, 'signal' | 'signalledAt'>,
  now: Date,
): RideSignal | null {
  const isRecent = signalledAt !== null && signalledAt > subMinutes(now, SIGNAL_TIMEOUT_MINUTES);
  return signal === 'breakdown' || isRecent ? signal : null;
}

export async function listLiveRiders(
  context: ServerContext,
  key: ParticipantKey,
): Promise<{ items: LiveRider[] }> {
  const { db } = context;
  const now = context.clock.now();
  const { startedAt } = await getLiveRide(db, key, now);
  const distantViewer = db('participants as recipient')
    .where(key)
    .where(isApproximateForRecipient(db, now));
  const participants: (ParticipantRow & { isApproximate: boolean })[] =
    await buildVisibleParticipantsQuery(db, key).select(
      db.raw('exists ? as "isApproximate"', [distantViewer]),
    );
  const alerts = await db<AlertRow>('safety_alerts')
    .whereIn(
      'userId',
      participants.map(({ rider }) => rider.id),
    )
    .where(isOpenRideAlert)
    .where('dueAt', '>=', startedAt)
    .orderBy('dueAt', 'desc');

  const items = participants.map((participant): LiveRider => {
    const { rider, isSharing, lastLat: lat, lastLng: lng, lastSeenAt: locatedAt } = participant;
    const alert = alerts.find(({ userId }) => userId === rider.id);
    const position = participant.isApproximate ? snapStopPosition(participant) : { lat, lng };
    return {
      ...serializeRiderSummary(context, rider),
      isSharing,
      precision: participant.isApproximate ? 'approximate' : participant.precision,
      position: position && serializePosition({ locatedAt, ...position }, now),
      signal: getCurrentSignal(participant, now),
      alert: alert ? { kind: alert.kind, position: serializePosition(alert, now) } : null,
    };
  });
  return { items };
}

export function startSharing({ db, clock }: ServerContext, key: ParticipantKey): Promise<void> {
  return db.transaction(async (transaction) => {
    await getLiveRide(transaction, key, clock.now());
    await transaction('participants').where(key).update({ isSharing: true });
  });
}

export async function stopSharing(context: ServerContext, key: ParticipantKey): Promise<void> {
  const { db } = context;
  const updatedCount = await db('participants')
    .where({ ...key, isSharing: true })
    .update(NOT_SHARING);
  if (updatedCount > 0) await publishToParticipants(context, db, 'riders_changed', key.eventId);
}

export async function stopAllSharing(context: ServerContext, userId: string): Promise<void> {
  const keys = await context
    .db('participants')
    .where({ userId, isSharing: true })
    .select<ParticipantKey[]>('eventId', 'userId');
  for (const key of keys) await stopSharing(context, key);
}

/** A signal is also pushed, because most riders have the phone locked. */
export async function setSignal(
  context: ServerContext,
  key: ParticipantKey,
  signal: RideSignal | null,
): Promise<void> {
  await context.rateLimiter.consume(SIGNAL_LIMIT, key.userId);
  const now = context.clock.now();
  await context.db.transaction(async (transaction) => {
    const { title } = await getLiveRide(transaction, key, now);
    const participant = await transaction('participants')
      .where({ ...key, isSharing: true })
      .forNoKeyUpdate()
      .first<ParticipantRow | undefined>('signal', 'signalledAt');
    if (!participant)
      throw new ApiError('not_found', 'isSharing is false; a signal requires sharing');
    if (getCurrentSignal(participant, now) === signal) return;

    await transaction('participants').where(key).update({ signal, signalledAt: now });
    await publishToParticipants(context, transaction, 'riders_changed', key.eventId);
    if (!signal) return;
    await pushToRiders(context, transaction, {
      type: `ride_${signal}`,
      actorId: key.userId,
      refId: key.eventId,
      recipientIds: await listParticipantIds(transaction, key.eventId),
      detail: title,
    });
  });
}
