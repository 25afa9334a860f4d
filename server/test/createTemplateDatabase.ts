import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { prepareDatabase } from '../src/createServer';
import { JobQueue } from '../src/jobs/JobQueue';
import { createLogger } from '../src/logger';
import { disableCronSchedules } from './disableCronSchedules';

const DATABASE_TIMEOUT_MS = 60_000;

/**
 * Migrates one database and creates its job queues; every test file works on a clone. It starts no
 * job worker, because one that is stopped during its first fetch keeps this process alive.
 */
export async function setup(project) {
  disableCronSchedules();
  const templateUrl = await createTemporaryDatabase();
  const jobs = new JobQueue(templateUrl, DATABASE_TIMEOUT_MS, createLogger('warn'));
  await prepareDatabase(templateUrl, jobs);
  await jobs.stop();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
