import {
  MAX_MOTORCYCLE_COUNT,
  type MotorcycleFields,
  type OdometerReading,
  type OwnMotorcycle,
} from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { runWithUserLock } from '../account/userQueries';
import { claimPhoto } from '../media/claimPhotos';
import { getOwnMotorcycle, type OwnMotorcycleKey } from './motorcycleQueries';

const CHANGE_LIMIT: RateLimit = { name: 'garage-change', maxCount: 300, windowS: 3600 };

/** Runs one rider's changes one at a time, so that concurrent ones cannot exceed a count limit. */
export async function changeGarage(
  { db, rateLimiter }: ServerContext,
  userId: string,
  applyChange: (transaction: Knex.Transaction) => Promise<unknown>,
): Promise<void> {
  await rateLimiter.consume(CHANGE_LIMIT, userId);
  await runWithUserLock(db, userId, applyChange);
}

export async function saveMotorcycle(
  context: ServerContext,
  key: OwnMotorcycleKey,
  { photoId, ...fields }: MotorcycleFields & { photoId: string | null },
): Promise<OwnMotorcycle> {
  const { userId } = key;
  await changeGarage(context, userId, async (transaction) => {
    const row = { ...key, ...fields, createdAt: context.clock.now() };
    await insertOnce(transaction, 'motorcycles', row, 'userId');
    const motorcycleIds = await transaction('motorcycles').where({ userId }).pluck('id');
    if (motorcycleIds.length > MAX_MOTORCYCLE_COUNT) {
      const maximum = MAX_MOTORCYCLE_COUNT;
      throw new ApiError('too_many_motorcycles', `a garage has at most ${maximum} motorcycles`, {
        maximum,
      });
    }
    const photo = await claimPhoto({ ...context, db: transaction }, userId, photoId);
    await transaction('motorcycles')
      .where(key)
      .update({ ...fields, photo });
  });
  return getOwnMotorcycle(context, key);
}

export async function setOdometer(
  context: ServerContext,
  key: OwnMotorcycleKey,
  { odometerKm, readAt }: OdometerReading,
): Promise<OwnMotorcycle> {
  await changeGarage(context, key.userId, (transaction) =>
    transaction('motorcycles')
      .where(key)
      .update({ odometerReadingKm: odometerKm, odometerReadAt: readAt }),
  );
  return getOwnMotorcycle(context, key);
}

export function deleteMotorcycle(context: ServerContext, key: OwnMotorcycleKey): Promise<void> {
  return changeGarage(context, key.userId, (transaction) =>
    transaction('motorcycles').where(key).delete(),
  );
}
