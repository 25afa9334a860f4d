import { formatCoordinates } from '@kelok/core';
import { subMinutes } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { runWithAdvisoryLock } from '../../db/runWithAdvisoryLock';
import type { JobDefinition } from '../../jobs/JobQueue';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { getAlertPosition, isOpenAlert, type AlertRow } from '../safety/alertQueries';
import type { Condition } from '../visibility/visibilityConditions';
import { isLiveRide } from './eventQueries';
import { publishToParticipants, type ParticipantKey } from './participantQueries';

const RECOVERY_WINDOW_MINUTES = 10;
/**
 * Per rider, ride and kind, so that neither an earlier ride nor an SOS uses up the allowance for a
 * crash. The limit on texts cannot serve, because a rider with no contacts never reaches it.
 */
const MAX_NOTIFIED_ALERT_COUNT = 10;

/** A missed check-in concerns only the rider's own contacts. */
export const isOpenRideAlert: Condition = (query) =>
  query.whereIn('safety_alerts.kind', ['crash', 'sos']).where(isOpenAlert);

/** Pairs each alert with the live rides in which its rider was taking part. */
function buildRideAlertsQuery(db: Knex, now: Date): Knex.QueryBuilder {
  return db('safety_alerts')
    .join('participants', 'participants.userId', 'safety_alerts.userId')
    .join('events', 'events.id', 'participants.eventId')
    .where(isLiveRide(now))
    .where('safety_alerts.dueAt', '>=', db.ref('events.startedAt'));
}

/** Also counts withdrawn notifications, which are kept for longer than a ride can last. */
async function isWithinNotificationLimit(
  db: Knex,
  { id, userId, kind }: AlertRow,
  eventId: string,
): Promise<boolean> {
  const sourceIds = db('notifications')
    .where({ type: 'ride_alert', actorId: userId, refId: eventId })
    .select(db.raw('"sourceId"::uuid'));
  const notifiedIds = await db('safety_alerts')
    .where({ kind })
    .whereIn('id', sourceIds)
    .pluck<string[]>('id');
  return notifiedIds.includes(id) || notifiedIds.length < MAX_NOTIFIED_ALERT_COUNT;
}

/** Empty unless the ride is live. Its end and a leave, which erase an alert's position, then wait. */
async function lockLiveParticipantIds(
  transaction: Knex,
  eventId: string,
  now: Date,
): Promise<string[]> {
  const liveRide = transaction('events').where({ id: eventId }).where(isLiveRide(now)).forShare();
  return transaction('participants')
    .where({ eventId })
    .whereExists(liveRide)
    .forKeyShare()
    .pluck('userId');
}

async function relayAlertToRide(
  context: ServerContext,
  transaction: Knex,
  alertId: string,
  { eventId, userId }: ParticipantKey,
): Promise<void> {
  const participantIds = await lockLiveParticipantIds(transaction, eventId, context.clock.now());
  if (!participantIds.includes(userId)) return;
  const key = { type: 'ride_alert', actorId: userId, refId: eventId, sourceId: alertId } as const;
  const openAlert = await transaction<AlertRow>('safety_alerts')
    .where({ id: alertId })
    .where(isOpenRideAlert)
    .first();
  if (!openAlert) {
    const recipientIds = await transaction('notifications')
      .where({ ...key, withdrawn: false })
      .pluck<string[]>('userId');
    await withdrawNotifications(context, transaction, key);
    await notifyRiders(context, transaction, { ...key, type: 'ride_alert_resolved', recipientIds });
  } else if (await isWithinNotificationLimit(transaction, openAlert, eventId)) {
    const position = getAlertPosition(openAlert);
    await notifyRiders(context, transaction, {
      ...key,
      recipientIds: participantIds,
      detail: position ? formatCoordinates(position) : '',
    });
  }
  await publishToParticipants(context, transaction, 'riders_changed', eventId);
}

/**
 * Tells the rider's live rides the alert's current state, and does so once however often it runs.
 * It only reads the alert, so it can hold up no text to an emergency contact.
 */
export const relayAlertJob: JobDefinition<{ alertId: string }> = {
  name: 'relay-ride-alert',
  async handleJob(context, { alertId }) {
    const participations = await buildRideAlertsQuery(context.db, context.clock.now())
      .where('safety_alerts.id', alertId)
      .select<ParticipantKey[]>('participants.eventId', 'participants.userId');
    for (const key of participations) {
      // The lock is the rider's, so that concurrent alerts count each other.
      await runWithAdvisoryLock(context.db, `ride-alerts:${key.userId}`, (transaction) =>
        relayAlertToRide(context, transaction, alertId, key),
      );
    }
  },
};

/** `relayAlertJob` is enqueued after the alert's commit, so a process that dies then loses it. */
export const recoverAlertRelaysJob: JobDefinition = {
  name: 'recover-ride-alerts',
  cron: '* * * * *',
  async handleJob({ db, clock, jobs }) {
    const now = clock.now();
    const alertIds = await buildRideAlertsQuery(db, now)
      .whereRaw('coalesce("resolvedAt", "dueAt") > ?', [subMinutes(now, RECOVERY_WINDOW_MINUTES)])
      .whereNotIn('safety_alerts.state', ['counting', 'cancelled'])
      .pluck<string[]>('safety_alerts.id');
    for (const alertId of new Set(alertIds)) await jobs.enqueue(db, relayAlertJob, { alertId });
  },
};
