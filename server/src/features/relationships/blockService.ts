import type { ServerContext } from '../../context';
import { changeRelationship, deleteFollowAndRequest } from './followService';

interface Block {
  blockerId: string;
  blockedId: string;
}

/** Succeeds whether or not the rider exists or is visible, so that a block can be returned. */
export function blockRider(context: ServerContext, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;
  return changeRelationship(context.db, [blockerId, blockedId], async (transaction) => {
    if (!(await transaction('users').where({ id: blockedId }).first('id'))) return;
    await transaction('blocks')
      .insert({ ...block, createdAt: context.clock.now() })
      .onConflict()
      .ignore();
    await deleteFollowAndRequest(context, transaction, {
      followerId: blockerId,
      followeeId: blockedId,
    });
    await deleteFollowAndRequest(context, transaction, {
      followerId: blockedId,
      followeeId: blockerId,
    });
  });
}

export async function unblockRider({ db }: ServerContext, block: Block): Promise<void> {
  await db('blocks').where(block).delete();
}
