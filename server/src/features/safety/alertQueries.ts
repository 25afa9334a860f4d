import type { AlertPosition, AlertRequest, Page, PageQuery, SafetyAlert } from '@kelok/core';
import type { Knex } from 'knex';

import { insertOnce } from '../../db/insertOnce';
import { createChronologicalOrder, fetchPage } from '../../db/pagination';
import { createNotFoundError } from '../../http/ApiError';
import type { Condition } from '../visibility/visibilityConditions';

export interface PositionColumns {
  lat: number | null;
  lng: number | null;
  locatedAt: Date | null;
}

export interface NewAlert
  extends Pick<SafetyAlert, 'id' | 'kind' | 'test' | 'state'>, PositionColumns {
  userId: string;
  utcOffsetMinutes: number;
  createdAt: Date;
  /** When `counting` ends or ended. The server sends the alert then, if it hears nothing more. */
  dueAt: Date;
}

export interface SafetyAlertRow extends NewAlert {
  failureReason: SafetyAlert['failureReason'];
  /** When the first texts were created. */
  dispatchedAt: Date | null;
  resolvedAt: Date | null;
}

/** An alert that a phone raised. */
export type AlertRow = SafetyAlertRow & Pick<AlertRequest, 'kind'>;

const NEWEST_FIRST = createChronologicalOrder<SafetyAlertRow>('safety_alerts', 'desc');

export function getAlertPosition({ lat, lng, locatedAt }: PositionColumns): AlertPosition | null {
  if (lat === null || lng === null || locatedAt === null) return null;
  return { lat, lng, locatedAtMs: locatedAt.getTime() };
}

export function createPositionColumns(position: AlertPosition | null): PositionColumns {
  if (!position) return { lat: null, lng: null, locatedAt: null };
  return { lat: position.lat, lng: position.lng, locatedAt: new Date(position.locatedAtMs) };
}

/** A `counting` row is all that it takes to raise an alert: the dispatcher sends it at `dueAt`. */
export async function insertAlert(db: Knex, alert: NewAlert): Promise<void> {
  await insertOnce(db, 'safety_alerts', alert, 'userId');
}

async function fetchAlert(alerts: Knex.QueryBuilder, alertId: string): Promise<SafetyAlertRow> {
  const alert = await alerts.where({ id: alertId }).first<SafetyAlertRow | undefined>();
  if (!alert) throw createNotFoundError('alert', alertId);
  return alert;
}

export function getAlert(db: Knex, alertId: string): Promise<SafetyAlertRow> {
  return fetchAlert(db('safety_alerts'), alertId);
}

/** Every change to an alert, or to the result of one of its messages, holds this lock. */
export function lockAlert(transaction: Knex.Transaction, alertId: string): Promise<SafetyAlertRow> {
  return fetchAlert(transaction('safety_alerts').forNoKeyUpdate(), alertId);
}

export async function updateAlert(
  db: Knex,
  alertId: string,
  changes: Partial<SafetyAlertRow>,
): Promise<void> {
  await db('safety_alerts').where({ id: alertId }).update(changes);
}

export async function deleteAlert(db: Knex, alertId: string): Promise<void> {
  await db('safety_alerts').where({ id: alertId }).delete();
}

/** The alert's countdown is over, and the rider has not cancelled it. A test is never open. */
export const isOpenAlert: Condition = (query) =>
  query
    .whereNotIn('safety_alerts.state', ['counting', 'cancelled'])
    .whereNull('safety_alerts.resolvedAt');

export async function listOpenAlerts(
  db: Knex,
  userId: string,
  since: Date,
): Promise<SafetyAlertRow[]> {
  return db<SafetyAlertRow>('safety_alerts')
    .where({ userId })
    .where(isOpenAlert)
    .where('createdAt', '>', since);
}

/** Omits a locked alert, for which each poll would hold one more of the dispatcher's connections. */
export async function listDueAlertIds(db: Knex, now: Date): Promise<string[]> {
  return db('safety_alerts')
    .where({ state: 'counting' })
    .where('dueAt', '<=', now)
    .forNoKeyUpdate()
    .skipLocked()
    .pluck('id');
}

export async function listDispatchedStates(
  db: Knex,
  { userId, kind }: Pick<SafetyAlertRow, 'userId' | 'kind'>,
  since: Date,
): Promise<SafetyAlertRow['state'][]> {
  return db('safety_alerts')
    .where({ userId, kind })
    .where('dispatchedAt', '>', since)
    .pluck('state');
}

export function fetchAlertPage(
  db: Knex,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<SafetyAlertRow>> {
  // An overdue alert that is still counting is a check-in that is on time.
  const alerts = db('safety_alerts')
    .where({ userId })
    .whereNot((alert) => alert.where({ kind: 'overdue', state: 'counting' }));
  return fetchPage(alerts, NEWEST_FIRST, pageQuery);
}
