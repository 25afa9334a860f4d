import type { Knex } from 'knex';

/** Runs `callback` once `db` has committed, never after a rollback, and at once outside a transaction. */
export function runAfterCommit(db: Knex, callback: () => void): void {
  if (!db.isTransaction) return callback();
  const { executionPromise, parentTransaction } = db as Knex.Transaction;
  executionPromise.then(
    () => (parentTransaction ? runAfterCommit(parentTransaction, callback) : callback()),
    // The owner of the transaction receives the same error.
    () => undefined,
  );
}
