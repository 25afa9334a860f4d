import type { Knex } from 'knex';

import { runWithAdvisoryLock } from '../../db/runWithAdvisoryLock';

/** Changes to a group and its members run one at a time, so that each sees who is an admin now. */
export function runWithGroupLock<Result>(
  db: Knex,
  groupId: string,
  callback: (transaction: Knex.Transaction) => Promise<Result>,
): Promise<Result> {
  return runWithAdvisoryLock(db, `group:${groupId}`, callback);
}
