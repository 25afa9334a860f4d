import {
  checkInSchema,
  MAX_CHECK_IN_DURATION_MS,
  OVERDUE_DELAY_MS,
  type CheckIn,
  type CheckInRequest,
} from '@kelok/core';
import { z } from 'zod';

import { getUtcOffsetMinutes } from '@/lib/calendarDates';

/** What the rider asked for, beside what the server has confirmed. */
export const localCheckInSchema = checkInSchema
  .pick({ id: true, state: true, revision: true })
  .extend({
    arriveByMs: z.number(),
    confirmed: checkInSchema.nullable(),
    hasRequestFailed: z.boolean(),
  });
export type LocalCheckIn = z.infer<typeof localCheckInSchema>;

export type CheckInStatus =
  'arming' | 'notArmed' | 'armed' | 'due' | 'overdue' | 'confirming' | 'unconfirmed' | 'resolved';

export function isConfirmed({ confirmed, revision }: LocalCheckIn): boolean {
  return confirmed?.revision === revision;
}

export function getCheckInStatus(checkIn: LocalCheckIn, nowMs: number): CheckInStatus {
  const { state, arriveByMs, confirmed, hasRequestFailed } = checkIn;
  if (state === 'armed' && !confirmed) return hasRequestFailed ? 'notArmed' : 'arming';
  if (!isConfirmed(checkIn)) return hasRequestFailed ? 'unconfirmed' : 'confirming';
  if (state !== 'armed') return 'resolved';
  if (confirmed?.alert || nowMs >= arriveByMs + OVERDUE_DELAY_MS) return 'overdue';
  return nowMs >= arriveByMs ? 'due' : 'armed';
}

/** True while the server may yet text the contacts, or owes them an all-clear. */
export function isUnfinishedCheckIn(checkIn: LocalCheckIn | null): boolean {
  return !!checkIn && (checkIn.state === 'armed' || !isConfirmed(checkIn));
}

/** Returns null for a check-in that has ended with nothing more to tell the rider. */
export function convertToLocalCheckIn(confirmed: CheckIn | null): LocalCheckIn | null {
  if (!confirmed || (confirmed.state !== 'armed' && !confirmed.alert?.resolvedAt)) return null;
  const { id, state, revision, arriveBy } = confirmed;
  return {
    id,
    state,
    revision,
    arriveByMs: Date.parse(arriveBy),
    confirmed,
    hasRequestFailed: false,
  };
}

export function createCheckInRequest(
  { id, state, revision, arriveByMs }: LocalCheckIn,
  nowMs: number,
): CheckInRequest {
  const remainingMs = Math.min(arriveByMs - nowMs, MAX_CHECK_IN_DURATION_MS);
  return {
    id,
    state,
    revision,
    arriveBy: new Date(arriveByMs).toISOString(),
    remainingMs: Math.max(remainingMs, -MAX_CHECK_IN_DURATION_MS),
    utcOffsetMinutes: getUtcOffsetMinutes(arriveByMs),
  };
}
