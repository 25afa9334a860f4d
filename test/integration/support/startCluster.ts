import { connectDatabase } from '@kelok/server/db/connectDatabase';
import { expect, inject, onTestFailed, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../../dev/server/databases';
import { startGateways } from '../../../dev/server/startGateways';
import { startServerProcess } from '../../../dev/server/startServerProcess';
import { startFaultProxy } from './startFaultProxy';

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
  const server = await startServerProcess(['server/dist/main.js'], {
    // Stalled connections and their replacements must fit PostgreSQL's default limit of 100.
    environment: { LOG_LEVEL: 'warn', DATABASE_POOL_SIZE: '4', ...environment },
  });
  onTestFinished(() => server.killProcess());
  onTestFailed(() => console.error(`Output of ${server.url}:\n${server.getOutput().slice(-4000)}`));
  return server;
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
  const startups = [startBuiltServer(environment), startBuiltServer(environment)];
  // If one fails, the other must still register its cleanup before the test ends.
  await Promise.allSettled(startups);
  const servers = await Promise.all(startups);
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
