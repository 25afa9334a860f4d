import { PHOTO_SIZES } from '@kelok/core';
import { subHours } from 'date-fns';

import type { ServerContext } from '../../context';
import type { JobDefinition } from '../../jobs/JobQueue';
import { getObjectKey } from './mediaService';

/** How long an upload can wait for the write that attaches it. */
const UNATTACHED_TTL_HOURS = 24;
const DELETION_BATCH_SIZE = 25;

/** Returns the number of photos deleted. A storage failure leaves the batch for the next run. */
function deleteFileBatch({ db, mediaStorage }: ServerContext): Promise<number> {
  return db.transaction(async (transaction) => {
    const mediaIds = await transaction('deleted_media')
      .limit(DELETION_BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .pluck<string[]>('id');
    const keys = mediaIds.flatMap((id) => PHOTO_SIZES.map((size) => getObjectKey(id, size)));
    await Promise.all(keys.map((key) => mediaStorage.deleteObject(key)));
    await transaction('deleted_media').whereIn('id', mediaIds).delete();
    return mediaIds.length;
  });
}

export const purgeMediaJob: JobDefinition = {
  name: 'purge-media',
  cron: '*/10 * * * *',
  queueOptions: { expireInSeconds: 600 },
  async handleJob(context) {
    await context
      .db('media')
      .where({ referenceCount: 0 })
      .where('usedAt', '<', subHours(context.clock.now(), UNATTACHED_TTL_HOURS))
      .delete();
    let deletedCount: number;
    do deletedCount = await deleteFileBatch(context);
    while (deletedCount === DELETION_BATCH_SIZE);
  },
};
