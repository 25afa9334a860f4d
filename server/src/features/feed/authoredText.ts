import { renameMentions, type AuthoredText } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import {
  selectRiderSummary,
  serializeRiderSummary,
  type RiderSummaryRow,
} from '../riders/riderSummaries';
import { isVisibleRider } from '../visibility/visibilityConditions';

export interface AuthoredTextRow extends Omit<AuthoredText, 'author' | 'mentions' | 'createdAt'> {
  author: RiderSummaryRow;
  mentions: { id: string; username: string; writtenUsername: string }[];
  createdAt: Date;
}

/** The select list that gives an `AuthoredTextRow`. */
export function selectAuthoredText(
  db: Knex,
  viewerId: string,
  tableName: 'posts' | 'comments',
): (string | Knex.Raw)[] {
  // A viewer with a block keeps the username as written, and so cannot follow a rename.
  const mentions = db('mentions as mention')
    .join('users', 'users.id', 'mention.mentionedUserId')
    .where('mention.sourceId', db.ref(`${tableName}.id`))
    .where(isVisibleRider(viewerId, 'users.id'))
    .select('users.id', 'users.username', 'mention.writtenUsername');
  return [
    ...['id', 'text', 'hidden', 'isEdited', 'createdAt'].map((name) => `${tableName}.${name}`),
    selectRiderSummary(db, `${tableName}.authorId`, 'author'),
    db.raw(`(select coalesce(json_agg(item), '[]') from ? item) as mentions`, [mentions]),
    db.raw(
      `:tableName:.hidden and (select count(*) > 0 from report_cases
        where "targetId" = :tableName:.id and state = 'actioned') as "isRemoved"`,
      { tableName },
    ),
  ];
}

export function serializeAuthoredText(context: ServerContext, row: AuthoredTextRow): AuthoredText {
  const newUsernames = new Map(
    row.mentions.map(({ writtenUsername, username }) => [writtenUsername, username]),
  );
  return {
    id: row.id,
    author: serializeRiderSummary(context, row.author),
    text: renameMentions(row.text, newUsernames),
    mentions: row.mentions.map(({ id, username }) => ({ id, username })),
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    isEdited: row.isEdited,
    createdAt: row.createdAt.toISOString(),
  };
}
