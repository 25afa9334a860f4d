import type { ServerContext } from '../../context';
import type { JobDefinition } from '../../jobs/JobQueue';
import { lockUser, updateUser } from '../account/userQueries';
import { deleteChallengesForEmail } from '../auth/challengeQueries';
import { revokeDeletedAccountSessions } from '../auth/sessionQueries';
import { recordBannedIdentity } from './bannedIdentities';
import { detachRider } from './detachRider';

/** Ends the account and hides its content. `purgeAccountsJob` then deletes its rows and files. */
export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return context.db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.deletedAt) return;

    const deletedAt = context.clock.now();
    await updateUser(transaction, userId, { deletedAt, passwordHash: null });
    if (user.status === 'banned') await recordBannedIdentity(context, transaction, user);
    await deleteChallengesForEmail(transaction, user.email);
    await revokeDeletedAccountSessions(transaction, userId, deletedAt);
    await detachRider(context, transaction, userId);
    // No sign-in and no valid username matches these values, so the old ones are free at once.
    // This comes last: changing a unique column blocks every insert that refers to the row, which
    // would deadlock with a request that holds a lock that `detachRider` needs.
    await updateUser(transaction, userId, {
      authId: `deleted:${userId}`,
      username: `deleted:${userId}`,
    });
    context.realtime.disconnectUser(transaction, userId);
  });
}

/** Enqueued by the operator's command, which has no `ServerContext`. */
export const deleteAccountJob: JobDefinition<{ userId: string }> = {
  name: 'delete-account',
  handleJob: (context, { userId }) => deleteAccount(context, userId),
};
