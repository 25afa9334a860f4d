import { subDays } from 'date-fns';

import type { JobDefinition } from '../../jobs/JobQueue';
import { deleteUnwatchedRides } from './trackedRideQueries';
import { deleteExpiredLinks } from './trackingLinkQueries';

/** A check-in holds no position. It stays so that an answer days later still reaches the contacts. */
const CHECK_IN_RETENTION_DAYS = 30;

export const purgeTrackingJob: JobDefinition = {
  name: 'purge-tracking',
  cron: '*/10 * * * *',
  async handleJob({ db, clock }) {
    const now = clock.now();
    await deleteUnwatchedRides(db, now);
    await deleteExpiredLinks(db, now);
    await db('check_ins').where('dueAt', '<', subDays(now, CHECK_IN_RETENTION_DAYS)).delete();
  },
};
