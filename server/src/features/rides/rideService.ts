import {
  createFullView,
  createSharedView,
  decodeRideTrack,
  listSensitivePositions,
  type Page,
  type PageQuery,
  type Ride,
  type RideFields,
  type RideSummary,
  type RideUpload,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import { mapPage } from '../../db/pagination';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertNotSuspended, getSuspensionEnd } from '../account/accountStatus';
import type { Viewer } from '../auth/sessionQueries';
import { findGroupRideId } from '../events/findGroupRideId';
import { assignDefaultMotorcycle } from '../garage/rideMotorcycles';
import { awardAchievements } from '../profiles/achievementService';
import { serializeRiderSummary } from '../riders/riderSummaries';
import { ensureAutomaticZones, runWithZoneLock } from './privacyZoneService';
import { serializeRideTimes } from './rideColumns';
import { insertRide, updateOwnRide } from './rideQueries';
import { fetchRiderRidePage, findSharedView, findVisibleRide } from './visibleRides';

const UPLOAD_LIMIT: RateLimit = { name: 'ride-upload', maxCount: 300, windowS: 3600 };

export async function getRide(
  context: ServerContext,
  viewer: Viewer,
  rideId: string,
): Promise<Ride> {
  const ride = await findVisibleRide(context.db, viewer.id, rideId);
  if (!ride) throw createNotFoundError('ride', rideId);
  return {
    ...serializeRideTimes(ride),
    rider: serializeRiderSummary(context, ride.rider),
    sharedView: ride.userId === viewer.id ? await findSharedView(context.db, rideId) : null,
  };
}

export async function createRide(
  context: ServerContext,
  viewer: Viewer,
  upload: RideUpload,
): Promise<Ride> {
  await context.rateLimiter.consume(UPLOAD_LIMIT, viewer.id);
  const now = context.clock.now();
  // A suspended rider cannot publish, but a refusal would leave the ride stranded on the phone.
  const visibility = getSuspensionEnd(viewer, now) === null ? upload.visibility : 'private';
  const groupRideId = await findGroupRideId(context.db, viewer.id, upload.groupRideId);
  const ride = { ...createFullView(upload), userId: viewer.id, visibility, groupRideId };

  await runWithZoneLock(context.db, viewer.id, async (transaction) => {
    const positions = listSensitivePositions(decodeRideTrack(upload));
    const zoneCenters = await ensureAutomaticZones(transaction, viewer.id, positions, now);
    const isNew = await insertRide(transaction, ride, createSharedView(upload, zoneCenters));
    if (!isNew) return;
    await assignDefaultMotorcycle(transaction, ride);
    await awardAchievements(context, transaction, viewer.id);
  });
  return getRide(context, viewer, ride.id);
}

export async function listRiderRides(
  { db }: ServerContext,
  viewer: Viewer,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<RideSummary>> {
  const page = await fetchRiderRidePage(db, viewer.id, userId, pageQuery);
  return mapPage(page, serializeRideTimes);
}

export async function updateRide(
  context: ServerContext,
  viewer: Viewer,
  rideId: string,
  changes: Partial<RideFields>,
): Promise<Ride> {
  const ride = { ...(await getRide(context, viewer, rideId)), ...changes };
  if (ride.userId !== viewer.id) {
    throw new ApiError('forbidden', `ride ${rideId} belongs to another account`);
  }
  if (ride.visibility !== 'private') assertNotSuspended(viewer, context.clock.now());
  await updateOwnRide(context.db, { id: rideId, userId: viewer.id }, changes);
  return ride;
}
