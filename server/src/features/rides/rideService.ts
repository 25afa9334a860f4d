import {
  createTrackPreview,
  decodeRideTrack,
  type Page,
  type PageQuery,
  type Ride,
  type RideFields,
  type RideSummary,
  type RideUpload,
} from '@kelok/core';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { assertNotSuspended, getSuspensionEnd } from '../account/accountStatus';
import type { Viewer } from '../auth/sessionQueries';
import {
  fetchOwnRidePage,
  findOwnRide,
  insertRide,
  updateOwnRide,
  type RideTimes,
} from './rideQueries';

const UPLOAD_LIMIT: RateLimit = { name: 'ride-upload', maxCount: 300, windowS: 3600 };

function serializeTimes({ startedAt, endedAt }: RideTimes): Record<keyof RideTimes, string> {
  return { startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() };
}

export async function getRide(
  { db }: ServerContext,
  viewer: Viewer,
  rideId: string,
): Promise<Ride> {
  const ride = await findOwnRide(db, { id: rideId, userId: viewer.id });
  if (!ride) throw new ApiError('not_found', `ride ${rideId} does not exist or is not visible`);
  return { ...ride, ...serializeTimes(ride) };
}

export async function createRide(
  context: ServerContext,
  viewer: Viewer,
  upload: RideUpload,
): Promise<Ride> {
  await context.rateLimiter.consume(UPLOAD_LIMIT, viewer.id);
  // A suspended rider cannot publish, but a refusal would leave the ride stranded on the phone.
  const isSuspended = getSuspensionEnd(viewer, context.clock.now()) !== null;
  const ride: Ride = {
    ...upload,
    ...createTrackPreview(decodeRideTrack(upload)),
    userId: viewer.id,
    visibility: isSuspended ? 'private' : upload.visibility,
  };
  await context.db.transaction((transaction) => insertRide(transaction, ride));
  return getRide(context, viewer, ride.id);
}

export async function listOwnRides(
  { db }: ServerContext,
  viewer: Viewer,
  pageQuery: PageQuery,
): Promise<Page<RideSummary>> {
  const page = await fetchOwnRidePage(db, viewer.id, pageQuery);
  return { ...page, items: page.items.map((ride) => ({ ...ride, ...serializeTimes(ride) })) };
}

export async function updateRide(
  context: ServerContext,
  viewer: Viewer,
  rideId: string,
  changes: Partial<RideFields>,
): Promise<Ride> {
  const ride = { ...(await getRide(context, viewer, rideId)), ...changes };
  if (ride.visibility !== 'private') assertNotSuspended(viewer, context.clock.now());
  await updateOwnRide(context.db, { id: rideId, userId: viewer.id }, changes);
  return ride;
}
