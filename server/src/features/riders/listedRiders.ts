import type { ListedRider, Page } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { serializeRiderSummary, type RiderSummaryRow } from './riderSummaries';

export type ListedRiderRow = Omit<ListedRider, 'avatarUrl'> & RiderSummaryRow;

/** Selects a `ListedRiderRow` from `users`. The caller adds the visibility condition. */
export function selectListedRiders(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('users').select(
    'users.id',
    'users.username',
    'users.avatar',
    'users.locationText',
    db.raw(`users.privacy -> 'approveFollowers' as "approveFollowers"`),
    db.raw(
      `coalesce(
        (select 'following' from follows own
          where own."followerId" = :viewerId and own."followeeId" = users.id),
        (select 'requested' from follow_requests own
          where own."followerId" = :viewerId and own."followeeId" = users.id),
        'none') as "followState"`,
      { viewerId },
    ),
  );
}

export function serializeListedRider(context: ServerContext, row: ListedRiderRow): ListedRider {
  const { locationText, followState, approveFollowers } = row;
  return { ...serializeRiderSummary(context, row), locationText, followState, approveFollowers };
}

export function serializeRiderPage(
  context: ServerContext,
  { items, nextCursor }: Page<ListedRiderRow>,
): Page<ListedRider> {
  return { items: items.map((row) => serializeListedRider(context, row)), nextCursor };
}
