import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { ServerContext, ServerDependencies } from './context';
import { connectDatabase } from './db/connectDatabase';
import { migrateDatabase } from './db/migrateDatabase';
import { eventHandlers, jobDefinitions, routes } from './features';
import { POSITION_BATCH_INTERVAL_MS, relayPositions } from './features/events/relayPositions';
import { ALERT_DATABASE_TIMEOUT_MS, AlertDispatcher } from './features/safety/AlertDispatcher';
import { AlertPriority } from './features/safety/AlertPriority';
import { createApp } from './http/createApp';
import { createHttpServer } from './http/createHttpServer';
import { RateLimiter } from './http/RateLimiter';
import { JobQueue } from './jobs/JobQueue';
import { attachSocketServer } from './realtime/attachSocketServer';
import { Batcher } from './realtime/Batcher';
import { RealtimeHub } from './realtime/RealtimeHub';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const ALERT_POOL_SIZE = 6;

export interface KelokServer {
  context: ServerContext;
  httpServer: Server;
  port: number;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearTimeout(timeout);
}

/** Uses connections with no timeout, because a migration or the wait for one can take long. */
export async function prepareDatabase(databaseUrl: string, jobs: JobQueue): Promise<void> {
  const db = await connectDatabase(databaseUrl, 2);
  try {
    await migrateDatabase(db);
    await jobs.createQueues(jobDefinitions, db);
  } finally {
    await db.destroy();
  }
}

/** Migrates the database, starts the job workers and listens on the configured port. */
export async function createServer(dependencies: ServerDependencies): Promise<KelokServer> {
  const { config, logger } = dependencies;
  const timeoutMs = config.DATABASE_TIMEOUT_S * 1000;
  const jobs = new JobQueue(config.DATABASE_URL, timeoutMs, logger);
  await prepareDatabase(config.DATABASE_URL, jobs);

  const alertPriority = new AlertPriority();
  const db = await connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, timeoutMs, () =>
    alertPriority.waitForAlerts(),
  );
  const realtime = new RealtimeHub(config.DATABASE_URL, logger);
  await realtime.start();
  const context: ServerContext = {
    ...dependencies,
    db,
    alertDb: await connectDatabase(config.DATABASE_URL, ALERT_POOL_SIZE, ALERT_DATABASE_TIMEOUT_MS),
    alertDispatcher: await AlertDispatcher.connect(config.DATABASE_URL, () => context),
    alertPriority,
    jobs,
    realtime,
    rateLimiter: new RateLimiter(db),
    positionBatcher: new Batcher(POSITION_BATCH_INTERVAL_MS, logger, (positions) =>
      relayPositions(context, positions),
    ),
  };
  await jobs.startWorkers(jobDefinitions, context);
  context.alertDispatcher.start();

  const httpServer = createHttpServer(createApp(context, routes));
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const closeSockets = attachSocketServer(httpServer, context, eventHandlers);

  return {
    context,
    httpServer,
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      closeSockets();
      await closeHttpServer(httpServer);
      await context.positionBatcher.stop();
      await context.alertDispatcher.stop();
      await jobs.stop();
      await realtime.stop();
      await context.alertDb.destroy();
      await db.destroy();
    },
  };
}
