import { addHours, addMinutes } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { JobDefinition } from '../../jobs/JobQueue';
import { iterateArchiveEntries } from './archiveEntries';
import { deleteParts, splitIntoParts, writePart } from './archiveParts';
import { createZipStream } from './createZipStream';
import { runWithRetries } from './runWithRetries';

/** An export that makes no progress for this long expires, and the rider can start another. */
export const STALL_TIMEOUT_MINUTES = 15;
const READY_TTL_HOURS = 72;

function selectUnexpiredExport(db: Knex, id: string, now: Date): Knex.QueryBuilder {
  return db('data_exports').where({ id }).where('expiresAt', '>', now);
}

/** Returns false once the export has expired. The row's lock keeps `deleteExport` waiting. */
function appendPart(
  { db, clock, mediaStorage }: ServerContext,
  exportId: string,
  offset: number,
  part: Buffer,
): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const now = clock.now();
    const rowCount: number = await selectUnexpiredExport(transaction, exportId, now).update({
      byteCount: offset + part.length,
      expiresAt: addMinutes(now, STALL_TIMEOUT_MINUTES),
    });
    if (rowCount > 0) await writePart(mediaStorage, exportId, offset, part);
    return rowCount > 0;
  });
}

export const buildExportJob: JobDefinition<{ exportId: string; userId: string }> = {
  name: 'build-data-export',
  batchSize: 1,
  // A second attempt could write the same parts while the first is still running.
  queueOptions: { retryLimit: 0, expireInSeconds: 3600 },
  async handleJob(context, { exportId, userId }) {
    const { db, clock } = context;
    let state = 'failed';
    try {
      let offset = 0;
      const archive = createZipStream(iterateArchiveEntries(context, userId));
      for await (const part of splitIntoParts(archive)) {
        if (!(await runWithRetries(() => appendPart(context, exportId, offset, part)))) return;
        offset += part.length;
      }
      state = 'ready';
    } finally {
      const expiresAt = addHours(clock.now(), READY_TTL_HOURS);
      await selectUnexpiredExport(db, exportId, clock.now()).update({ state, expiresAt });
    }
  },
};

/** A storage failure keeps the row, so that a later run deletes the remaining parts. */
export async function deleteExport({ db, mediaStorage }: ServerContext, id: string): Promise<void> {
  // Expiring it stops a build in progress. A transaction around many parts would time out.
  const [row] = await db('data_exports')
    .where({ id })
    .update({ expiresAt: new Date(0) })
    .returning<{ byteCount: string }[]>('byteCount');
  if (row) await deleteParts(mediaStorage, id, Number(row.byteCount));
  await db('data_exports').where({ id }).delete();
}

export const purgeExportsJob: JobDefinition = {
  name: 'purge-data-exports',
  cron: '29 * * * *',
  queueOptions: { expireInSeconds: 1800 },
  async handleJob(context) {
    const expiredIds = await context
      .db('data_exports')
      .where('expiresAt', '<=', context.clock.now())
      .pluck<string[]>('id');
    for (const id of expiredIds) await deleteExport(context, id);
  },
};
