import type { Knex } from 'knex';

/** Runs `callback` in a transaction that excludes all others with the same `lockName`. */
export function runWithAdvisoryLock<Result>(
  db: Knex,
  lockName: string,
  callback: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [lockName]);
    return callback(transaction);
  });
}
