import type { Knex } from 'knex';

import { hasRows } from '../../db/hasRows';
import { createNotFoundError } from '../../http/ApiError';
import { isVisibleRider } from './visibilityConditions';

export function canSeeRider(db: Knex, viewerId: string, riderId: string): Promise<boolean> {
  return hasRows(
    db('users').where('users.id', riderId).where(isVisibleRider(viewerId, 'users.id')),
  );
}

export async function assertRiderVisible(
  db: Knex,
  viewerId: string,
  riderId: string,
): Promise<void> {
  if (!(await canSeeRider(db, viewerId, riderId))) throw createNotFoundError('rider', riderId);
}
