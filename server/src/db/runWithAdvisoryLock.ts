import type { Knex } from 'knex';

/** The lock lasts until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Knex.Transaction,
  lockName: string,
): Promise<void> {
  await transaction.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [lockName]);
}

/** Runs `callback` in a transaction that excludes all others with the same `lockName`. */
export function runWithAdvisoryLock<Result>(
  db: Knex,
  lockName: string,
  callback: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, lockName);
    return callback(transaction);
  });
}
