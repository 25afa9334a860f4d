import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import { isActiveRider } from '../visibility/visibilityConditions';
import { findMembership, type GroupMemberKey } from './groupAccess';
import { buildOtherAdminsQuery } from './groupQueries';
import { eraseGroup } from './groupService';
import { runWithGroupLock } from './runWithGroupLock';
import { transitionMembership } from './transitionMembership';

/** Ordered, so that two transactions take the locks of shared groups in the same order. */
function listGroupIds(db: Knex, filter: { userId: string; role?: 'admin' }): Promise<string[]> {
  return db('group_members').where(filter).orderBy('groupId').pluck<string[]>('groupId');
}

/**
 * Promotes the longest-standing member unless the group has an admin other than `rider`. Returns false
 * when it has no other member.
 */
async function ensureOtherAdmin(
  context: ServerContext,
  transaction: Knex,
  rider: GroupMemberKey,
): Promise<boolean> {
  if (await hasRows(buildOtherAdminsQuery(transaction, rider))) return true;

  const successor = await transaction('group_members')
    .where({ groupId: rider.groupId, state: 'active' })
    .whereNot({ userId: rider.userId })
    .where(isActiveRider('group_members.userId'))
    .orderBy(['stateChangedAt', 'userId'])
    .first<GroupMemberKey | undefined>('groupId', 'userId');
  if (!successor) return false;
  return transitionMembership(context, transaction, successor, { state: 'active', role: 'admin' });
}

/** For a ban. The rider keeps their memberships, because a moderator can undo it. */
export async function appointSuccessors(
  context: ServerContext,
  db: Knex,
  userId: string,
): Promise<void> {
  for (const groupId of await listGroupIds(db, { userId, role: 'admin' })) {
    await runWithGroupLock(db, groupId, (transaction) =>
      ensureOtherAdmin(context, transaction, { groupId, userId }),
    );
  }
}

/**
 * For the deletion of an account; `db` can be its transaction. A group whose last admin the rider is
 * passes to its longest-standing member, and one with no other member is deleted.
 */
export async function leaveAllGroups(
  context: ServerContext,
  db: Knex,
  userId: string,
): Promise<void> {
  for (const groupId of await listGroupIds(db, { userId })) {
    const rider = { groupId, userId };
    await runWithGroupLock(db, groupId, async (transaction) => {
      const isAdmin = (await findMembership(transaction, rider))?.role === 'admin';
      const canLeave = !isAdmin || (await ensureOtherAdmin(context, transaction, rider));
      if (canLeave) await transitionMembership(context, transaction, rider, null);
      else await eraseGroup(context, transaction, groupId);
    });
  }
  await db('groups').where({ editorId: userId }).update({ editorId: null });
  // The rider's uploads are deleted with the account, also those that are a group's cover.
  await db('groups')
    .whereRaw(`(cover ->> 'id')::uuid in ?`, [db('media').where({ userId }).select('id')])
    .update({ cover: null });
}
