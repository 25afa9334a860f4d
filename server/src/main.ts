import { destination } from 'pino';

import { createMediaStorage } from './adapters/createMediaStorage';
import { GorushPushGateway, gorushSettingsSchema } from './adapters/GorushPushGateway';
import { createIdentityProviders } from './adapters/IdentityProviders';
import { kannelSettingsSchema, KannelSmsSender } from './adapters/KannelSmsSender';
import { SmtpMailSender, smtpSettingsSchema } from './adapters/SmtpMailSender';
import { parseConfig, parseEnvironment } from './config';
import { createServer } from './createServer';
import { restrictImageDecoders } from './features/media/processImage';
import { createLogger } from './logger';
import { runCommand } from './runCommand';

/** One write for many lines. Pino flushes at exit; a killed process loses its last second. */
const LOG_BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 1000 };

runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, destination(LOG_BUFFER_OPTIONS));
  // pg-boss does not await the query that stores a job's result, so without this handler a database
  // outage ends every process that is running a job. The job is repeated after it expires.
  process.on('unhandledRejection', (error) =>
    logger.error({ err: error }, 'promise rejection was not handled'),
  );
  restrictImageDecoders();
  const server = await createServer({
    config,
    logger,
    clock: { now: () => new Date() },
    mediaStorage: createMediaStorage(process.env),
    identityProviders: createIdentityProviders(process.env),
    pushGateway: new GorushPushGateway(parseEnvironment(gorushSettingsSchema, process.env), logger),
    smsSender: new KannelSmsSender(parseEnvironment(kannelSettingsSchema, process.env)),
    mailSender: new SmtpMailSender(parseEnvironment(smtpSettingsSchema, process.env)),
  });
  logger.info({ port: server.port }, 'server started');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      logger.info({ signal }, 'server stopping');
      void server.close().then(() => process.exit(0));
    });
  }
});
