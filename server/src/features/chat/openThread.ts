import { randomUUID } from 'node:crypto';

import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { runWithAdvisoryLock } from '../../db/runWithAdvisoryLock';
import { assertAccess } from '../../http/access';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { RateLimit } from '../../http/RateLimiter';
import type { Viewer } from '../auth/sessionQueries';
import { buildVisibleListingsQuery } from '../market/listingQueries';
import { assertRiderVisible } from '../visibility/riderVisibility';

const NEW_THREAD_LIMIT: RateLimit = { name: 'new-thread', maxCount: 60, windowS: 3600 };

interface PairKey {
  firstUserId: string;
  secondUserId: string;
  listingId: string | null;
}

export function createPairKey(userId: string, peerId: string, listingId: string | null): PairKey {
  if (userId === peerId) throw new ApiError('forbidden', 'a thread needs two different riders');
  const [firstUserId, secondUserId] = userId < peerId ? [userId, peerId] : [peerId, userId];
  return { firstUserId, secondUserId, listingId };
}

async function findPairThreadId(db: Knex, key: PairKey): Promise<string | undefined> {
  const [threadId] = await db('threads').where(key).pluck<string[]>('id');
  return threadId;
}

/** Returns the id of the pair's one thread, also when both riders create it at the same time. */
export function createPairThread(db: Knex, key: PairKey): Promise<string> {
  const userIds = [key.firstUserId, key.secondUserId];
  return runWithAdvisoryLock(db, `thread:${userIds.join()}`, async (transaction) => {
    const existingId = await findPairThreadId(transaction, key);
    if (existingId) return existingId;

    const threadId = randomUUID();
    const kind = key.listingId ? 'listing' : 'direct';
    await transaction('threads').insert({ ...key, id: threadId, kind });
    await transaction('thread_members').insert(userIds.map((userId) => ({ threadId, userId })));
    return threadId;
  });
}

/** An existing thread opens despite a block or a suspension, which only disable sending. */
export async function openPairThread(
  { db, clock, rateLimiter }: ServerContext,
  viewer: Viewer,
  peerId: string,
  listingId: string | null = null,
): Promise<{ threadId: string }> {
  const key = createPairKey(viewer.id, peerId, listingId);
  const existingId = await findPairThreadId(db, key);
  if (existingId) return { threadId: existingId };

  assertAccess(viewer, 'contributor', clock.now());
  await assertRiderVisible(db, viewer.id, peerId);
  await rateLimiter.consume(NEW_THREAD_LIMIT, viewer.id);
  return { threadId: await createPairThread(db, key) };
}

export async function openListingThread(
  context: ServerContext,
  viewer: Viewer,
  listingId: string,
): Promise<{ threadId: string }> {
  const [sellerId] = await buildVisibleListingsQuery(context.db, viewer.id)
    .where('listings.id', listingId)
    .pluck<string[]>('sellerId');
  if (!sellerId) {
    throw createNotFoundError('listing', listingId);
  }
  return openPairThread(context, viewer, sellerId, listingId);
}
