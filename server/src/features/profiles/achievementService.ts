import { evaluateAchievements, type AchievementCode, type Profile } from '@kelok/core';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import { lockUser } from '../account/userQueries';
import { notifyRiders } from '../notifications/notificationService';
import { calculateRiderMetrics } from './riderStatistics';

/** Stores and announces the achievements that the rider has newly reached. */
export async function awardAchievements(
  context: ServerContext,
  transaction: Knex.Transaction,
  userId: string,
): Promise<void> {
  // Two concurrent uploads would otherwise each miss the other's ride.
  await lockUser(transaction, userId);
  const metrics = await calculateRiderMetrics(transaction, { viewerId: userId, userId });
  const rows = evaluateAchievements(metrics, [])
    .filter(({ isEarned }) => isEarned)
    .map(({ code }) => ({ userId, code, earnedAt: context.clock.now() }));
  if (rows.length === 0) return;

  const newRows = await transaction('achievements')
    .insert(rows)
    .onConflict()
    .ignore()
    .returning<{ code: AchievementCode }[]>('code');
  for (const { code } of newRows) {
    await notifyRiders(context, transaction, {
      type: 'achievement',
      actorId: null,
      refId: userId,
      sourceId: code,
      recipientIds: [userId],
    });
  }
}

export async function listAwards(db: Knex, userId: string): Promise<Profile['achievements']> {
  const rows = await db('achievements')
    .where({ userId })
    .select<{ code: AchievementCode; earnedAt: Date }[]>('code', 'earnedAt');
  return rows.map(({ code, earnedAt }) => ({ code, earnedAt: earnedAt.toISOString() }));
}
