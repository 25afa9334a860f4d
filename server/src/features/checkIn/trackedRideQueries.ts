import type { AlertPosition, TrackingReport } from '@kelok/core';
import { subHours } from 'date-fns';
import type { Knex } from 'knex';

/** How long a check-in that is never answered keeps the positions after its alert. */
const OVERDUE_RETENTION_HOURS = 24;

/** All that a rider's phone has reported. The check-in and the tracking link share it. */
export interface TrackedRideRow extends Pick<TrackingReport, 'rideState' | 'batteryPercent'> {
  userId: string;
  /** Oldest first. */
  trail: readonly AlertPosition[];
  reportedAt: Date;
}

export async function findTrackedRide(
  db: Knex,
  userId: string,
): Promise<TrackedRideRow | undefined> {
  return db<TrackedRideRow>('tracked_rides').where({ userId }).first();
}

export async function upsertTrackedRide(db: Knex, ride: TrackedRideRow): Promise<void> {
  await db('tracked_rides')
    .insert({ ...ride, trail: JSON.stringify(ride.trail) })
    .onConflict('userId')
    .merge();
}

/** Erases the positions of riders who have neither a live link nor an armed check-in. */
export async function deleteUnwatchedRides(
  db: Knex,
  now: Date,
  filter: { userId?: string } = {},
): Promise<void> {
  const sameRider = { userId: db.ref('tracked_rides.userId') };
  await db('tracked_rides')
    .where(filter)
    .whereNotExists(db('tracking_links').where(sameRider).where('expiresAt', '>', now))
    .whereNotExists(
      db('check_ins')
        .where({ ...sameRider, state: 'armed' })
        .where('dueAt', '>', subHours(now, OVERDUE_RETENTION_HOURS)),
    )
    .delete();
}
