import {
  COUNTDOWN_DURATION_MS,
  type AlertDelivery,
  type AlertPosition,
  type AlertRequest,
  type Page,
  type PageQuery,
  type SafetyAlert,
} from '@kelok/core';
import { addMilliseconds, subMilliseconds } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { mapPage } from '../../db/pagination';
import type { RateLimit } from '../../http/RateLimiter';
import { listAlertMessages, type AlertMessageRow } from './alertMessageQueries';
import {
  createPositionColumns,
  fetchAlertPage,
  getAlert,
  insertAlert,
  lockAlert,
  type SafetyAlertRow,
  type NewAlert,
} from './alertQueries';
import {
  cancelAlert,
  dispatchAlert,
  updateAlertPosition,
  type LockedAlertContext,
} from './alertTransitions';

/** Lets a cancel from the countdown's last second arrive over a slow link. */
const GRACE_PERIOD_MS = 10_000;
const TEST_LIMIT: RateLimit = { name: 'test-alert', maxCount: 60, windowS: 3600 };
const CANCELLED_LIMIT: RateLimit = { name: 'cancelled-alert', maxCount: 60, windowS: 3600 };

function serializeAlert(alert: SafetyAlertRow, messages: readonly AlertMessageRow[]): SafetyAlert {
  const { id, kind, test, lat, lng, failureReason } = alert;
  const listDeliveries = (purpose: AlertMessageRow['purpose']): AlertDelivery[] =>
    messages
      .filter((message) => message.alertId === id && message.purpose === purpose)
      // A message that a cancel stopped before its first attempt has no result.
      .filter(({ attemptCount, nextAttemptAt }) => attemptCount > 0 || nextAttemptAt !== null)
      .map(({ name, phoneE164, language, state }) => ({ name, phoneE164, language, state }));
  return {
    id,
    kind,
    test,
    lat,
    lng,
    state: alert.state,
    failureReason,
    createdAt: alert.createdAt.toISOString(),
    resolvedAt: alert.resolvedAt?.toISOString() ?? null,
    deliveries: listDeliveries('alert'),
    resolutionDeliveries: listDeliveries('resolution'),
  };
}

export async function getSafetyAlert(db: Knex, alertId: string): Promise<SafetyAlert> {
  return serializeAlert(await getAlert(db, alertId), await listAlertMessages(db, [alertId]));
}

export function resolveReportedPosition(
  position: AlertRequest['position'],
  receivedAt: Date,
): AlertPosition | null {
  // A receiver with no fix can report 0,0.
  if (!position || (position.lat === 0 && position.lng === 0)) return null;
  const { lat, lng, ageMs } = position;
  return { lat, lng, locatedAtMs: receivedAt.getTime() - ageMs };
}

function createAlertRow(userId: string, request: AlertRequest, now: Date): NewAlert {
  const { id, kind, test, utcOffsetMinutes } = request;
  const createdAt = subMilliseconds(now, request.ageMs);
  return {
    id,
    userId,
    kind,
    test,
    ...createPositionColumns(resolveReportedPosition(request.position, now)),
    utcOffsetMinutes,
    state: test ? 'cancelled' : 'counting',
    createdAt,
    dueAt: addMilliseconds(createdAt, COUNTDOWN_DURATION_MS + GRACE_PERIOD_MS),
  };
}

async function applyRequest(
  context: LockedAlertContext,
  alert: SafetyAlertRow,
  request: AlertRequest,
  receivedAt: Date,
): Promise<void> {
  if (alert.state === 'cancelled' || alert.resolvedAt) return;
  if (request.state === 'cancelled') return cancelAlert(context, alert.id);
  const position = resolveReportedPosition(request.position, receivedAt);
  await updateAlertPosition(context, alert, createPositionColumns(position));
  if (request.state === 'sending') await dispatchAlert(context, alert);
}

/** Never limits a request that can call for help, or that calls off a stored alert. */
async function consumeAlertLimit(
  { db, rateLimiter }: ServerContext,
  userId: string,
  { id, test, state }: AlertRequest,
): Promise<void> {
  if (!test && state !== 'cancelled') return;
  if (await hasRows(db('safety_alerts').where({ id }))) return;
  await rateLimiter.consume(test ? TEST_LIMIT : CANCELLED_LIMIT, userId);
}

/** Any request creates the alert, so a cancel that overtakes the first request still wins. */
export async function submitAlert(
  context: ServerContext,
  userId: string,
  request: AlertRequest,
): Promise<SafetyAlert> {
  const { clock, alertDispatcher, alertPriority } = context;
  const now = clock.now();
  await consumeAlertLimit(context, userId, request);
  const storedAlert = context.db.transaction(async (db) => {
    await insertAlert(db, createAlertRow(userId, request, now));
    await applyRequest({ ...context, db }, await lockAlert(db, request.id), request, now);
    return getSafetyAlert(db, request.id);
  });
  // Other work stays paused from the transaction through the texts. The reply waits for no text.
  const attempts = storedAlert.then(() => alertDispatcher.sendDueMessages());
  void alertPriority.pauseOtherWork(userId, attempts);
  return storedAlert;
}

export function dispatchDueAlert(context: ServerContext, alertId: string): Promise<void> {
  return context.db.transaction(async (db) => {
    const alert = await lockAlert(db, alertId);
    if (alert.state === 'counting') await dispatchAlert({ ...context, db }, alert);
  });
}

export async function listAlerts(
  { db }: ServerContext,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<SafetyAlert>> {
  const page = await fetchAlertPage(db, userId, pageQuery);
  const alertIds = page.items.map(({ id }) => id);
  const messages = await listAlertMessages(db, alertIds);
  return mapPage(page, (alert) => serializeAlert(alert, messages));
}
