import { randomUUID } from 'node:crypto';

import { isFreshPosition, type AlertPosition } from '@kelok/core';
import { roundToNearestMinutes } from 'date-fns';
import type { Knex } from 'knex';

import {
  createPositionColumns,
  deleteAlert,
  getAlertPosition,
  insertAlert,
  lockAlert,
} from '../safety/alertQueries';
import {
  cancelAlert,
  updateAlertPosition,
  type LockedAlertContext,
} from '../safety/alertTransitions';
import type { CheckInRow } from './checkInQueries';
import { findTrackedRide } from './trackedRideQueries';

/** Returns the id of an alert that the dispatcher sends at `dueAt`. */
export async function scheduleOverdueAlert(
  db: Knex,
  { userId, utcOffsetMinutes, dueAt }: CheckInRow,
): Promise<string> {
  const id = randomUUID();
  const ride = await findTrackedRide(db, userId);
  await insertAlert(db, {
    id,
    userId,
    kind: 'overdue',
    test: false,
    state: 'counting',
    ...createPositionColumns(ride?.trail.at(-1) ?? null),
    utcOffsetMinutes,
    // The text derives the arrival time from it, and a second of clock skew must not read 17:59.
    createdAt: roundToNearestMinutes(dueAt),
    dueAt,
  });
  return id;
}

/** An alert that was not yet due leaves no record. After one that was, contacts get the all-clear. */
export async function withdrawOverdueAlert(
  context: LockedAlertContext,
  { alertId }: CheckInRow,
): Promise<void> {
  if (!alertId) return;
  const alert = await lockAlert(context.db, alertId);
  if (alert.state === 'counting') await deleteAlert(context.db, alertId);
  else await cancelAlert(context, alertId);
}

/** Once contacts have a fresh position, the alert does not go on tracking the rider. */
export async function updateOverduePosition(
  context: LockedAlertContext,
  alertId: string,
  position: AlertPosition,
): Promise<void> {
  const alert = await lockAlert(context.db, alertId);
  const isFresh = isFreshPosition(getAlertPosition(alert), alert.createdAt.getTime());
  if (alert.state === 'counting' || !isFresh) {
    await updateAlertPosition(context, alert, createPositionColumns(position));
  }
}
