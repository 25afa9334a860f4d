import type { FollowState } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { getUser } from '../account/userQueries';
import { notifyRiders, withdrawNotifications } from '../notifications/notificationService';
import { assertRiderVisible } from '../visibility/riderVisibility';

const FOLLOW_LIMIT: RateLimit = { name: 'follow', maxCount: 200, windowS: 3600 };

interface Follow {
  followerId: string;
  followeeId: string;
}

/** Runs changes between two riders one at a time, so that no follow outlives a concurrent block. */
export function changeRelationship<Result>(
  db: Knex,
  userIds: [string, string],
  applyChange: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  if (userIds[0] === userIds[1]) {
    throw new ApiError('invalid_request', 'userId is the id of the caller', { fields: ['userId'] });
  }
  return db.transaction(async (transaction) => {
    await transaction('users').whereIn('id', userIds).orderBy('id').forNoKeyUpdate().select('id');
    return applyChange(transaction);
  });
}

const NOTIFICATION_TYPES = { follows: 'follow', follow_requests: 'follow_request' } as const;
type FollowTable = keyof typeof NOTIFICATION_TYPES;

/** Also withdraws the row's notification. Returns false when there was no row. */
async function deleteFollowRow(
  context: ServerContext,
  transaction: Knex.Transaction,
  table: FollowTable,
  follow: Follow,
): Promise<boolean> {
  if ((await transaction(table).where(follow).delete()) === 0) return false;
  await withdrawNotifications(context, transaction, {
    type: NOTIFICATION_TYPES[table],
    refId: follow.followerId,
    userId: follow.followeeId,
  });
  return true;
}

export async function followRider(context: ServerContext, follow: Follow): Promise<FollowState> {
  const { followerId, followeeId } = follow;
  await context.rateLimiter.consume(FOLLOW_LIMIT, followerId);
  return changeRelationship(context.db, [followerId, followeeId], async (transaction) => {
    await assertRiderVisible(transaction, followerId, followeeId);
    if (await hasRows(transaction('follows').where(follow))) return 'following';

    const { approveFollowers } = (await getUser(transaction, followeeId)).privacy;
    // A request can remain from the time when the followee approved followers.
    if (!approveFollowers) await deleteFollowRow(context, transaction, 'follow_requests', follow);
    const table = approveFollowers ? 'follow_requests' : 'follows';
    await transaction(table)
      .insert({ ...follow, createdAt: context.clock.now() })
      .onConflict()
      .ignore();
    await notifyRiders(context, transaction, {
      type: NOTIFICATION_TYPES[table],
      actorId: followerId,
      refId: followerId,
      recipientIds: [followeeId],
    });
    return approveFollowers ? 'requested' : 'following';
  });
}

export function approveFollower(context: ServerContext, follow: Follow): Promise<void> {
  const { followerId, followeeId } = follow;
  return changeRelationship(context.db, [followerId, followeeId], async (transaction) => {
    if (!(await deleteFollowRow(context, transaction, 'follow_requests', follow))) return;
    await transaction('follows').insert({ ...follow, createdAt: context.clock.now() });
    await notifyRiders(context, transaction, {
      type: 'follow_accepted',
      actorId: followeeId,
      refId: followeeId,
      recipientIds: [followerId],
    });
  });
}

export async function deleteFollowAndRequest(
  context: ServerContext,
  transaction: Knex.Transaction,
  follow: Follow,
): Promise<void> {
  await deleteFollowRow(context, transaction, 'follow_requests', follow);
  await deleteFollowRow(context, transaction, 'follows', follow);
}

export function endFollow(context: ServerContext, follow: Follow): Promise<void> {
  return changeRelationship(context.db, [follow.followerId, follow.followeeId], (transaction) =>
    deleteFollowAndRequest(context, transaction, follow),
  );
}
