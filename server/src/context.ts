import type { PositionReport } from '@kelok/core';
import type { RequestHandler } from 'express';
import type { Knex } from 'knex';
import type { Logger } from 'pino';

import type { IdentityProviders } from './adapters/IdentityProviders';
import type { MailSender } from './adapters/MailSender';
import type { MediaStorage } from './adapters/MediaStorage';
import type { PushGateway } from './adapters/PushGateway';
import type { SmsSender } from './adapters/SmsSender';
import type { Config } from './config';
import type { AlertDispatcher } from './features/safety/AlertDispatcher';
import type { AlertPriority } from './features/safety/AlertPriority';
import type { RateLimiter } from './http/RateLimiter';
import type { JobQueue } from './jobs/JobQueue';
import type { Batcher } from './realtime/Batcher';
import type { RealtimeHub } from './realtime/RealtimeHub';

export interface Clock {
  now(): Date;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  /** Runs before the API's own middleware and routes. */
  middleware?: RequestHandler;
  identityProviders: IdentityProviders;
  mailSender: MailSender;
  smsSender: SmsSender;
  mediaStorage: MediaStorage;
  pushGateway: PushGateway;
}

/** The first parameter of every service function and job handler. */
export interface ServerContext extends ServerDependencies {
  db: Knex;
  /** A pool for `POST /alerts` alone, so that an SOS never waits behind other requests. */
  alertDb: Knex;
  alertDispatcher: AlertDispatcher;
  alertPriority: AlertPriority;
  jobs: JobQueue;
  rateLimiter: RateLimiter;
  realtime: RealtimeHub;
  positionBatcher: Batcher<PositionReport>;
}
