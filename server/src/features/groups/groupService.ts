import type { NewGroup } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { insertOnce } from '../../db/insertOnce';
import { claimPhoto } from '../media/claimPhotos';
import { generateInviteCode } from './generateInviteCode';
import { startMembership } from './membershipChanges';

/** Stores the group with its chat, and makes its founder the first admin. */
export async function insertGroup(
  context: ServerContext,
  ownerId: string,
  { coverId, ...fields }: NewGroup,
): Promise<void> {
  const group = {
    ...fields,
    ownerId,
    cover: await claimPhoto(context, ownerId, coverId),
    inviteCode: await generateInviteCode(context.db),
    createdAt: context.clock.now(),
  };
  await context.db.transaction(async (transaction: Knex) => {
    if (!(await insertOnce(transaction, 'groups', group, 'ownerId'))) return;
    await transaction('threads').insert({ kind: 'group', groupId: group.id });
    await startMembership(context, transaction, { groupId: group.id, userId: ownerId }, 'admin');
  });
}
