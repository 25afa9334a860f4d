import type { Knex } from 'knex';

import { ApiError } from '../../http/ApiError';
import { isVisibleRider } from './visibilityConditions';

export async function canSeeRider(db: Knex, viewerId: string, riderId: string): Promise<boolean> {
  const rider: unknown = await db('users')
    .where('users.id', riderId)
    .where(isVisibleRider(viewerId, 'users.id'))
    .first('users.id');
  return rider !== undefined;
}

/** A block gives the same error as a missing rider, so that the blocked rider cannot detect it. */
export function createRiderNotFoundError(riderId: string): ApiError {
  return new ApiError('not_found', `rider ${riderId} does not exist or is not visible`);
}

export async function assertRiderVisible(
  db: Knex,
  viewerId: string,
  riderId: string,
): Promise<void> {
  if (!(await canSeeRider(db, viewerId, riderId))) throw createRiderNotFoundError(riderId);
}
