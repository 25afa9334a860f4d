import type { ServerContext } from '../../context';
import { hasRows } from '../../db/hasRows';
import type { RateLimit } from '../../http/RateLimiter';
import { changeRelationship, deleteFollowAndRequest } from './followService';

const CHANGE_LIMIT: RateLimit = { name: 'block-change', maxCount: 300, windowS: 3600 };
/** For each pair, because every change makes the other rider's phone reload its screens. */
const UNBLOCK_LIMIT: RateLimit = { name: 'unblock', maxCount: 10, windowS: 3600 };

interface Block {
  blockerId: string;
  blockedId: string;
}

/** Succeeds whether or not the rider exists or is visible, so that a block can be returned. */
export async function blockRider(context: ServerContext, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;
  await context.rateLimiter.consume(CHANGE_LIMIT, blockerId);
  return changeRelationship(context.db, [blockerId, blockedId], async (transaction) => {
    if (!(await hasRows(transaction('users').where({ id: blockedId })))) return;
    const insertedRows = await transaction('blocks')
      .insert({ ...block, createdAt: context.clock.now() })
      .onConflict()
      .ignore()
      .returning('blockedId');
    if (insertedRows.length === 0) return;

    context.realtime.publish(transaction, [blockerId, blockedId], { type: 'visibility_changed' });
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

export async function unblockRider(
  { db, rateLimiter, realtime }: ServerContext,
  block: Block,
): Promise<void> {
  const userIds = [block.blockerId, block.blockedId];
  await rateLimiter.consume(CHANGE_LIMIT, block.blockerId);
  await rateLimiter.consume(UNBLOCK_LIMIT, userIds.join());
  const rowCount = await db('blocks').where(block).delete();
  if (rowCount > 0) realtime.publish(db, userIds, { type: 'visibility_changed' });
}
