import type { Profile } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/ApiError';
import { listPublicMotorcycles } from '../garage/motorcycleQueries';
import { buildRelationshipQuery, type Relationship } from '../relationships/relationshipLists';
import {
  selectFollowState,
  selectListedRiders,
  serializeListedRider,
  type ListedRiderRow,
} from '../riders/listedRiders';
import { acceptsMessagesFrom, isVisibleRider } from '../visibility/visibilityConditions';
import { listAwards } from './achievementService';
import { calculateRiderMetrics, type ProfileKey } from './riderStatistics';

type ProfileRow = ListedRiderRow &
  Omit<Profile, 'avatarUrl' | 'metrics' | 'motorcycles' | 'achievements'>;

function buildProfileQuery(db: Knex, { viewerId, userId }: ProfileKey): Knex.QueryBuilder {
  const countRiders = (relationship: Relationship): Knex.QueryBuilder =>
    buildRelationshipQuery(db, relationship, { viewerId, ownerId: userId }).select(
      db.raw('count(*)::int'),
    );
  const messagePermission = db.select(db.raw('1')).where(acceptsMessagesFrom(viewerId, 'users.id'));
  return selectListedRiders(db, viewerId)
    .select(
      'users.bio',
      countRiders('followers').as('followerCount'),
      countRiders('following').as('followingCount'),
      countRiders('requests').as('followRequestCount'),
      selectFollowState(db, { followerId: userId, followeeId: viewerId }, 'followerState'),
      db.raw('exists ? as "canMessage"', [messagePermission]),
    )
    .where('users.id', userId)
    .where(isVisibleRider(viewerId, 'users.id'));
}

export async function getProfile(context: ServerContext, key: ProfileKey): Promise<Profile> {
  const { db } = context;
  // Concurrently, because one query grows with the followers and the other with the rides.
  const [row, metrics] = await Promise.all([
    buildProfileQuery(db, key).first<ProfileRow | undefined>(),
    calculateRiderMetrics(db, key),
  ]);
  if (!row) throw createNotFoundError('rider', key.userId);
  const isOwn = key.viewerId === key.userId;
  return {
    ...serializeListedRider(context, row),
    bio: row.bio,
    followerCount: row.followerCount,
    followingCount: row.followingCount,
    followerState: row.followerState,
    canMessage: !isOwn && row.canMessage,
    metrics,
    motorcycles: await listPublicMotorcycles(context, key.userId),
    achievements: isOwn ? await listAwards(db, key.userId) : [],
    followRequestCount: isOwn ? row.followRequestCount : 0,
  };
}
