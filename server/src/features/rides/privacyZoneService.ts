import { randomInt, randomUUID } from 'node:crypto';

import {
  createBoundsAround,
  createSharedView,
  createZoneCenter,
  decodeRideTrack,
  intersectsZone,
  isProtected,
  listSensitivePositions,
  MAX_HIDDEN_RADIUS_M,
  MAX_NAMED_ZONE_COUNT,
  type LatLng,
  type NewPrivacyZone,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { runWithAdvisoryLock } from '../../db/runWithAdvisoryLock';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import type { Viewer } from '../auth/sessionQueries';
import {
  clearZoneName,
  deleteZone,
  insertPrivacyZone,
  listZoneCenters,
} from './privacyZoneQueries';
import { iterateOwnRides, updateSharedView } from './rideQueries';

const ZONE_CHANGE_LIMIT: RateLimit = { name: 'privacy-zone-change', maxCount: 60, windowS: 3600 };
const RANDOM_RANGE = 2 ** 32;

function getSecureRandom(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}

/** Without the lock, concurrent uploads would each create a zone, or miss the other's. */
export function runWithZoneLock(
  db: Knex,
  userId: string,
  callback: (transaction: Knex.Transaction) => Promise<void>,
): Promise<void> {
  return runWithAdvisoryLock(db, `privacy-zones:${userId}`, callback);
}

/** Trims again, with `centers`, every stored ride that the zone at `changedCenter` touches. */
async function trimPastRides(
  transaction: Knex.Transaction,
  userId: string,
  changedCenter: LatLng,
  centers: readonly LatLng[],
): Promise<void> {
  const bounds = createBoundsAround(changedCenter, MAX_HIDDEN_RADIUS_M);
  for await (const ride of iterateOwnRides(transaction, userId, bounds)) {
    if (intersectsZone(decodeRideTrack(ride), changedCenter)) {
      await updateSharedView(transaction, ride.id, createSharedView(ride, centers));
    }
  }
}

/** Creates the zones that `positions` need, and returns all the rider's centres. Needs the lock. */
export async function ensureAutomaticZones(
  transaction: Knex.Transaction,
  userId: string,
  positions: readonly LatLng[],
  createdAt: Date,
): Promise<LatLng[]> {
  const centers: LatLng[] = await listZoneCenters(transaction, userId);
  for (const { lat, lng } of positions) {
    if (isProtected({ lat, lng }, centers)) continue;
    const center = createZoneCenter({ lat, lng }, getSecureRandom);
    const zone = { id: randomUUID(), userId, name: null, lat, lng, createdAt };
    await insertPrivacyZone(transaction, zone, center);
    centers.push(center);
    await trimPastRides(transaction, userId, center, centers);
  }
  return centers;
}

export async function createPrivacyZone(
  { db, clock, rateLimiter }: ServerContext,
  { id: userId }: Viewer,
  zone: NewPrivacyZone,
): Promise<void> {
  await rateLimiter.consume(ZONE_CHANGE_LIMIT, userId);
  await runWithZoneLock(db, userId, async (transaction) => {
    const centers = await listZoneCenters(transaction, userId);
    if (centers.some(({ id }) => id === zone.id)) return;
    if (centers.filter(({ name }) => name !== null).length >= MAX_NAMED_ZONE_COUNT) {
      throw new ApiError(
        'privacy_zone_limit',
        `the account has ${MAX_NAMED_ZONE_COUNT} named zones, which is the maximum`,
        { maximum: MAX_NAMED_ZONE_COUNT },
      );
    }
    // A second circle around one place would narrow down where that place is.
    const center =
      centers.find((candidate) => isProtected(zone, [candidate])) ??
      createZoneCenter(zone, getSecureRandom);
    await insertPrivacyZone(transaction, { ...zone, userId, createdAt: clock.now() }, center);
    await trimPastRides(transaction, userId, center, [...centers, center]);
  });
}

async function isOnlyProtection(
  db: Knex,
  userId: string,
  center: LatLng,
  otherCenters: readonly LatLng[],
): Promise<boolean> {
  const bounds = createBoundsAround(center, MAX_HIDDEN_RADIUS_M);
  for await (const ride of iterateOwnRides(db, userId, bounds)) {
    const positions = listSensitivePositions(decodeRideTrack(ride));
    if (positions.some((position) => !isProtected(position, otherCenters))) return true;
  }
  return false;
}

/** A zone that alone hides the end of a ride stays, with the same centre, as an automatic one. */
export async function deletePrivacyZone(
  { db, rateLimiter }: ServerContext,
  { id: userId }: Viewer,
  zoneId: string,
): Promise<void> {
  await rateLimiter.consume(ZONE_CHANGE_LIMIT, userId);
  await runWithZoneLock(db, userId, async (transaction) => {
    const centers = await listZoneCenters(transaction, userId);
    const center = centers.find(({ id, name }) => id === zoneId && name !== null);
    if (!center) return;

    const otherCenters = centers.filter((candidate) => candidate !== center);
    if (await isOnlyProtection(transaction, userId, center, otherCenters)) {
      return clearZoneName(transaction, zoneId);
    }
    await deleteZone(transaction, zoneId);
    await trimPastRides(transaction, userId, center, otherCenters);
  });
}
