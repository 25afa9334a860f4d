import { extendTrail, type TrackingReport } from '@kelok/core';
import { subMinutes } from 'date-fns';

import type { ServerContext } from '../../context';
import { runWithUserLock } from '../account/userQueries';
import { protectPosition } from '../rides/liveZones';
import { resolveReportedPosition } from '../safety/alertService';
import { findArmedCheckIn } from './checkInQueries';
import { updateOverduePosition } from './overdueAlerts';
import { protectArrivalPosition } from './protectArrivalPosition';
import { findTrackedRide, upsertTrackedRide } from './trackedRideQueries';
import { findLiveLink, updateLink } from './trackingLinkQueries';

/** Movement this soon after an arrival is parking. */
const PARKING_DURATION_MINUTES = 5;

/** Also true for a phone that drifts indoors, which looks like riding. */
async function hasLeftAgain(
  { db, clock }: ServerContext,
  userId: string,
  { rideState }: TrackingReport,
): Promise<boolean> {
  if (rideState !== 'riding') return false;
  const now = clock.now();
  const arrivedAt = (await findLiveLink(db, userId, now))?.arrivedAt;
  return !!arrivedAt && arrivedAt < subMinutes(now, PARKING_DURATION_MINUTES);
}

export async function recordTrackingReport(
  context: ServerContext,
  userId: string,
  report: TrackingReport,
): Promise<void> {
  if (report.sensitivePosition) await protectPosition(context, userId, report.sensitivePosition);
  const isDeparture = await hasLeftAgain(context, userId, report);
  if (isDeparture) await protectArrivalPosition(context, userId);
  await runWithUserLock(context.db, userId, async (db) => {
    const now = context.clock.now();
    const checkIn = await findArmedCheckIn(db, userId);
    const link = await findLiveLink(db, userId, now);
    if (!checkIn && !link) return;

    const { rideState, batteryPercent, country } = report;
    const position = resolveReportedPosition(report.position, now);
    const arrivedAt = link && !isDeparture ? link.arrivedAt : null;
    const wholeTrail = extendTrail((await findTrackedRide(db, userId))?.trail ?? [], position);
    // A later departure must not reveal where the rider went after "I've arrived".
    const trail = arrivedAt ? wholeTrail.slice(-1) : wholeTrail;
    await upsertTrackedRide(db, { userId, rideState, batteryPercent, trail, reportedAt: now });
    if (checkIn?.alertId && position) {
      await updateOverduePosition({ ...context, db }, checkIn.alertId, position);
    }
    if (link) await updateLink(db, link.id, { country, arrivedAt });
  });
}
