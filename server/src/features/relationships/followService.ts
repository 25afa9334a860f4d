import type { FollowState } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import { getUser } from '../account/userQueries';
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

export async function followRider(context: ServerContext, follow: Follow): Promise<FollowState> {
  const { followerId, followeeId } = follow;
  await context.rateLimiter.consume(FOLLOW_LIMIT, followerId);
  return changeRelationship(context.db, [followerId, followeeId], async (transaction) => {
    await assertRiderVisible(transaction, followerId, followeeId);
    if (await transaction('follows').where(follow).first()) return 'following';

    const { approveFollowers } = (await getUser(transaction, followeeId)).privacy;
    await transaction(approveFollowers ? 'follow_requests' : 'follows')
      .insert({ ...follow, createdAt: context.clock.now() })
      .onConflict()
      .ignore();
    return approveFollowers ? 'requested' : 'following';
  });
}

/** Approves one request, or without `followerId` every request to `followeeId`. */
export async function approveFollowRequests(
  context: ServerContext,
  transaction: Knex.Transaction,
  filter: Follow | Pick<Follow, 'followeeId'>,
): Promise<void> {
  const follows = await transaction('follow_requests')
    .where(filter)
    .delete()
    .returning<Follow[]>(['followerId', 'followeeId']);
  for (const follow of follows) {
    await transaction('follows').insert({ ...follow, createdAt: context.clock.now() });
  }
}

export function approveFollower(context: ServerContext, follow: Follow): Promise<void> {
  return changeRelationship(context.db, [follow.followerId, follow.followeeId], (transaction) =>
    approveFollowRequests(context, transaction, follow),
  );
}

export async function deleteFollowAndRequest(
  transaction: Knex.Transaction,
  follow: Follow,
): Promise<void> {
  await transaction('follow_requests').where(follow).delete();
  await transaction('follows').where(follow).delete();
}

export function endFollow({ db }: ServerContext, follow: Follow): Promise<void> {
  return changeRelationship(db, [follow.followerId, follow.followeeId], (transaction) =>
    deleteFollowAndRequest(transaction, follow),
  );
}
