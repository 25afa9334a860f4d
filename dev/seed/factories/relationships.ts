import type { Privacy } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { getUser, updateUser } from '@kelok/server/features/account/userQueries';

import type { Rider } from './users';

export async function createFollow(
  { db, clock }: ServerContext,
  follower: Rider,
  followee: Rider,
): Promise<void> {
  await db('follows')
    .insert({ followerId: follower.id, followeeId: followee.id, createdAt: clock.now() })
    .onConflict()
    .ignore();
}

export async function createFollowRequest(
  { db, clock }: ServerContext,
  follower: Rider,
  followee: Rider,
): Promise<void> {
  await db('follow_requests').insert({
    followerId: follower.id,
    followeeId: followee.id,
    createdAt: clock.now(),
  });
}

/** Inserts the block alone; unlike the endpoint, it leaves follows in place. */
export async function createBlock(
  { db, clock }: ServerContext,
  blocker: Rider,
  blocked: Rider,
): Promise<void> {
  await db('blocks').insert({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: clock.now(),
  });
}

export async function setPrivacy(
  { db }: ServerContext,
  rider: Rider,
  changes: Partial<Privacy>,
): Promise<void> {
  const { privacy } = await getUser(db, rider.id);
  await updateUser(db, rider.id, { privacy: { ...privacy, ...changes } });
}
