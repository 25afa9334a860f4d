import type { CheckIn } from '@kelok/core';
import type { Knex } from 'knex';

import { createNotFoundError } from '../../http/ApiError';

export interface CheckInRow extends Pick<CheckIn, 'id' | 'state' | 'revision'> {
  userId: string;
  arriveBy: Date;
  utcOffsetMinutes: number;
  /** When the contacts are texted, by the server's clock. */
  dueAt: Date;
  /** The `overdue` alert, which counts down for as long as the rider is on time. */
  alertId: string | null;
}

export async function getCheckIn(db: Knex, checkInId: string): Promise<CheckInRow> {
  const checkIn = await db<CheckInRow>('check_ins').where({ id: checkInId }).first();
  if (!checkIn) throw createNotFoundError('check-in', checkInId);
  return checkIn;
}

export async function findArmedCheckIn(db: Knex, userId: string): Promise<CheckInRow | undefined> {
  return db<CheckInRow>('check_ins').where({ userId, state: 'armed' }).first();
}

export async function updateCheckIn(
  db: Knex,
  checkInId: string,
  changes: Partial<CheckInRow>,
): Promise<void> {
  await db('check_ins').where({ id: checkInId }).update(changes);
}
