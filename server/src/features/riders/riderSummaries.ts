import type { RiderSummary, StoredPhoto } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { signPhotoUrl } from '../media/photoUrls';

export interface RiderSummaryRow {
  id: string;
  username: string;
  avatar: StoredPhoto | null;
}

/**
 * A select-list item that gives a `RiderSummaryRow` named `alias`, with no join and no further
 * query: `query.select(selectRiderSummary(db, 'posts.authorId', 'author'))`.
 */
export function selectRiderSummary(db: Knex, riderColumn: string, alias: string): Knex.Raw {
  return db.raw(
    `(select json_build_object('id', summary.id, 'username', summary.username, 'avatar', summary.avatar)
      from users summary where summary.id = ??) as ??`,
    [riderColumn, alias],
  );
}

export function serializeRiderSummary(
  context: Pick<ServerContext, 'config' | 'clock'>,
  { id, username, avatar }: RiderSummaryRow,
): RiderSummary {
  return { id, username, avatarUrl: signPhotoUrl(context, avatar) };
}
