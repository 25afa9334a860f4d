import { afterAll, afterEach, inject } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/server/databases';
import { callEndpoint } from '../../dev/server/callEndpoint';
import { startServerWithFakes } from '../../dev/server/startServerWithFakes';
import { disableCronSchedules } from './disableCronSchedules';

/** Starts a server on a database of its own. Call it once, at the top level of a test file. */
export async function startTestServer(environment = {}, overrides = {}) {
  disableCronSchedules();
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const server = await startServerWithFakes(
    { ...environment, DATABASE_URL: databaseUrl },
    overrides,
  );
  afterEach(() => server.fakes.clock.resetTime());
  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
  });
  return {
    ...server,
    databaseUrl,
    callApi: (user, endpoint, input) => callEndpoint(server.url, user, endpoint, input),
  };
}
