import type { ServerContext } from '../../context';
import { runWithUserLock, updateUser } from '../account/userQueries';
import { revokeAppleTokens } from '../auth/appleTokens';
import { deleteChallengesForEmail } from '../auth/challengeQueries';
import { revokeDeletedAccountSessions } from '../auth/sessionQueries';
import { detachRider } from './detachRider';

/** Ends the account and hides its content. `purgeAccountsJob` then deletes its rows and files. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runWithUserLock(context.db, userId, async (transaction, user) => {
    if (user.deletedAt) return;

    const deletedAt = context.clock.now();
    // No sign-in and no valid username matches these values, so the old ones are free at once.
    await updateUser(transaction, userId, {
      deletedAt,
      authId: `deleted:${userId}`,
      username: `deleted:${userId}`,
      passwordHash: null,
    });
    await deleteChallengesForEmail(transaction, user.email);
    await revokeDeletedAccountSessions(transaction, userId, deletedAt);
    await revokeAppleTokens(context, transaction, userId);
    await detachRider(context, transaction, userId);
    context.realtime.disconnectUser(transaction, userId);
  });
}
