import type { Knex } from 'knex';

import { hasRows } from '../../db/hasRows';
import { isActiveMember } from '../visibility/groupVisibility';

/**
 * Returns `eventId` if it is a started ride of one of the rider's groups, and otherwise null:
 * refusing the upload would leave the ride stranded on the phone.
 */
export async function findGroupRideId(
  db: Knex,
  userId: string,
  eventId: string | null | undefined,
): Promise<string | null> {
  if (!eventId) return null;
  const isStartedRide = await hasRows(
    db('events')
      .where({ id: eventId })
      .whereNotNull('startedAt')
      .where(isActiveMember(userId, 'events.groupId')),
  );
  return isStartedRide ? eventId : null;
}
