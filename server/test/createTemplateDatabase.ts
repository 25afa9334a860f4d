import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { disableCronSchedules } from './disableCronSchedules';

/** Migrates one database and creates its job queues; every test file works on a clone. */
export async function setup(project) {
  disableCronSchedules();
  const templateUrl = await createTemporaryDatabase();
  const server = await startServerWithFakes({ DATABASE_URL: templateUrl });
  await server.close();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
