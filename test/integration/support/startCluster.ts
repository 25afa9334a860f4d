import { connectDatabase } from '@kelok/server/db/connectDatabase';
import { expect, inject, onTestFailed, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { findFreePort } from '../../../dev/server/findFreePort';
import { startGateways } from '../../../dev/server/startGateways';
import { startFaultProxy } from './startFaultProxy';
import { startProcess } from './processes';

const PROXIED_VARIABLES = {
  database: 'DATABASE_URL',
  sms: 'KANNEL_URL',
  smtp: 'SMTP_URL',
  store: 'S3_BUCKET_URL',
};

/** Without `templateUrl` the database is empty. */
export async function createTestDatabase(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function connectTestDatabase(databaseUrl) {
  const db = await connectDatabase(databaseUrl, 2);
  onTestFinished(() => db.destroy());
  return db;
}

export function waitUntilReady({ url }) {
  return expect.poll(async () => (await fetch(`${url}/ready`)).status).toBe(200);
}

async function startBuiltServer(environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const server = await startProcess(process.execPath, ['server/dist/main.js'], {
    environment: {
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: url,
      SECRET_KEY: 'integration-test-only-secret-key',
      SUPPORT_EMAIL: 'support@kelok.test',
      APP_ID: 'test.kelok',
      LOG_LEVEL: 'warn',
      // Stalled connections and their replacements must fit PostgreSQL's default limit of 100.
      DATABASE_POOL_SIZE: 4,
      ...environment,
    },
  });
  onTestFailed(() => console.error(`Output of ${url}:\n${server.getOutput().slice(-4000)}`));
  await waitUntilReady({ url });
  return { ...server, url };
}

/**
 * Starts two processes of the production bundle at the same time. They reach the database, the
 * gateways and `bucket` through `proxies`; `context.db` connects directly.
 */
export async function startCluster(bucket, { databaseUrl, settings } = {}) {
  databaseUrl ??= await createTestDatabase(inject('templateUrl'));
  const db = await connectTestDatabase(databaseUrl);
  const gateways = await startGateways();
  onTestFinished(() => gateways[Symbol.asyncDispose]());

  const environment = {
    DATABASE_URL: databaseUrl,
    ...gateways.environment,
    ...bucket.environment,
    ...settings,
  };
  const proxies = {};
  for (const [name, variable] of Object.entries(PROXIED_VARIABLES)) {
    proxies[name] = await startFaultProxy(environment[variable]);
    environment[variable] = proxies[name].url;
  }
  const servers = await Promise.all([startBuiltServer(environment), startBuiltServer(environment)]);
  const serverUrls = servers.map(({ url }) => url);

  return {
    context: { db, clock: { now: () => new Date() } },
    databaseUrl,
    gateways,
    proxies,
    servers,
    /** Of the running processes, as a load balancer would list them. */
    serverUrls,
    /** Returns the exit code. */
    killFirstServer(signal) {
      serverUrls.shift();
      return servers.shift().killProcess(signal);
    },
  };
}
