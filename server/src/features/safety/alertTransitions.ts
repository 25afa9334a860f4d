import { isFreshPosition, isSmsSent, MAX_EMERGENCY_CONTACT_COUNT } from '@kelok/core';
import { max, subHours, subMinutes } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { acquireAdvisoryLock } from '../../db/runWithAdvisoryLock';
import { relayAlertJob } from '../events/alertRelay';
import {
  insertAlertMessages,
  listAlertMessages,
  listFirstMessages,
  updateAlertMessages,
  type AlertMessageRow,
} from './alertMessageQueries';
import {
  getAlertPosition,
  listDispatchedStates,
  updateAlert,
  type SafetyAlertRow,
  type PositionColumns,
} from './alertQueries';
import { listContacts } from './contactQueries';

/** Per kind, so that no number of SOS alerts uses up the allowance for a crash. */
const MAX_DAILY_ALERT_COUNT = 10;
/** Includes failed alerts, which spam no one but can still cost the operator money. */
const MAX_DAILY_DISPATCH_COUNT = 30;
/** A contact who is added later than this must not get a text about a past emergency. */
const LATE_CONTACT_WINDOW_MINUTES = 5;

/** `db` is a transaction that holds `lockAlert`. */
export type LockedAlertContext = ServerContext & { db: Knex.Transaction };

/** The riders of a live group ride are the nearest help. */
function relayToGroupRides({ db, jobs }: LockedAlertContext, alertId: string): void {
  jobs.enqueueAfterCommit(db, relayAlertJob, { alertId });
}

/** A failed attempt counts too: a gateway that timed out may still have sent the text. */
function mayHaveReachedContact({ purpose, attemptCount }: AlertMessageRow): boolean {
  return purpose === 'alert' && attemptCount > 0;
}

async function hasReachedDailyLimit(
  { db, clock }: LockedAlertContext,
  alert: SafetyAlertRow,
): Promise<boolean> {
  // Concurrent alerts must count each other.
  await acquireAdvisoryLock(db, `alert-limit:${alert.userId}`);
  const states = await listDispatchedStates(db, alert, subHours(clock.now(), 24));
  const sentCount = states.filter((state) => state !== 'failed').length;
  return sentCount >= MAX_DAILY_ALERT_COUNT || states.length >= MAX_DAILY_DISPATCH_COUNT;
}

function deriveAlertState(firstMessages: readonly AlertMessageRow[]): SafetyAlertRow['state'] {
  if (firstMessages.some(({ state }) => isSmsSent(state))) return 'sent';
  return firstMessages.every(({ state }) => state === 'failed') ? 'failed' : 'sending';
}

export async function refreshAlertState(db: Knex.Transaction, alertId: string): Promise<void> {
  const firstMessages = await listFirstMessages(db, alertId);
  await updateAlert(db, alertId, {
    state: deriveAlertState(firstMessages),
    failureReason: firstMessages.length === 0 ? 'no_contacts' : null,
  });
}

/**
 * Creates the texts of an alert of any kind. A repeated call adds only contacts that were saved
 * since, such as one that was still in the phone's outbox.
 */
export async function dispatchAlert(
  context: LockedAlertContext,
  alert: SafetyAlertRow,
): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  if (alert.state === 'counting') {
    await updateAlert(db, alert.id, { dueAt: now });
    relayToGroupRides(context, alert.id);
  } else if (alert.dueAt < subMinutes(now, LATE_CONTACT_WINDOW_MINUTES)) {
    return;
  }

  if (!alert.dispatchedAt && (await hasReachedDailyLimit(context, alert))) {
    return updateAlert(db, alert.id, { state: 'failed', failureReason: 'daily_limit' });
  }
  const messages = await listFirstMessages(db, alert.id);
  const recipients = (await listContacts(db, alert.userId))
    .filter((contact) => !messages.some(({ phoneE164 }) => phoneE164 === contact.phoneE164))
    .slice(0, MAX_EMERGENCY_CONTACT_COUNT - messages.length);
  await insertAlertMessages(db, recipients, {
    alertId: alert.id,
    purpose: 'alert',
    nextAttemptAt: now,
  });
  if (!alert.dispatchedAt && recipients.length > 0) {
    await updateAlert(db, alert.id, { dispatchedAt: now });
  }
  await refreshAlertState(db, alert.id);
}

async function sendAlertResolution(
  { db, clock }: LockedAlertContext,
  alertId: string,
  messages: readonly AlertMessageRow[],
): Promise<void> {
  const now = clock.now();
  // "Is OK" must not overtake a "may need help" that is being sent.
  const nextAttemptAt = max([now, ...messages.map(({ leasedUntil }) => leasedUntil ?? now)]);
  const recipients = messages.filter(mayHaveReachedContact);
  await insertAlertMessages(db, recipients, { alertId, purpose: 'resolution', nextAttemptAt });
  await updateAlert(db, alertId, { resolvedAt: now });
}

export async function cancelAlert(context: LockedAlertContext, alertId: string): Promise<void> {
  const { db } = context;
  // This comes before the read, so that no attempt can start unseen between the two.
  await updateAlertMessages(db, { alertId }, { nextAttemptAt: null });
  const messages = await listAlertMessages(db, [alertId]);
  if (messages.some(mayHaveReachedContact)) await sendAlertResolution(context, alertId, messages);
  else await updateAlert(db, alertId, { state: 'cancelled', failureReason: null });
  relayToGroupRides(context, alertId);
}

/** Stores a newer position. Contacts who got an old one, or none, get the first fresh one. */
export async function updateAlertPosition(
  context: LockedAlertContext,
  alert: SafetyAlertRow,
  position: PositionColumns,
): Promise<void> {
  const { db, clock } = context;
  if (!position.locatedAt || (alert.locatedAt && position.locatedAt <= alert.locatedAt)) return;
  await updateAlert(db, alert.id, position);
  if (alert.state !== 'counting') relayToGroupRides(context, alert.id);

  const isFresh = (columns: PositionColumns): boolean =>
    isFreshPosition(getAlertPosition(columns), alert.createdAt.getTime());
  if (isFresh(alert) || !isFresh(position)) return;
  const recipients = (await listFirstMessages(db, alert.id)).filter(mayHaveReachedContact);
  await insertAlertMessages(db, recipients, {
    alertId: alert.id,
    purpose: 'position',
    nextAttemptAt: clock.now(),
  });
}
