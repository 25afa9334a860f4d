import type { Knex } from 'knex';

import type { Condition } from './visibilityConditions';

/** An invited, requesting or removed rider is not a member. `userId` can be a `db.ref`. */
export function isActiveMember(userId: string | Knex.Raw, groupColumn: string): Condition {
  return (query) =>
    query.whereRaw(
      `exists (select from group_members membership
        where membership."userId" = ? and membership."groupId" = ?? and membership.state = 'active')`,
      [userId, groupColumn],
    );
}

/** The viewer may read the group's content: it is public, or they are an active member. */
export function isReadableGroup(viewerId: string | Knex.Raw, groupColumn: string): Condition {
  // A scalar subquery, because the planner can answer an `exists` by hashing every public group.
  return (query) =>
    query
      .where(isActiveMember(viewerId, groupColumn))
      .orWhereRaw(`(select parent.visibility from groups parent where parent.id = ??) = 'public'`, [
        groupColumn,
      ]);
}
