import { subDays } from 'date-fns';

import type { JobDefinition } from '../../jobs/JobQueue';

const RETENTION_DAYS = 90;
const WITHDRAWN_RETENTION_DAYS = 1;

export const purgeNotificationsJob: JobDefinition = {
  name: 'purge-notifications',
  cron: '41 * * * *',
  async handleJob({ db, clock }) {
    await db('notifications')
      .where('withdrawn', true)
      .where('createdAt', '<', subDays(clock.now(), WITHDRAWN_RETENTION_DAYS))
      .delete();
    await db('notifications')
      .where('withdrawn', false)
      .where('createdAt', '<', subDays(clock.now(), RETENTION_DAYS))
      .delete();
  },
};
