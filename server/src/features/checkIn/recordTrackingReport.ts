import { extendTrail, type TrackingReport } from '@kelok/core';
import { subMinutes } from 'date-fns';

import type { ServerContext } from '../../context';
import { runWithUserLock } from '../account/userQueries';
import { protectPosition } from '../rides/liveZones';
import { resolveReportedPosition } from '../safety/alertService';
import { findArmedCheckIn } from './checkInQueries';
import { updateOverduePosition } from './overdueAlerts';
import { findTrackedRide, upsertTrackedRide } from './trackedRideQueries';
import { findLiveLink, updateLink, type TrackingLinkRow } from './trackingLinkQueries';

/** Movement this soon after an arrival is parking. */
const PARKING_DURATION_MINUTES = 5;

function hasLeftAgain({ arrivedAt }: TrackingLinkRow, report: TrackingReport, now: Date): boolean {
  if (!arrivedAt || report.rideState !== 'riding') return false;
  return arrivedAt < subMinutes(now, PARKING_DURATION_MINUTES);
}

async function isFirstAfterArrival({ db, clock }: ServerContext, userId: string): Promise<boolean> {
  const link = await findLiveLink(db, userId, clock.now());
  if (!link?.arrivedAt) return false;
  const ride = await findTrackedRide(db, userId);
  return !ride || ride.reportedAt <= link.arrivedAt;
}

export async function recordTrackingReport(
  context: ServerContext,
  userId: string,
  report: TrackingReport,
): Promise<void> {
  if (report.sensitivePosition) await protectPosition(context, userId, report.sensitivePosition);
  // Drift indoors can look like a new departure, after which the page shows positions again.
  if (report.position && (await isFirstAfterArrival(context, userId))) {
    await protectPosition(context, userId, report.position);
  }
  await runWithUserLock(context.db, userId, async (db) => {
    const now = context.clock.now();
    const checkIn = await findArmedCheckIn(db, userId);
    const link = await findLiveLink(db, userId, now);
    if (!checkIn && !link) return;

    const { rideState, batteryPercent, country } = report;
    const position = resolveReportedPosition(report.position, now);
    const trail = extendTrail((await findTrackedRide(db, userId))?.trail ?? [], position);
    await upsertTrackedRide(db, { userId, rideState, batteryPercent, trail, reportedAt: now });
    if (checkIn?.alertId && position) {
      await updateOverduePosition({ ...context, db }, checkIn.alertId, position);
    }
    if (link) {
      const arrivedAt = hasLeftAgain(link, report, now) ? null : link.arrivedAt;
      await updateLink(db, link.id, { country, arrivedAt });
    }
  });
}
