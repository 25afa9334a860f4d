import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { isVisibleRider } from '../visibility/visibilityConditions';

/** Tells the two members of each thread about `listingId` to reload its price and state. */
export async function publishListingChange(
  { realtime }: ServerContext,
  transaction: Knex,
  listingId: string,
): Promise<void> {
  const threads = await transaction('threads')
    .where({ listingId })
    .where(isVisibleRider(transaction.ref('threads.firstUserId'), 'threads.secondUserId'))
    .select<Record<'id' | 'firstUserId' | 'secondUserId', string>[]>(
      'id',
      'firstUserId',
      'secondUserId',
    );
  for (const { id: threadId, firstUserId, secondUserId } of threads) {
    realtime.publish(transaction, [firstUserId, secondUserId], {
      type: 'thread_changed',
      threadId,
    });
  }
}
