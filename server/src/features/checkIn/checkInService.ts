import { OVERDUE_DELAY_MS, type CheckIn, type CheckInRequest } from '@kelok/core';
import { addMilliseconds } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { insertOnce } from '../../db/insertOnce';
import type { RateLimit } from '../../http/RateLimiter';
import { runWithUserLock } from '../account/userQueries';
import { getSafetyAlert } from '../safety/alertService';
import type { LockedAlertContext } from '../safety/alertTransitions';
import { findArmedCheckIn, getCheckIn, updateCheckIn, type CheckInRow } from './checkInQueries';
import { scheduleOverdueAlert, withdrawOverdueAlert } from './overdueAlerts';
import { protectArrivalPosition } from './protectArrivalPosition';
import { deleteUnwatchedRides } from './trackedRideQueries';
import { findLiveLink, setLinkArrival } from './trackingLinkQueries';

/** Counts only new check-ins: a refused extension or arrival would alarm the contacts. */
const CREATION_LIMIT: RateLimit = { name: 'check-in', maxCount: 60, windowS: 3600 };

async function serializeCheckIn(db: Knex, row: CheckInRow): Promise<CheckIn> {
  const alert = row.alertId ? await getSafetyAlert(db, row.alertId) : null;
  return {
    id: row.id,
    state: row.state,
    revision: row.revision,
    arriveBy: row.arriveBy.toISOString(),
    alert: alert?.state === 'counting' ? null : alert,
  };
}

function createCheckInRow(
  userId: string,
  { arriveBy, remainingMs, ...fields }: CheckInRequest,
  now: Date,
): CheckInRow {
  const dueAt = addMilliseconds(now, remainingMs + OVERDUE_DELAY_MS);
  return { ...fields, userId, arriveBy: new Date(arriveBy), dueAt, alertId: null };
}

async function armCheckIn({ db, clock }: LockedAlertContext, checkIn: CheckInRow): Promise<void> {
  const alertId = await scheduleOverdueAlert(db, checkIn);
  await updateCheckIn(db, checkIn.id, { ...checkIn, alertId });
  await setLinkArrival(db, checkIn.userId, null, clock.now());
}

async function endCheckIn(
  context: LockedAlertContext,
  checkIn: CheckInRow,
  state: 'arrived' | 'cancelled',
): Promise<void> {
  const now = context.clock.now();
  await withdrawOverdueAlert(context, checkIn);
  await updateCheckIn(context.db, checkIn.id, { state });
  if (state === 'arrived') await setLinkArrival(context.db, checkIn.userId, now, now);
}

async function applyChange(context: LockedAlertContext, requested: CheckInRow): Promise<void> {
  const stored = await getCheckIn(context.db, requested.id);
  if (stored.state !== 'armed') return;
  if (requested.state !== 'armed') return endCheckIn(context, stored, requested.state);
  if (requested.revision <= stored.revision) return;
  // An extension that ran out on its way here does not show that the rider is fine now.
  if (requested.dueAt <= context.clock.now()) {
    return updateCheckIn(context.db, stored.id, { revision: requested.revision });
  }
  await withdrawOverdueAlert(context, stored);
  await armCheckIn(context, requested);
}

async function applyRequest(
  context: LockedAlertContext,
  userId: string,
  request: CheckInRequest,
): Promise<void> {
  const requested = createCheckInRow(userId, request, context.clock.now());
  const previous = await findArmedCheckIn(context.db, userId);
  const isNew = await insertOnce(context.db, 'check_ins', requested, 'userId');
  if (!isNew) return applyChange(context, requested);
  if (request.state !== 'armed') return;
  // The phone said "not armed" until the arrival time, so the rider expects no alert.
  if (request.remainingMs <= 0) return endCheckIn(context, requested, 'cancelled');
  if (previous) await endCheckIn(context, previous, 'cancelled');
  await armCheckIn(context, requested);
}

/** Any request creates the check-in, so an arrival that overtakes the first request still wins. */
export async function submitCheckIn(
  context: ServerContext,
  userId: string,
  request: CheckInRequest,
): Promise<CheckIn> {
  const isStored = await hasRows(context.db('check_ins').where({ id: request.id }));
  if (!isStored) await context.rateLimiter.consume(CREATION_LIMIT, userId);
  if (!isStored && (await findLiveLink(context.db, userId, context.clock.now()))?.arrivedAt) {
    await protectArrivalPosition(context, userId);
  }
  return runWithUserLock(context.db, userId, async (db) => {
    await applyRequest({ ...context, db }, userId, request);
    await deleteUnwatchedRides(db, context.clock.now(), { userId });
    return serializeCheckIn(db, await getCheckIn(db, request.id));
  });
}

export function findCurrentCheckIn(
  context: ServerContext,
  userId: string,
): Promise<CheckIn | null> {
  // Without the lock, an answer could delete the alert between the two reads.
  return runWithUserLock(context.db, userId, async (db) => {
    const checkIn = await findArmedCheckIn(db, userId);
    return checkIn ? serializeCheckIn(db, checkIn) : null;
  });
}
