import type { ListedRider, Page } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { mapPage } from '../../db/pagination';
import { serializeRiderSummary, type RiderSummaryRow } from './riderSummaries';

export type ListedRiderRow = Omit<ListedRider, 'avatarUrl'> & RiderSummaryRow;

/** A select-list item that gives a `FollowState` named `alias`. */
export function selectFollowState(
  db: Knex,
  follow: { followerId: string; followeeId: string | Knex.Raw },
  alias: string,
): Knex.Raw {
  return db.raw(
    `case when exists ? then 'following' when exists ? then 'requested' else 'none' end as ??`,
    [db('follows').where(follow), db('follow_requests').where(follow), alias],
  );
}

/** Selects a `ListedRiderRow` from `users`. The caller adds the visibility condition. */
export function selectListedRiders(db: Knex, viewerId: string): Knex.QueryBuilder {
  return db('users').select(
    'users.id',
    'users.username',
    'users.avatar',
    'users.locationText',
    db.raw(`users.privacy -> 'approveFollowers' as "approveFollowers"`),
    selectFollowState(db, { followerId: viewerId, followeeId: db.ref('users.id') }, 'followState'),
  );
}

export function serializeListedRider(context: ServerContext, row: ListedRiderRow): ListedRider {
  const { locationText, followState, approveFollowers } = row;
  return { ...serializeRiderSummary(context, row), locationText, followState, approveFollowers };
}

export function serializeRiderPage(
  context: ServerContext,
  page: Page<ListedRiderRow>,
): Page<ListedRider> {
  return mapPage(page, (row) => serializeListedRider(context, row));
}
