import { randomUUID } from 'node:crypto';

import type { DataExport } from '@kelok/core';
import { addMinutes } from 'date-fns';
import type { Knex } from 'knex';

import type { ServerContext } from '../../context';
import type { RateLimit } from '../../http/RateLimiter';
import { runWithUserLock } from '../account/userQueries';
import { buildExportJob, STALL_TIMEOUT_MINUTES } from './dataExportJobs';

const EXPORT_LIMIT: RateLimit = { name: 'data-export', maxCount: 5, windowS: 3600 };

interface DataExportRow extends Pick<DataExport, 'id' | 'state'> {
  /** The driver returns a bigint as a string. */
  byteCount: string;
  createdAt: Date;
  expiresAt: Date;
}

function serializeExport({
  id,
  state,
  byteCount,
  createdAt,
  expiresAt,
}: DataExportRow): DataExport {
  return {
    id,
    state,
    byteCount: Number(byteCount),
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

/** A rider has at most one export that has not expired. */
export async function findCurrentExport(
  db: Knex,
  userId: string,
  now: Date,
): Promise<DataExport | null> {
  const row = await db('data_exports')
    .where({ userId })
    .where('expiresAt', '>', now)
    .first<DataExportRow | undefined>();
  return row ? serializeExport(row) : null;
}

export async function startExport(context: ServerContext, userId: string): Promise<DataExport> {
  await context.rateLimiter.consume(EXPORT_LIMIT, userId);
  return runWithUserLock(context.db, userId, async (transaction) => {
    const now = context.clock.now();
    const currentExport = await findCurrentExport(transaction, userId, now);
    if (currentExport?.state === 'preparing') return currentExport;

    const row: DataExportRow = {
      id: randomUUID(),
      state: 'preparing',
      byteCount: '0',
      createdAt: now,
      expiresAt: addMinutes(now, STALL_TIMEOUT_MINUTES),
    };
    await transaction('data_exports').where({ userId }).update({ expiresAt: now });
    await transaction('data_exports').insert({ ...row, userId });
    await context.jobs.enqueue(transaction, buildExportJob, { exportId: row.id, userId });
    return serializeExport(row);
  });
}
