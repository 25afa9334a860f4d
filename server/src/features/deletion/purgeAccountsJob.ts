import { subDays, subMinutes } from 'date-fns';

import type { ServerContext } from '../../context';
import type { JobDefinition } from '../../jobs/JobQueue';
import { deleteExport } from '../dataExport/dataExportJobs';
import { detachRider } from './detachRider';

/** Lets requests that were authorized before the deletion finish, such as a photo upload. */
const PURGE_DELAY_MINUTES = 10;
const TOKEN_RETENTION_DAYS = 28;

/** The cascade deletes the rows, and `purgeMediaJob` then deletes the files of the photos. */
async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const exportIds = await context.db('data_exports').where({ userId }).pluck<string[]>('id');
  for (const exportId of exportIds) await deleteExport(context, exportId);
  await context.db.transaction(async (transaction) => {
    // Again, because one of those requests may have accepted an offer or founded a group.
    await detachRider(context, transaction, userId);
    await transaction('users').where({ id: userId }).delete();
  });
}

export const purgeAccountsJob: JobDefinition = {
  name: 'purge-accounts',
  cron: '5-55/10 * * * *',
  queueOptions: { expireInSeconds: 600 },
  async handleJob(context) {
    const { db, clock, logger } = context;
    await db('deleted_account_tokens')
      .where('deletedAt', '<', subDays(clock.now(), TOKEN_RETENTION_DAYS))
      .delete();
    const userIds = await db('users')
      .where('deletedAt', '<', subMinutes(clock.now(), PURGE_DELAY_MINUTES))
      .pluck<string[]>('id');
    for (const userId of userIds) {
      // One failure must not hold up the other accounts; the next run repeats it.
      await purgeAccount(context, userId).catch((error: unknown) =>
        logger.error({ err: error, userId }, 'account purge failed'),
      );
    }
  },
};
